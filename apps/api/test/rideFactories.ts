import type { Address, Ride } from '@pertinho/shared';
import { getRide } from '../src/database/repositories/rideViews';
import { getTestAddress } from './testCity';
import { TEST_FARE_RULE, type TestServer } from './testServer';
import { createDriver, createPassenger, type TestDriver, type TestUser } from './userFactories';

const STAGES = ['accepted', 'driver_arrived', 'in_progress', 'completed', 'closed'] as const;

interface RideOptions {
  passenger?: TestUser;
  driver?: TestDriver;
  pickup?: Address;
  destination?: Address;
}

export interface TestRide {
  passenger: TestUser;
  driver: TestDriver;
  ride: Ride;
}

/**
 * Stores a cash ride that reached `stage` just now, with no quote, offer or job. By default it runs
 * 2 km east from the centre, estimated at 5 minutes and R$ 9,10.
 */
export async function createRide(
  server: TestServer,
  stage: (typeof STAGES)[number],
  options: RideOptions = {},
): Promise<TestRide> {
  const { pickup = getTestAddress(0, 0), destination = getTestAddress(2000, 0) } = options;
  const passenger = options.passenger ?? (await createPassenger(server));
  const driver = options.driver ?? (await createDriver(server));
  const now = new Date(server.context.clock.getNowMs());
  const [acceptedAt, arrivedAt, startedAt, endedAt, closedAt] = STAGES.map((_stage, index) =>
    index <= STAGES.indexOf(stage) ? now : null,
  );
  const row = {
    client_id: crypto.randomUUID(),
    status: stage === 'closed' ? 'completed' : stage,
    passenger_id: passenger.id,
    driver_id: driver.id,
    vehicle: driver.vehicle,
    city_id: server.cityId,
    category: driver.vehicle.category,
    pickup,
    destination,
    distance_m: 2000,
    duration_s: 300,
    fare_rule: TEST_FARE_RULE,
    estimated_fare_cents: 910,
    payment_method: 'cash',
    requested_at: now,
    accepted_at: acceptedAt,
    arrived_at: arrivedAt,
    started_at: startedAt,
    ended_at: endedAt,
    closed_at: closedAt,
    ...(endedAt && {
      final_fare_cents: 910,
      actual_distance_m: 2000,
      actual_duration_s: 300,
      distance_source: 'quote',
    }),
    ...(closedAt && { payment_confirmed: true, collected_fare_cents: 910 }),
  };
  const columns = Object.keys(row).join(', ');
  const { rows } = await server.context.pool.query(
    `INSERT INTO rides (${columns})
     SELECT ${columns} FROM json_populate_record(NULL::rides, $1) RETURNING id`,
    [row],
  );
  return { passenger, driver, ride: await getRide(server.context.pool, rows[0].id) };
}
