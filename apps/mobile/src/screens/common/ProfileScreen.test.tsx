import { randomUUID } from 'node:crypto';
import type { UserState } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import {
  createCity,
  createDriver,
  createDriverProfile,
  createOperator,
  createPassenger,
  createPhoto,
  createRideSnapshot,
} from '../../../test/fixtures';
import {
  fillField,
  openDrawerRow,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function renderProfile(state: Partial<UserState> = {}) {
  const app = await renderApp({ state });
  await openDrawerRow('Profile');
  return app;
}

async function typeName(name: string) {
  await pressButton('Name');
  await fillField('Name', name);
}

async function takePhoto() {
  await pressButton('Change photo');
  await pressButton('Take a photo');
}

describe('name', () => {
  it('is shown after it is saved', async () => {
    const { api } = await renderProfile();
    api.setHandler('updateProfile', ({ body }) => {
      api.state.user = createPassenger({ name: body.name });
      return api.state.user;
    });
    await typeName('Mariana Costa');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Mariana Costa' })).toBeOnTheScreen();
  });

  it('stays in its field after a failed save', async () => {
    const { api } = await renderProfile();
    api.setError('updateProfile', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
    await typeName('Mariana Costa');

    await pressButton('Save');

    await screen.findByRole('alert', { name: 'Server failure.' });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mariana Costa');
  });

  it("shows the server's error for the field", async () => {
    const { api } = await renderProfile();
    api.setError('updateProfile', {
      code: 'VALIDATION_FAILED',
      message: 'Check the fields.',
      fields: { name: 'Use another name.' },
    });
    await typeName('Mariana Costa');

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: 'Use another name.' })).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await renderProfile();
    await typeName('Mariana Costa');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mariana Costa');
  });
});

describe('photo', () => {
  it('is set on the profile after its upload', async () => {
    const { api } = await renderProfile();
    const photo = createPhoto();
    api.setResponse('uploadPhoto', photo);
    api.setResponse('updateProfile', createPassenger({ photoUrl: photo.url }));

    await takePhoto();

    await screen.findByRole('alert', { name: 'Photo updated.' });
    expect(api.getCalls('updateProfile')).toEqual([{ body: { photoId: photo.id } }]);
  });

  it('is retried without being taken again', async () => {
    const { api, services } = await renderProfile();
    api.setError('uploadPhoto', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
    await takePhoto();
    await screen.findByRole('alert', { name: 'The photo was not uploaded' });
    api.setResponse('uploadPhoto', createPhoto());
    api.setResponse('updateProfile', createPassenger());

    await pressButton('Try again');

    await screen.findByRole('alert', { name: 'Photo updated.' });
    expect(services.imagePicker.requestedSources).toEqual(['frontCamera']);
  });

  it('offers the settings when the camera is denied', async () => {
    const { services } = await renderProfile();
    services.imagePicker.result = { status: 'permissionDenied' };
    await takePhoto();

    await pressButton('Open settings');

    expect(services.imagePicker.openSettingsCount).toBe(1);
  });
});

describe('city', () => {
  it('is shown after it is saved', async () => {
    const { api } = await renderProfile();
    const cities = [createCity(), createCity({ id: randomUUID(), name: 'Serra Alta' })];
    api.setResponse('listCities', cities);
    api.setHandler('updateProfile', ({ body }) => {
      api.state.user = createPassenger({ city: cities.find(({ id }) => id === body.cityId) });
      return api.state.user;
    });
    await pressButton('City');
    await pressControl('radio', /Serra Alta/);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Serra Alta/ })).toBeOnTheScreen();
  });

  it('cannot be changed during a ride', async () => {
    await renderProfile({ snapshot: createRideSnapshot() });

    await pressButton('City');

    expect(await screen.findByRole('alert', { name: /once the ride is over/ })).toBeOnTheScreen();
  });

  it('is absent for an operator', async () => {
    await renderProfile({ user: createOperator() });

    await screen.findByRole('button', { name: 'Name' });
    expect(screen.queryByRole('button', { name: 'City' })).not.toBeOnTheScreen();
  });
});

describe('an approved driver', () => {
  it.each(['Name', 'Change photo'])(
    'is warned of a new approval before "%s"',
    async (buttonName) => {
      await renderProfile({ user: createDriver(), driverProfile: createDriverProfile() });

      await pressButton(buttonName);

      expect(await screen.findByRole('heading', { name: /approval again/ })).toBeOnTheScreen();
    },
  );

  it('can edit after accepting the warning', async () => {
    await renderProfile({ user: createDriver(), driverProfile: createDriverProfile() });
    await pressButton('Name');

    await pressButton('Change anyway');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Carlos Souza');
  });

  it('is told to go offline first', async () => {
    await renderProfile({
      user: createDriver(),
      driverProfile: createDriverProfile({ online: true }),
    });

    await pressButton('Name');

    expect(await screen.findByRole('alert', { name: /Go offline/ })).toBeOnTheScreen();
  });
});
