import { apiRoutes } from '@pertinho/shared';
import { expect, it } from 'vitest';
import { callApi } from '../../test/apiClient';
import { createSampleCityPassenger } from '../../test/sampleCity';
import { TEST_CITY } from '../../test/testCity';
import { startTestServer } from '../../test/testServer';

it.each([
  [true, ['Amostra', TEST_CITY.name]],
  [false, [TEST_CITY.name]],
])(
  'lists the active cities by name when a second one has active = %s',
  async (isActive, expectedNames) => {
    const server = await startTestServer();
    const passenger = await createSampleCityPassenger(server);
    await server.context.pool.query(`UPDATE cities SET active = $1 WHERE name = 'Amostra'`, [
      isActive,
    ]);

    const response = await callApi(passenger, apiRoutes.listCities);

    expect(response.body.map((city) => city.name)).toEqual(expectedNames);
  },
);
