import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createPassenger } from '../../../test/fixtures';
import { pressButton, renderApp } from '../../../test/renderApp';

const user = createPassenger({ status: 'suspended', suspensionReason: 'Unpaid rides' });

it('shows the reason', async () => {
  await renderApp({ state: { user } });

  expect(await screen.findByRole('alert', { name: 'Unpaid rides' })).toBeOnTheScreen();
});

it('dials the support phone', async () => {
  const { api, services } = await renderApp({ state: { user } });

  await pressButton('Call support');

  expect(services.externalApps.dialedPhones).toEqual([api.state.supportPhone]);
});

it.each(['Sign out', 'Delete my account'])('still offers "%s"', async (name) => {
  await renderApp({ state: { user } });

  expect(await screen.findByRole('button', { name })).toBeEnabled();
});

it('lets the user stop an emergency link', async () => {
  const emergency = {
    id: randomUUID(),
    rideId: randomUUID(),
    createdAtMs: Date.now(),
    linkExpiresAtMs: Date.now() + 3_600_000,
    notifiedContactCount: 1,
  };
  const { api } = await renderApp({ state: { user, emergency } });
  api.setResponse('stopEmergencyLinks', undefined);

  await pressButton('Stop sharing');

  await waitFor(() => expect(screen.queryByText('Stop sharing')).not.toBeOnTheScreen());
  expect(api.getCalls('stopEmergencyLinks')).toHaveLength(1);
});
