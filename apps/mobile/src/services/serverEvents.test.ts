import { waitFor } from '@testing-library/react-native';
import { createPassenger, createRideSnapshot } from '../../test/fixtures';
import { startClient } from '../../test/startClient';

it("reloads the ride when a route arrives without its leg's status", async () => {
  const { api, getState } = await startClient({ snapshot: createRideSnapshot() });
  const snapshot = createRideSnapshot({ status: 'in_progress' });
  api.state.snapshot = snapshot;

  api.emitEvent('ride:route', { rideId: snapshot.ride.id, route: snapshot.route! });

  await waitFor(() => expect(getState().snapshot?.ride.status).toBe('in_progress'));
});

it('reloads the account when the server reports a change', async () => {
  const { api, getState } = await startClient();
  api.state.user = createPassenger({ status: 'suspended' });

  api.emitEvent('account:changed', null);

  await waitFor(() => expect(getState().user?.status).toBe('suspended'));
});
