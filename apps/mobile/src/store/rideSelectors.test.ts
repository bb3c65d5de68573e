import type { RideStatus } from '@pertinho/shared';
import { createDriver, createPassenger, createRideSnapshot } from '../../test/fixtures';
import { createAppState } from '../../test/fixtures/appState';
import type { OutboxEntry } from './appStore';
import { selectRide } from './rideSelectors';

const USERS = { passenger: createPassenger(), driver: createDriver() };

type CommandType = 'arrive' | 'start' | 'finish' | 'cancel';

it.each<[keyof typeof USERS, RideStatus, CommandType[], RideStatus]>([
  ['driver', 'accepted', ['arrive', 'start', 'finish'], 'completed'],
  ['driver', 'in_progress', ['start'], 'in_progress'],
  ['driver', 'cancelled', ['start', 'finish'], 'cancelled'],
  ['driver', 'in_progress', ['cancel'], 'cancelled'],
  ['passenger', 'accepted', ['cancel'], 'cancelled'],
  ['passenger', 'in_progress', ['cancel'], 'completed'],
])('shows a %s a ride %s with %j queued as %s', (role, status, types, expectedStatus) => {
  const snapshot = createRideSnapshot({ status });
  const outbox = types.map((type): OutboxEntry => {
    const body = { type, clientId: type, rideId: snapshot.ride.id, occurredAtMs: 0 };
    return { event: 'ride:command', body };
  });

  const ride = selectRide(createAppState({ user: USERS[role], snapshot, outbox }));

  expect(ride?.status).toBe(expectedStatus);
});

it.each([
  [false, 'completed'],
  [true, undefined],
])('with isRideDismissed %s, shows an ended ride as %s', (isRideDismissed, expectedStatus) => {
  const snapshot = createRideSnapshot({ status: 'completed' });

  expect(selectRide(createAppState({ snapshot, isRideDismissed }))?.status).toBe(expectedStatus);
});

it("does not apply a previous ride's queued command", () => {
  const body = { type: 'cancel', clientId: 'cancel', rideId: 'previous', occurredAtMs: 0 } as const;
  const state = createAppState({
    snapshot: createRideSnapshot(),
    outbox: [{ event: 'ride:command', body }],
  });

  expect(selectRide(state)?.status).toBe('accepted');
});
