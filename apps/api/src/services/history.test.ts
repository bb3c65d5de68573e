import { apiRoutes, createRouteLine, decodePolyline } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../test/apiClient';
import { recordDrive, sendCommand } from '../../test/rideActions';
import { createRide } from '../../test/rideFactories';
import { getTestAddress } from '../../test/testCity';
import { startTestServer, type TestServer } from '../../test/testServer';
import { createDriver, createPassenger } from '../../test/userFactories';

function setClock({ clock }: TestServer, isoTime: string): void {
  clock.advanceTime(Date.parse(isoTime) - clock.getNowMs());
}

async function createDrivenRide(server: TestServer) {
  const testRide = await createRide(server, 'in_progress');
  await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 1000 });
  await sendCommand(server, testRide.driver, testRide.ride, { type: 'finish' });
  return { ...testRide, params: { rideId: testRide.ride.id } };
}

describe('GET /history', () => {
  it('omits the active ride and the rides of others', async () => {
    const server = await startTestServer();
    const { passenger } = await createRide(server, 'in_progress');
    await createRide(server, 'closed');

    const response = await callApi(passenger, apiRoutes.listHistory, { query: {} });

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it.each(['passenger', 'driver'] as const)("lists the %s's rides newest first", async (role) => {
    const server = await startTestServer();
    const older = await createRide(server, 'closed');
    await server.advanceTime(60_000);
    const newer = await createRide(server, 'closed', older);

    const response = await callApi(older[role], apiRoutes.listHistory, { query: {} });

    expect(response.body.items.map((item) => item.ride)).toEqual([newer.ride, older.ride]);
  });

  it('pages through rides of the same time with no gap or repeat', async () => {
    const server = await startTestServer();
    const { passenger, driver } = await createRide(server, 'closed');
    await Promise.all(
      Array.from({ length: 24 }, () => createRide(server, 'closed', { passenger, driver })),
    );

    const { body: firstPage } = await callApi(passenger, apiRoutes.listHistory, { query: {} });
    const { body: lastPage } = await callApi(passenger, apiRoutes.listHistory, {
      query: { cursor: String(firstPage.nextCursor) },
    });

    const rideIds = [...firstPage.items, ...lastPage.items].map((item) => item.ride.id);
    expect([rideIds.length, new Set(rideIds).size]).toEqual([25, 25]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('names a malformed cursor', async () => {
    const passenger = await createPassenger(await startTestServer());

    const response = await callApi(passenger, apiRoutes.listHistory, { query: { cursor: 'abc' } });

    expect(response.body.error.fields).toHaveProperty('cursor');
  });
});

describe('GET /history/:rideId', () => {
  it('gives the path driven', async () => {
    const { passenger, params } = await createDrivenRide(await startTestServer());

    const response = await callApi(passenger, apiRoutes.getRideDetails, { params });

    const path = createRouteLine(decodePolyline(String(response.body.pathPolyline)));
    expect(path.lengthM).toBeCloseTo(1000, -2);
  });

  it("hides the path of a deleted passenger's ride", async () => {
    const server = await startTestServer();
    const { driver, params } = await createDrivenRide(server);
    await server.context.pool.query("UPDATE users SET status = 'deleted' WHERE role = 'passenger'");

    const response = await callApi(driver, apiRoutes.getRideDetails, { params });

    expect(response.body.pathPolyline).toBeNull();
  });

  it('refuses an unrelated user', async () => {
    const server = await startTestServer();
    const { params } = await createDrivenRide(server);

    const response = await callApi(await createPassenger(server), apiRoutes.getRideDetails, {
      params,
    });

    expect(response.status).toBe(404);
  });
});

describe('GET /recent-destinations', () => {
  it('lists each destination once, the most recent first', async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    const [home, office] = [getTestAddress(1000, 0), getTestAddress(0, 1000)];
    for (const destination of [home, office, home]) {
      await createRide(server, 'closed', { passenger, destination });
      await server.advanceTime(60_000);
    }

    const response = await callApi(passenger, apiRoutes.listRecentDestinations);

    expect(response.body).toEqual([home, office]);
  });

  it("omits another passenger's destinations", async () => {
    const server = await startTestServer();
    await createRide(server, 'closed');

    const response = await callApi(await createPassenger(server), apiRoutes.listRecentDestinations);

    expect(response.body).toEqual([]);
  });
});

describe('GET /driver/totals', () => {
  it("splits days and months at midnight in the city's time zone", async () => {
    const server = await startTestServer();
    setClock(server, '2027-01-31T23:59:59-03:00');
    const { driver } = await createRide(server, 'closed');
    setClock(server, '2027-02-01T00:00:00-03:00');
    await createRide(server, 'closed', { driver });
    setClock(server, '2027-02-01T22:00:00-03:00');
    await createRide(server, 'closed', { driver });

    const response = await callApi(driver, apiRoutes.getDriverTotals);

    const today = { period: '2027-02-01', rideCount: 2, totalCents: 1820 };
    expect(response.body).toEqual({
      today,
      days: [today, { period: '2027-01-31', rideCount: 1, totalCents: 910 }],
      months: [
        { period: '2027-02', rideCount: 2, totalCents: 1820 },
        { period: '2027-01', rideCount: 1, totalCents: 910 },
      ],
    });
  });

  it('gives a driver with no ride a zero for today', async () => {
    const driver = await createDriver(await startTestServer());

    const response = await callApi(driver, apiRoutes.getDriverTotals);

    expect(response.body).toMatchObject({
      today: { rideCount: 0, totalCents: 0 },
      days: [],
      months: [],
    });
  });

  it('omits a cancelled ride', async () => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, 'accepted');
    await sendCommand(server, passenger, ride, { type: 'cancel' });

    const response = await callApi(driver, apiRoutes.getDriverTotals);

    expect(response.body.today.rideCount).toBe(0);
  });

  it("omits another driver's ride", async () => {
    const server = await startTestServer();
    await createRide(server, 'closed');

    const response = await callApi(await createDriver(server), apiRoutes.getDriverTotals);

    expect(response.body.today.rideCount).toBe(0);
  });

  it.each([
    { type: 'confirmPayment', totalCents: 1000 },
    { type: 'reportUnpaid', totalCents: 0 },
  ] as const)(
    'adds the amount collected: $totalCents after $type',
    async ({ type, totalCents }) => {
      const server = await startTestServer();
      const { driver, ride } = await createRide(server, 'completed');
      await sendCommand(server, driver, ride, { type, collectedFareCents: 1000 });

      const response = await callApi(driver, apiRoutes.getDriverTotals);

      expect(response.body.today).toMatchObject({ rideCount: 1, totalCents });
    },
  );
});
