import { createTrackingUpdate } from '../../test/fixtures';
import { createAppState } from '../../test/fixtures/appState';
import { getViewerConnectionState } from './viewerConnection';

it.each([
  [{}, 'locationTimeout'],
  [{ isSynced: false }, 'stale'],
  [{ hasNetwork: false }, 'clientDisconnected'],
])('with %j, reads a position 60 s old as %s', (overrides, expectedState) => {
  const ride = { tracking: createTrackingUpdate({ ts: 0 }), acceptedAtMs: 0 };

  expect(getViewerConnectionState(createAppState(overrides), ride, 60_000)).toBe(expectedState);
});

it.each([
  [29_000, 'stale'],
  [30_000, 'locationTimeout'],
])('reads no position %i ms after acceptance as %s', (nowMs, expectedState) => {
  const ride = { tracking: null, acceptedAtMs: 0 };

  expect(getViewerConnectionState(createAppState(), ride, nowMs)).toBe(expectedState);
});
