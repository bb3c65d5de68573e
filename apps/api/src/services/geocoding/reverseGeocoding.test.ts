import { apiRoutes } from '@pertinho/shared';
import { expect, it } from 'vitest';
import { callApi } from '../../../test/apiClient';
import { createSampleCityPassenger, getSamplePosition } from '../../../test/sampleCity';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer } from '../../../test/testServer';
import { createOperator, createPassenger } from '../../../test/userFactories';

it.each([
  ['in the road beside a house', 125, 300, 'Rua 15-A, 120'],
  ['at a point of interest', 550, 35, 'Hospital Municipal'],
  ['on a street with no numbers', 200, 1510, 'Avenida Beira Rio'],
  ['300 m from a street', 100, -2300, 'Perto de Rua Projetada'],
  ['far from everything', 0, 50_000, expect.stringMatching(/^-9\.\d{5}, -40\.00000$/)],
])('names a pin %s and keeps its position', async (_where, eastM, northM, expectedLabel) => {
  const passenger = await createSampleCityPassenger(await startTestServer());
  const position = getSamplePosition(eastM, northM);

  const response = await callApi(passenger, apiRoutes.reverseGeocode, { query: position });

  expect(response.body).toMatchObject({ ...position, label: expectedLabel });
});

it('answers an operator, who has no city', async () => {
  const operator = await createOperator(await startTestServer());

  const response = await callApi(operator, apiRoutes.reverseGeocode, {
    query: getTestPosition(100, 200),
  });

  expect(response.body).toMatchObject({ label: 'Rua Norte 1', detail: 'Centro' });
});

it.each(['', 'north', '91'])('refuses the latitude "%s"', async (lat) => {
  const passenger = await createPassenger(await startTestServer());

  const response = await callApi(passenger, apiRoutes.reverseGeocode, {
    query: { lat: lat as never, lng: 0 },
  });

  expect(response.body.error.fields).toHaveProperty('lat');
});
