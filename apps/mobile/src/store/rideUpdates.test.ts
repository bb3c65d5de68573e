import {
  createMessage,
  createOffer,
  createRideSnapshot,
  createTrackingUpdate,
} from '../../test/fixtures';
import { createAppState } from '../../test/fixtures/appState';
import {
  applyMessages,
  applyOffer,
  applySnapshot,
  closeOffer,
  mergeSnapshots,
} from './rideUpdates';

const NEXT_RIDE_ID = '00000000-0000-4000-8000-000000000011';

describe('mergeSnapshots', () => {
  it('fault case 28: discards a pickup route that arrives after Start', () => {
    const started = createRideSnapshot({ status: 'in_progress' });
    const lateRoute = { ...createRideSnapshot().route!, id: 99 };

    expect(mergeSnapshots(started, { ...started, route: lateRoute }).route).toBe(started.route);
  });

  it("keeps the position, but not the pickup leg's ETA, at Start", () => {
    const arrived = createRideSnapshot({ status: 'driver_arrived' });
    const { ride } = createRideSnapshot({ status: 'in_progress' });

    const { tracking } = mergeSnapshots(arrived, { ride, route: null, tracking: null });

    expect(tracking).toMatchObject({ lat: arrived.tracking?.lat, etaS: null, routeId: null });
  });

  it.each([
    [{ ts: 999, routeId: 2 }, false],
    [{ ts: 1_000, routeId: 2 }, true],
    [{ ts: 1_001, routeId: 1 }, true],
  ])('fault case 22: after ts 1000 on route 1, takes %j: %s', (fields, isTaken) => {
    const current = { ...createRideSnapshot(), tracking: createTrackingUpdate({ ts: 1_000 }) };
    const tracking = createTrackingUpdate(fields);

    const merged = mergeSnapshots(current, { ...current, tracking });

    expect(merged.tracking === tracking).toBe(isTaken);
  });
});

describe('applySnapshot', () => {
  const endedRideState = createAppState({
    snapshot: createRideSnapshot({ status: 'cancelled' }),
    messages: [createMessage()],
    isRideDismissed: true,
  });
  const nextSnapshot = createRideSnapshot({ id: NEXT_RIDE_ID, status: 'requested' });

  it("starts a new ride without the last one's chat", () => {
    const state = applySnapshot(endedRideState, nextSnapshot);

    expect(state).toMatchObject({ snapshot: nextSnapshot, messages: [], isRideDismissed: false });
  });

  it('ignores a late snapshot of the previous ride', () => {
    const state = applySnapshot(endedRideState, nextSnapshot);

    expect(applySnapshot(state, createRideSnapshot()).snapshot).toBe(nextSnapshot);
  });
});

it('orders messages by time and stores each once', () => {
  const [first, second] = [createMessage({ sentAtMs: 1 }), createMessage({ sentAtMs: 2 })];
  const state = createAppState({ snapshot: createRideSnapshot(), messages: [second] });

  expect(applyMessages(state, [first, second]).messages).toEqual([first, second]);
});

it("takes the server's order for messages with the same time", () => {
  const [first, second] = [createMessage({ sentAtMs: 1 }), createMessage({ sentAtMs: 1 })];
  const state = createAppState({ snapshot: createRideSnapshot(), messages: [second] });

  expect(applyMessages(state, [first, second]).messages).toEqual([first, second]);
});

it('does not reopen an offer that has closed', () => {
  const offer = createOffer();
  const state = closeOffer(createAppState({ offer }), offer.id);

  expect(applyOffer(state, offer).offer).toBeNull();
});
