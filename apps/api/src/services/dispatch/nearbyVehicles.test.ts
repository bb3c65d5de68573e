import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, createPassenger } from '../../../test/userFactories';

async function fetchNearbyVehicles(server: TestServer) {
  const response = await callApi(await createPassenger(server), apiRoutes.listNearbyVehicles, {
    query: getTestPosition(0, 0),
  });
  return response.body;
}

describe('GET /nearby-vehicles', () => {
  it('puts a vehicle on the nearest road, with no identifier', async () => {
    const server = await startTestServer();
    await createDriver(server, { position: { lat: -17.8012, lng: -50.9002 } });

    expect(await fetchNearbyVehicles(server)).toEqual([
      { category: 'car', lat: -17.801, lng: -50.9, headingDeg: 0 },
    ]);
  });

  it('gives vehicles 80 m apart the same position', async () => {
    const server = await startTestServer();
    await createDriver(server, { position: { lat: -17.8006, lng: -50.9 } });
    await createDriver(server, { position: { lat: -17.8013, lng: -50.9 } });

    expect(await fetchNearbyVehicles(server)).toMatchObject([{ lat: -17.801 }, { lat: -17.801 }]);
  });

  it('lists at most eight vehicles', async () => {
    const server = await startTestServer();
    await Promise.all(Array.from({ length: 9 }, () => createDriver(server)));

    expect(await fetchNearbyVehicles(server)).toHaveLength(8);
  });

  it('omits a vehicle that carries a passenger', async () => {
    const server = await startTestServer();
    await createRide(server, 'in_progress');

    expect(await fetchNearbyVehicles(server)).toEqual([]);
  });

  it('omits a vehicle of an inactive category', async () => {
    const server = await startTestServer();
    await createDriver(server, { category: 'moto' });
    await server.context.pool.query("UPDATE fare_rules SET active = false WHERE category = 'moto'");

    expect(await fetchNearbyVehicles(server)).toEqual([]);
  });
});
