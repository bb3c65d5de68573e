import { screen } from '@testing-library/react-native';
import { createDriverProfile } from '../../../../test/fixtures';
import { fillField, openDrawerRow, pressButton } from '../../../../test/renderApp';
import { renderDriverApp } from '../../../../test/renderDriverApp';

const PENDING_PROFILE = createDriverProfile({ approval: 'pending', version: 2 });

async function renderApprovedApplication() {
  const app = await renderDriverApp();
  app.api.setResponse('submitDriverApplication', PENDING_PROFILE);
  await openDrawerRow('Profile');
  await pressButton('Vehicle and documents');
  return app;
}

async function submitPlate(plate: string) {
  await pressButton('Continue');
  await fillField('Plate', plate);
  await pressButton('Continue');
  await pressButton('Send for approval');
}

it('resubmits a rejected application with its unchanged values', async () => {
  const driverProfile = createDriverProfile({ approval: 'rejected', rejectReason: 'Wrong plate.' });
  const { api } = await renderDriverApp({ driverProfile });
  api.setResponse('submitDriverApplication', PENDING_PROFILE);
  await pressButton('Correct and resubmit');

  await submitPlate('XYZ9876');

  await screen.findByRole('heading', { name: 'Pending approval' });
  expect(api.getCalls('submitDriverApplication')[0]?.body).toMatchObject({
    cpf: driverProfile.cpf,
    licencePhotoId: driverProfile.licencePhoto.id,
    vehicle: { ...driverProfile.vehicle, plate: 'XYZ9876' },
  });
});

it('warns an approved driver before it submits a change', async () => {
  const { api } = await renderApprovedApplication();

  await submitPlate('XYZ9876');

  await screen.findByRole('heading', { name: 'You will need approval again' });
  expect(api.getCalls('submitDriverApplication')).toEqual([]);
});

it('returns an approved driver to pending after a confirmed change', async () => {
  await renderApprovedApplication();
  await submitPlate('XYZ9876');

  await pressButton('Change anyway');

  expect(await screen.findByRole('heading', { name: 'Pending approval' })).toBeOnTheScreen();
});

it('forgets a discarded change', async () => {
  await renderApprovedApplication();
  await fillField('CPF', '111');
  await pressButton('Back');
  await pressButton('Discard');

  await pressButton('Vehicle and documents');

  expect(await screen.findByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});
