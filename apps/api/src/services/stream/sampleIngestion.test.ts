import { MAX_SAMPLE_BATCH_SIZE, apiRoutes, getConnectionState } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi, connectSocket } from '../../../test/apiClient';
import { createRide, type TestRide } from '../../../test/rideFactories';
import {
  createLiveRide,
  createNextSample,
  createSample,
  findPositionTime,
  flushEvents,
  listTraceTimes,
  uploadSamples,
} from '../../../test/streamFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver } from '../../../test/userFactories';

const DAY_MS = 24 * 60 * 60_000;

async function getPassengerConnectionState(server: TestServer, { passenger, ride }: TestRide) {
  const params = { rideId: ride.id };
  const { body } = await callApi(passenger, apiRoutes.getRideSnapshot, { params });
  const connection = { update: body.tracking, isClientConnected: true };
  return getConnectionState(connection, server.clock.getNowMs());
}

describe('a sample over the socket', () => {
  it('reaches the passenger', async () => {
    const server = await startTestServer();
    const { passengerSocket, driverSocket } = await createLiveRide(server, 'accepted');
    const sample = createNextSample(server, -550);

    await driverSocket.sendEvent('driver:location', sample);

    const update = await passengerSocket.waitForEvent('driver:location');
    expect(update).toMatchObject({ ts: sample.ts, lng: expect.closeTo(sample.lng, 4) });
  });

  it('is in the trace when its acknowledgement arrives', async () => {
    const server = await startTestServer();
    const { ride, driverSocket } = await createLiveRide(server, 'accepted');
    const sample = createNextSample(server, -550);

    const acknowledgement = await driverSocket.sendEvent('driver:location', sample);

    expect(acknowledgement).toMatchObject({ data: { serverTimeMs: sample.ts } });
    expect(await listTraceTimes(server, ride.id)).toEqual([sample.ts]);
  });

  it('returns its update to the driver in the acknowledgement alone', async () => {
    const server = await startTestServer();
    const { passengerSocket, driverSocket } = await createLiveRide(server, 'accepted');

    const acknowledgement = await driverSocket.sendEvent(
      'driver:location',
      createNextSample(server, -550),
    );

    const tracking = await passengerSocket.waitForEvent('driver:location');
    expect(acknowledgement).toMatchObject({ data: { tracking } });
    expect(driverSocket.listEvents('driver:location')).toEqual([]);
  });

  it.each([
    ['coordinates 0,0', { lat: 0, lng: 0 }, 'lat'],
    ['a null latitude', { lat: null }, 'lat'],
    ['a text longitude', { lng: 'west' }, 'lng'],
    ['latitude 300', { lat: 300 }, 'lat'],
    ['a time 8 years ahead', { ts: Date.now() + 8 * 365 * DAY_MS }, 'ts'],
    ['a time a week ago', { ts: Date.now() - 7 * DAY_MS }, 'ts'],
  ])('fault case 16: is refused with %s', async (_title, override, field) => {
    const server = await startTestServer();
    const { ride, driverSocket } = await createLiveRide(server, 'accepted');
    const sample = { ...createNextSample(server, -550), ...override };

    const { error } = await driverSocket.socket.emitWithAck('driver:location', sample);

    expect(Object.keys(error.fields)).toEqual([field]);
    expect(await listTraceTimes(server, ride.id)).toEqual([]);
  });

  it('fault case 20: a repeated reading is stored once and does not look fresh', async () => {
    const server = await startTestServer();
    const liveRide = await createLiveRide(server, 'accepted');
    const sample = createNextSample(server, -550);

    for (let count = 0; count < 12; count++) {
      server.clock.advanceTime(5_000);
      await liveRide.driverSocket.sendEvent('driver:location', sample);
    }
    await flushEvents(liveRide.passengerSocket);

    expect(await listTraceTimes(server, liveRide.ride.id)).toEqual([sample.ts]);
    expect(liveRide.passengerSocket.listEvents('driver:location')).toHaveLength(1);
    expect(await getPassengerConnectionState(server, liveRide)).toBe('locationTimeout');
  });
});

describe('an upload', () => {
  it('stores each sample once, whatever its order and repeats', async () => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'accepted');
    const [first, second, third] = [-550, -500, -450].map((eastM) =>
      createNextSample(server, eastM),
    );

    await uploadSamples(driver, [third, first, third]);
    await uploadSamples(driver, [second, first]);

    expect(await listTraceTimes(server, ride.id)).toEqual([first?.ts, second?.ts, third?.ts]);
    expect(await findPositionTime(server, driver.id)).toBe(third?.ts);
  });

  it('adds at most one sample a second to the trace', async () => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'accepted');
    const sample = createNextSample(server, -550);
    const secondStartMs = sample.ts - (sample.ts % 1_000);
    const samples = [0, 1, 999].map((offsetMs) => ({ ...sample, ts: secondStartMs + offsetMs }));

    await uploadSamples(driver, samples);

    expect(await listTraceTimes(server, ride.id)).toHaveLength(1);
  });

  it('emits only its newest sample', async () => {
    const server = await startTestServer();
    const { driver, passengerSocket } = await createLiveRide(server, 'accepted');
    const samples = [-550, -500].map((eastM) => createNextSample(server, eastM));

    await uploadSamples(driver, samples);
    await flushEvents(passengerSocket);

    expect(passengerSocket.listEvents('driver:location')).toMatchObject([{ ts: samples[1]?.ts }]);
  });

  it('fault case 16: invalid samples do not block the rest, and latitude 0 is valid', async () => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'accepted');
    const sample = { ...createNextSample(server, -550), lat: 0 };

    const { body } = await uploadSamples(driver, [
      { ...sample, lng: 0 },
      null,
      'text',
      { ...sample, lat: 300 },
      sample,
    ]);

    expect(body.rejections.map(({ index }) => index)).toEqual([0, 1, 2, 3]);
    expect(await listTraceTimes(server, ride.id)).toEqual([sample.ts]);
  });

  it.each([1e300, 1e-300, -1])('stores a sample whose measurements are %d', async (value) => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'accepted');
    const sample = createNextSample(server, -550);

    await uploadSamples(driver, [
      { ...sample, accuracyM: value, speedMps: value, headingDeg: value },
    ]);

    expect(await listTraceTimes(server, ride.id)).toEqual([sample.ts]);
  });

  it('is refused above the batch limit', async () => {
    const server = await startTestServer();
    const samples = Array(MAX_SAMPLE_BATCH_SIZE + 1).fill(createSample(server, 0));

    const { body } = await uploadSamples(await createDriver(server), samples);

    expect(body.error.fields).toHaveProperty('samples');
  });

  it("answers with the open ride's version", async () => {
    const server = await startTestServer();
    const { ride, passenger } = await createRide(server, 'accepted');

    const { body } = await uploadSamples(passenger, []);

    expect(body.ride).toEqual({ id: ride.id, version: ride.version, messageCount: 0 });
  });
});

describe('what is kept', () => {
  it("keeps an idle driver's position and adds nothing to the last trace", async () => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'closed');
    const sample = createNextSample(server, -550);

    await uploadSamples(driver, [sample]);

    expect(await findPositionTime(server, driver.id)).toBe(sample.ts);
    expect(await listTraceTimes(server, ride.id)).toEqual([]);
  });

  it('adds a late sample to the trace of the ended ride that it was taken in', async () => {
    const server = await startTestServer();
    const { ride, driver } = await createRide(server, 'closed');
    const lateSample = createSample(server, -550);
    server.clock.advanceTime(60_000);
    const { ride: nextRide } = await createRide(server, 'accepted', { driver });

    await uploadSamples(driver, [lateSample]);

    expect(await listTraceTimes(server, ride.id)).toEqual([lateSample.ts]);
    expect(await listTraceTimes(server, nextRide.id)).toEqual([]);
  });

  it("acknowledges and discards an offline driver's position", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false, position: null });

    const { status } = await uploadSamples(driver, [createSample(server, 0)]);

    expect(status).toBe(200);
    expect(await findPositionTime(server, driver.id)).toBeUndefined();
  });

  it("keeps an offline driver's position during a ride", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false, position: null });
    await createRide(server, 'in_progress', { driver });
    const sample = createNextSample(server, 0);

    await uploadSamples(driver, [sample]);

    expect(await findPositionTime(server, driver.id)).toBe(sample.ts);
  });

  it("discards a passenger's position with no share link or emergency", async () => {
    const server = await startTestServer();
    const { passenger } = await createRide(server, 'in_progress');

    await uploadSamples(passenger, [createNextSample(server, 0)]);

    expect(await findPositionTime(server, passenger.id)).toBeUndefined();
  });

  it("keeps a sharing passenger's position out of the trace", async () => {
    const server = await startTestServer();
    const { ride, passenger } = await createRide(server, 'in_progress');
    await callApi(passenger, apiRoutes.createShareLink, { params: { rideId: ride.id } });
    const passengerSocket = await connectSocket(passenger);
    const sample = createNextSample(server, 0);

    await passengerSocket.sendEvent('passenger:location', sample);

    expect(await findPositionTime(server, passenger.id)).toBe(sample.ts);
    expect(await listTraceTimes(server, ride.id)).toEqual([]);
  });
});

describe("the passenger's connection state", () => {
  it.each([
    [29_000, 'stale'],
    [30_000, 'locationTimeout'],
  ])('fault case 1: %i ms after the last sample it is %s', async (ageMs, expectedState) => {
    const server = await startTestServer();
    const liveRide = await createLiveRide(server, 'accepted');
    await liveRide.driverSocket.sendEvent('driver:location', createNextSample(server, -550));

    server.clock.advanceTime(ageMs);

    expect(await getPassengerConnectionState(server, liveRide)).toBe(expectedState);
  });

  it.each([
    [55_000, 'locationTimeout'],
    [0, 'connected'],
  ])(
    'fault case 1: after a timeout a sample %i ms old makes it %s',
    async (ageMs, expectedState) => {
      const server = await startTestServer();
      const liveRide = await createLiveRide(server, 'accepted');
      server.clock.advanceTime(60_000);
      const sample = createSample(server, -550);

      await uploadSamples(liveRide.driver, [{ ...sample, ts: sample.ts - ageMs }]);

      expect(await getPassengerConnectionState(server, liveRide)).toBe(expectedState);
    },
  );

  it('fault case 5: stays connected while the driver is stationary for 3 minutes', async () => {
    const server = await startTestServer();
    const liveRide = await createLiveRide(server, 'accepted');
    const states = new Set<string>();

    for (let count = 0; count < 36; count++) {
      await liveRide.driverSocket.sendEvent('driver:location', createNextSample(server, -600));
      states.add(await getPassengerConnectionState(server, liveRide));
    }
    await flushEvents(liveRide.passengerSocket);

    expect([...states]).toEqual(['connected']);
    expect(liveRide.passengerSocket.listEvents('driver:location')).toHaveLength(36);
  });
});
