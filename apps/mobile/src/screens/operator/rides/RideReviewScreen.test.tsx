import type { RideStatus } from '@pertinho/shared';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createRideReview,
  createRideSnapshot,
  createTrackingUpdate,
} from '../../../../test/fixtures';
import { pressButton } from '../../../../test/renderApp';
import { renderOperatorApp, submitReason } from '../../../../test/renderOperatorApp';

async function renderRide(status: RideStatus) {
  const app = await renderOperatorApp({ reviews: [createRideReview({ status })] });
  await pressButton('Active rides: 1');
  await pressButton(/Mariana/);
  await screen.findByRole('button', { name: 'Cancel' });
  await waitFor(() => expect(app.client.store.getState().watchedSnapshot).not.toBeNull());
  return app;
}

it("follows the driver's stream", async () => {
  const { api } = await renderRide('accepted');

  api.emitEvent('driver:location', createTrackingUpdate({ accuracyM: 500 }));

  expect(await screen.findByText('Weak GPS')).toBeOnTheScreen();
});

it('follows a change of status', async () => {
  const { api } = await renderRide('accepted');

  api.emitEvent('ride:status', createRideSnapshot({ status: 'driver_arrived' }));

  expect(await screen.findByRole('heading', { name: 'Driver has arrived' })).toBeOnTheScreen();
});

it.each([
  {
    action: 'cancel',
    label: 'Cancel',
    reason: 'Safety risk',
    status: 'cancelled',
    expected: 'Cancelled',
  },
  {
    action: 'finish',
    label: 'Finish',
    reason: 'The driver forgot to finish',
    status: 'completed',
    expected: 'Completed',
  },
] as const)(
  'sends $action with its reason',
  async ({ action, label, reason, status, expected }) => {
    const { api, data } = await renderRide('in_progress');
    api.setHandler('endRide', () => (data.reviews[0] = createRideReview({ status })));

    await pressButton(label);
    await submitReason(reason, `${label} ride`);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(api.getCalls('endRide')).toMatchObject([{ body: { action, reason } }]);
  },
);

it('cannot finish a ride that has no driver', async () => {
  await renderRide('requested');

  expect(screen.queryByRole('button', { name: 'Finish' })).not.toBeOnTheScreen();
});
