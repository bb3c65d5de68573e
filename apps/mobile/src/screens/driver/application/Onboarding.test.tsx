import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { createDriverProfile } from '../../../../test/fixtures';
import { fillField, pressButton } from '../../../../test/renderApp';
import { renderDriverApp } from '../../../../test/renderDriverApp';

const PROFILE = createDriverProfile({ approval: 'pending' });

async function renderOnboarding(services = createFakeDeviceServices()) {
  const app = await renderDriverApp({ driverProfile: null }, services);
  app.api.setHandler('uploadPhoto', ({ query }) => PROFILE[`${query.kind}Photo`]);
  app.api.setResponse('submitDriverApplication', PROFILE);
  return app;
}

async function completeDocuments(cpf = PROFILE.cpf) {
  await fillField('CPF', cpf);
  await fillField("Driver's licence number", PROFILE.licenceNumber);
  await pressButton('Continue');
}

async function completeVehicle(plate = 'abc 1d23') {
  await fillField('Make', 'Chevrolet');
  await fillField('Model', 'Onix');
  await fillField('Colour', 'Prata');
  await fillField('Year', '2021');
  await fillField('Plate', plate);
  await pressButton('Continue');
}

async function takePhoto(title: string) {
  await pressButton(title);
  await pressButton('Take a photo');
}

async function completeAllSteps() {
  await completeDocuments();
  await completeVehicle();
  await takePhoto('Face photo');
  await takePhoto('Licence photo');
  await takePhoto('Vehicle photo');
  await waitFor(() => expect(screen.getAllByText('Uploaded')).toHaveLength(3));
}

it('submits the normalized fields with the three photos', async () => {
  const { api } = await renderOnboarding();
  await completeAllSteps();

  await pressButton('Send for approval');

  await screen.findByRole('heading', { name: 'Pending approval' });
  expect(api.getCalls('submitDriverApplication')[0]?.body).toEqual({
    cpf: PROFILE.cpf,
    licenceNumber: PROFILE.licenceNumber,
    vehicle: PROFILE.vehicle,
    facePhotoId: PROFILE.facePhoto.id,
    licencePhotoId: PROFILE.licencePhoto.id,
    vehiclePhotoId: PROFILE.vehiclePhoto.id,
  });
});

it('refuses a CPF with wrong check digits', async () => {
  await renderOnboarding();

  await completeDocuments('52998224700');

  expect(await screen.findByRole('alert', { name: /Invalid CPF/ })).toBeOnTheScreen();
});

it('refuses a plate in another format', async () => {
  await renderOnboarding();
  await completeDocuments();

  await completeVehicle('AB12345');

  expect(await screen.findByRole('alert', { name: /ABC1D23 or ABC1234/ })).toBeOnTheScreen();
});

it('marks each missing photo', async () => {
  await renderOnboarding();
  await completeDocuments();
  await completeVehicle();

  await pressButton('Send for approval');

  expect(await screen.findAllByRole('button', { name: 'This photo is missing.' })).toHaveLength(3);
});

it('retries a failed upload with the same photo', async () => {
  const { api, services } = await renderOnboarding();
  api.setError('uploadPhoto', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
  await completeDocuments();
  await completeVehicle();
  await takePhoto('Face photo');
  await screen.findByText('The photo was not uploaded');
  api.setResponse('uploadPhoto', PROFILE.facePhoto);

  await pressButton('Try again');

  await screen.findByRole('button', { name: 'Uploaded' });
  expect(services.imagePicker.requestedSources).toEqual(['frontCamera']);
});

it('asks for another photo when the server refuses one', async () => {
  const { api } = await renderOnboarding();
  api.setError('uploadPhoto', { code: 'PHOTO_INVALID', message: 'This file is not a photo.' });
  await completeDocuments();
  await completeVehicle();
  await takePhoto('Face photo');

  await pressButton('This file is not a photo.');

  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

it.each([
  { code: 'CPF_IN_USE', expectedStep: 'Your documents' },
  { code: 'PLATE_IN_USE', expectedStep: 'Your vehicle' },
] as const)('shows $code on the step "$expectedStep"', async ({ code, expectedStep }) => {
  const { api } = await renderOnboarding();
  api.setError('submitDriverApplication', { code, message: 'Already in use.' });
  await completeAllSteps();

  await pressButton('Send for approval');

  await screen.findByRole('heading', { name: expectedStep });
  expect(await screen.findByRole('alert', { name: 'Already in use.' })).toBeOnTheScreen();
});

it('keeps the fields of the previous step', async () => {
  await renderOnboarding();
  await completeDocuments();

  await pressButton('Back');

  expect(await screen.findByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});

describe('draft', () => {
  async function renderSavedDraft() {
    const app = await renderOnboarding();
    const readStorage = () => [...app.services.storage.items.values()].join();
    await completeDocuments();
    await fillField('Make', 'Chevrolet');
    await waitFor(() => expect(readStorage()).toContain('Chevrolet'));
    return { ...app, readStorage };
  }

  it('resumes on its step after a restart', async () => {
    const { client, services } = await renderSavedDraft();
    client.dispose();
    cleanup();

    await renderOnboarding(createFakeDeviceServices({ storage: services.storage }));

    expect(await screen.findByLabelText('Make')).toHaveDisplayValue('Chevrolet');
  });

  it('is erased on sign-out', async () => {
    const { client, readStorage } = await renderSavedDraft();

    await client.signOut();

    expect(readStorage()).not.toContain('Chevrolet');
  });
});
