import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../test/apiClient';
import { startLoopbackProxy } from '../../test/loopbackProxy';
import { fetchOffer, startSearch } from '../../test/rideActions';
import { createNextSample, createSample } from '../../test/streamFactories';
import { startTestServer } from '../../test/testServer';
import { createDriver } from '../../test/userFactories';

describe("an idle driver's socket", () => {
  it('fault case 9: gets offers after the previous socket timed out', async () => {
    const server = await startTestServer({ environment: { SOCKET_PING_INTERVAL_S: 1 } });
    const driver = await createDriver(server);
    const proxy = await startLoopbackProxy(Number(new URL(server.url).port));
    const { socket: oldSocket } = await connectSocket({ ...driver, url: proxy.url });
    proxy.dropDirection('toServer');
    const newSocket = await connectSocket(driver);
    await new Promise((resolve) => oldSocket.once('disconnect', resolve));
    proxy.cut();

    const { ride } = await startSearch(server);

    expect(await newSocket.waitForEvent('offer:new')).toMatchObject({ rideId: ride.id });
  });

  it('does not delay a shutdown from a dead zone', { timeout: 20_000 }, async () => {
    const server = await startTestServer();
    const proxy = await startLoopbackProxy(Number(new URL(server.url).port));
    await connectSocket({ ...(await createDriver(server)), url: proxy.url });
    proxy.blackhole();

    const restart = server.restart();

    await expect(restart).resolves.toBeUndefined();
  });

  it.each([
    [59_000, true],
    [60_000, false],
  ])('fault case 1: with a sample %i ms old, matching is %s', async (ageMs, isMatchable) => {
    const server = await startTestServer();
    const driver = await createDriver(server, { position: null });
    const socket = await connectSocket(driver);
    const sample = createSample(server, -600);
    await socket.sendEvent('driver:location', { ...sample, ts: sample.ts - ageMs });

    await startSearch(server);

    expect((await fetchOffer(driver)) !== null).toBe(isMatchable);
  });

  it('fault case 5: keeps the driver matchable while stationary for 3 minutes', async () => {
    const server = await startTestServer();
    const socket = await connectSocket(await createDriver(server));
    for (let count = 0; count < 36; count++) {
      await socket.sendEvent('driver:location', createNextSample(server, -600));
    }

    const { ride } = await startSearch(server);

    expect(await socket.waitForEvent('offer:new')).toMatchObject({ rideId: ride.id });
  });
});
