import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createLiveRide, SAMPLE_TIME_MS } from '../../test/liveRide';
import { RidePoller } from './ridePoller';

const HOUR_MS = 3_600_000;
const fetchMock = vi.fn<typeof fetch>();

async function createLivePoller(): Promise<RidePoller> {
  const poller = new RidePoller('token');
  fetchMock.mockResolvedValueOnce(Response.json(createLiveRide()));
  await poller.pollRide();
  return poller;
}

beforeEach(() => {
  vi.useFakeTimers({ now: SAMPLE_TIME_MS + HOUR_MS });
  vi.stubGlobal('fetch', fetchMock.mockReset());
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it("follows the server's clock when the browser's is an hour off", async () => {
  const poller = await createLivePoller();

  vi.advanceTimersByTime(1_000);

  expect(poller.getServerNowMs()).toBe(SAMPLE_TIME_MS + 1_000);
});

it('keeps a route that the server does not send again', async () => {
  const poller = await createLivePoller();
  fetchMock.mockResolvedValueOnce(Response.json(createLiveRide({ route: null })));

  await poller.pollRide();

  expect(fetchMock.mock.lastCall?.[0]).toBe('/shared-rides/token?knownRouteId=1');
  expect(poller.ride).toMatchObject({ route: { id: 1 } });
});

it.each([
  [2_000, true],
  [6_000, false],
])(
  'keeps the ride after failing for %i ms, with isConnected %s',
  async (durationMs, isConnected) => {
    const poller = await createLivePoller();
    fetchMock.mockRejectedValue(new TypeError('Failed to fetch'));
    vi.advanceTimersByTime(durationMs);

    await poller.pollRide();

    expect([poller.ride?.state, poller.isConnected()]).toEqual(['live', isConnected]);
  },
);

it.each([
  [400, 'ended'],
  [429, 'live'],
  [502, 'live'],
])('reads the status %i as a ride that is %s', async (status, expectedState) => {
  const poller = await createLivePoller();
  fetchMock.mockResolvedValueOnce(new Response(null, { status }));

  await poller.pollRide();

  expect(poller.ride?.state).toBe(expectedState);
});

it('stops polling an ended ride', async () => {
  const poller = new RidePoller('token');
  fetchMock.mockResolvedValueOnce(Response.json({ state: 'ended' }));
  await poller.pollRide();

  await poller.pollRide();

  expect(fetchMock).toHaveBeenCalledOnce();
});
