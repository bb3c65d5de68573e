import { OFFER_TIMEOUT_MS, SAMPLE_INTERVAL_MS } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { startSearch } from '../../apps/api/test/rideActions';
import { listTraceTimes } from '../../apps/api/test/streamFactories';
import { getTestPosition } from '../../apps/api/test/testCity';
import { startTestServer } from '../../apps/api/test/testServer';
import { createDriver } from '../../apps/api/test/userFactories';
import { selectTracking } from '../../apps/mobile/src/store/rideSelectors';
import { connectPhone, createRideOnPhones, waitUntil, type TestPhone } from './testPhone';

const HOUR_MS = 60 * 60_000;
const EIGHT_YEARS_MS = 8 * 365 * 24 * HOUR_MS;

async function relaunchWithClockError(phone: TestPhone, wallOffsetMs: number): Promise<void> {
  phone.client.dispose();
  phone.services.clock.wallOffsetMs = wallOffsetMs;
  await phone.launchApp();
}

it('fault case 15: a timestamp 8 years ahead does not hide the next sample', async () => {
  const server = await startTestServer();
  const { ride, driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
  const earlierTimes = await driverPhone.driveEast(-600, -500);
  server.clock.advanceTime(SAMPLE_INTERVAL_MS);
  const ts = server.clock.getNowMs() + EIGHT_YEARS_MS;
  await driverPhone.services.location.emitTaskSamples([{ ...getTestPosition(-450, 0), ts }]);

  const nextTime = await driverPhone.runLocationTask(-400);

  await waitUntil(() => expect(selectTracking(passengerPhone.getState())?.ts).toBe(nextTime));
  expect(await listTraceTimes(server, ride.id)).toEqual([...earlierTimes, nextTime]);
});

describe.each([HOUR_MS, -HOUR_MS])('a phone clock that is %i ms off', (errorMs) => {
  it('fault case 15: leaves the age of the position right', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    await relaunchWithClockError(driverPhone, errorMs);
    await relaunchWithClockError(passengerPhone, -errorMs);
    await driverPhone.waitForConnection();

    await driverPhone.runLocationTask(-550);
    await passengerPhone.waitForConnection();
    server.clock.advanceTime(3_000);

    const { ts } = selectTracking(passengerPhone.getState())!;
    expect(passengerPhone.client.getNowMs() - ts).toBe(3_000);
  });

  it('fault case 15: leaves the countdown of an offer right', async () => {
    const server = await startTestServer();
    const phone = await connectPhone(server, await createDriver(server));
    await relaunchWithClockError(phone, errorMs);
    await phone.waitForConnection();

    await startSearch(server);

    await waitUntil(() =>
      expect(phone.getState().offer?.expiresAtMs).toBe(phone.client.getNowMs() + OFFER_TIMEOUT_MS),
    );
  });

  it.each([
    ['in the foreground', true],
    ['in the background', false],
  ])('fault case 15: leaves the fare right after a step %s, offline', async (_, isForeground) => {
    const server = await startTestServer();
    const { ride, driverPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.proxy.cut();
    driverPhone.services.appState.setForeground(isForeground);
    driverPhone.services.clock.wallOffsetMs = errorMs;
    const sampleTimes = await driverPhone.completeRide();

    driverPhone.proxy.restore();
    await driverPhone.client.reconnect();
    await driverPhone.waitForEmptyOutbox();

    expect(await listTraceTimes(server, ride.id)).toEqual(sampleTimes);
    expect(driverPhone.getRide()).toMatchObject({ actualDurationS: 160, finalFareCents: 770 });
  });
});
