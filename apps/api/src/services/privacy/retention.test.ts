import { describe, expect, it } from 'vitest';
import {
  queryRows,
  raiseEmergency,
  requestCode,
  signIn,
  uploadPhoto,
} from '../../../test/accountFlows';
import { createRide } from '../../../test/rideFactories';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { setUserPosition } from '../../../test/userFactories';
import { runJob } from '../../jobs/jobRunner';
import { DAY_MS, HOUR_MS } from '../durations';

async function createDataOfEveryKind(server: TestServer): Promise<void> {
  const { passenger, ride } = await createRide(server, 'closed');
  await server.context.pool.query(`
    UPDATE rides SET path_polyline = 'path', quoted_polyline = 'route';
    INSERT INTO location_samples (ride_id, sampled_at, lat, lng)
      SELECT id, ended_at, -17.8, -50.9 FROM rides;
    INSERT INTO messages (client_id, ride_id, sender_id, text, sent_at)
      SELECT id, id, passenger_id, 'Oi', ended_at FROM rides`);
  await raiseEmergency(server, passenger, ride.id);
  await setUserPosition(server, passenger.id, getTestPosition(0, 0));
  await uploadPhoto(passenger);
  await requestCode(server, passenger.phone);
  await signIn(server);
}

async function countRowsAfterPurge(
  server: TestServer,
  delayMs: number,
  rows: string,
): Promise<number> {
  await server.advanceTime(delayMs);
  await runJob(server.context, 'purgeExpiredData', {});
  return (await queryRows(server, `SELECT 1 FROM ${rows}`)).length;
}

const POSITIONS = 'user_positions JOIN users ON id = user_id';

describe('purgeExpiredData', () => {
  it.each([
    ['traces', 30, 'location_samples'],
    ['chat', 30, 'messages'],
    ['paths', 30, 'rides WHERE path_polyline IS NOT NULL OR quoted_polyline IS NOT NULL'],
    ["an alert's position", 30, 'emergency_events WHERE lat IS NOT NULL'],
    ['the last position under an emergency link', 30, `${POSITIONS} WHERE role = 'passenger'`],
    ['any other last position', 1, `${POSITIONS} WHERE role = 'driver'`],
    ['unused photos', 7, "photos JOIN users ON users.id = owner_id WHERE role = 'passenger'"],
    ['numbers that never registered', 7, 'users WHERE role IS NULL'],
    ['idle sessions', 180, 'sessions'],
    ['sign-in codes', 1, 'sign_in_codes'],
    ['daily rate limits', 1, 'rate_limits'],
  ])('keeps %s for %i days', async (_name, dayCount, rows) => {
    const server = await startTestServer({ environment: { RETENTION_DAYS: '30' } });
    await createDataOfEveryKind(server);

    const countBefore = await countRowsAfterPurge(server, dayCount * DAY_MS - HOUR_MS, rows);
    const countAfter = await countRowsAfterPurge(server, 4 * HOUR_MS, rows);

    expect(countBefore).toBeGreaterThan(0);
    expect(countAfter).toBe(0);
  });

  it.each([
    ['registered users', 2, 'users'],
    ["a driver's photos", 3, 'photos'],
    ['rides with their addresses', 1, 'rides WHERE pickup IS NOT NULL'],
  ])('never removes %s', async (_name, expectedCount, rows) => {
    const server = await startTestServer();
    await createDataOfEveryKind(server);

    const rowCount = await countRowsAfterPurge(server, 1000 * DAY_MS, rows);

    expect(rowCount).toBe(expectedCount);
  });
});
