import { randomInt } from 'node:crypto';
import type { Approval, Category, Position, Role, Vehicle } from '@pertinho/shared';
import { issueAccessToken } from '../src/services/auth/accessTokens';
import { getTestPosition } from './testCity';
import type { TestServer } from './testServer';

export interface TestUser {
  id: string;
  name: string;
  phone: string;
  sessionId: string;
  url: string;
  /** Valid for a year of the fake clock, so that a test can advance time freely. */
  accessToken: string;
}

export interface TestDriver extends TestUser {
  vehicle: Vehicle;
}

const YEAR_MS = 365 * 24 * 60 * 60_000;
let vehicleCount = 0;

async function createUser(server: TestServer, role: Role, name: string): Promise<TestUser> {
  const phone = `+55649${randomInt(10_000_000, 100_000_000)}`;
  const nowMs = server.context.clock.getNowMs();
  const { rows } = await server.context.pool.query(
    `WITH new_user AS (
       INSERT INTO users (phone, name, role, city_id, created_at) VALUES ($1, $2, $3, $4, $5)
       RETURNING id)
     INSERT INTO sessions (user_id, created_at) SELECT id, $5 FROM new_user RETURNING id, user_id`,
    [phone, name, role, role === 'operator' ? null : server.cityId, new Date(nowMs)],
  );
  const { id: sessionId, user_id: id } = rows[0];
  const clock = { getNowMs: () => nowMs + YEAR_MS };
  const { accessToken } = await issueAccessToken({ ...server.context, clock }, sessionId);
  return { id, name, phone, sessionId, url: server.url, accessToken };
}

export function createPassenger(server: TestServer, { name = 'Mariana Alves' } = {}) {
  return createUser(server, 'passenger', name);
}

export function createOperator(server: TestServer, { name = 'Olga Prado' } = {}) {
  return createUser(server, 'operator', name);
}

/** Stores `position` as the user's latest sample, taken now. */
export async function setUserPosition(server: TestServer, userId: string, position: Position) {
  await server.context.pool.query(
    `INSERT INTO user_positions (user_id, lat, lng, accuracy_m, sampled_at) VALUES ($1, $2, $3, 8, $4)
     ON CONFLICT (user_id) DO UPDATE SET lat = $2, lng = $3, sampled_at = $4`,
    [userId, position.lat, position.lng, new Date(server.context.clock.getNowMs())],
  );
}

interface DriverOptions {
  name?: string;
  category?: Category;
  approval?: Approval;
  online?: boolean;
  /** Null leaves the driver with no sample. */
  position?: Position | null;
}

/** Creates a driver who is approved, online and 600 m west of the centre unless told otherwise. */
export async function createDriver(
  server: TestServer,
  options: DriverOptions = {},
): Promise<TestDriver> {
  const { name = 'Carlos Souza', category = 'car', approval = 'approved' } = options;
  const { online = approval === 'approved', position = getTestPosition(-600, 0) } = options;
  const user = await createUser(server, 'driver', name);
  const plate = `TST${String(++vehicleCount).padStart(4, '0')}`;
  const vehicle = {
    category,
    make: 'Chevrolet',
    model: 'Onix',
    colour: 'Prata',
    plate,
    year: 2020,
  };
  const documentNumber = String(randomInt(1e10, 1e11));
  const rejectReason = approval === 'rejected' ? 'Foto ilegível' : null;

  await server.context.pool.query(
    `WITH photo AS (
       INSERT INTO photos (owner_id, kind, jpeg, created_at)
       SELECT $1, unnest('{face,licence,vehicle}'::text[]), '\\xffd8', $2 RETURNING id, kind),
     face AS (UPDATE users SET photo_id = (SELECT id FROM photo WHERE kind = 'face') WHERE id = $1)
     INSERT INTO driver_profiles (user_id, submitted_at, cpf, licence_number, approval, reject_reason,
       online, licence_photo_id, vehicle_photo_id)
     VALUES ($1, $2, $3, $3, $4, $5, $6, (SELECT id FROM photo WHERE kind = 'licence'),
       (SELECT id FROM photo WHERE kind = 'vehicle'))`,
    [
      user.id,
      new Date(server.context.clock.getNowMs()),
      documentNumber,
      approval,
      rejectReason,
      online,
    ],
  );
  await server.context.pool.query(
    `INSERT INTO vehicles (driver_id, category, make, model, colour, plate, year)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [user.id, ...Object.values(vehicle)],
  );
  if (position) await setUserPosition(server, user.id, position);
  return { ...user, vehicle };
}
