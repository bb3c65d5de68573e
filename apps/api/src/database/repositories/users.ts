import type { Language, Role, User, UserStatus } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';
import { CITY_COLUMNS } from './cities';
import { buildPhotoUrl } from './photoUrl';

/** The columns of `users` that the account rules read. */
export interface UserRecord {
  id: string;
  phone: string;
  name: string | null;
  photoId: string | null;
  role: Role | null;
  cityId: string | null;
  status: UserStatus;
  suspensionReason: string | null;
}

const RECORD_COLUMNS = `
  users.id, phone, users.name, photo_id AS "photoId", role, city_id AS "cityId", status,
  suspension_reason AS "suspensionReason"`;

type UserRow = Omit<User, 'photoUrl'> & Pick<UserRecord, 'photoId' | 'cityId'>;

/** Returns the users in the order of `userIds`, without the unregistered and the erased ones. */
export async function listUsers(database: Database, userIds: string[]): Promise<User[]> {
  const { rows } = await database.query<UserRow>(
    `SELECT ${RECORD_COLUMNS}, rating_avg AS "ratingAvg", rating_count AS "ratingCount",
       to_epoch_ms(created_at) AS "createdAtMs",
       (SELECT to_json(city)
        FROM (SELECT ${CITY_COLUMNS} FROM cities WHERE id = users.city_id) AS city) AS city
     FROM users WHERE id = ANY ($1::uuid[]) AND name IS NOT NULL
     ORDER BY array_position($1, id)`,
    [userIds],
  );
  return rows.map(({ photoId, cityId, ...user }) => ({
    ...user,
    photoUrl: photoId && buildPhotoUrl(photoId),
  }));
}

/** Returns undefined for a number that has not registered, and for an erased account. */
export async function findUser(database: Database, userId: string): Promise<User | undefined> {
  const [user] = await listUsers(database, [userId]);
  return user;
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await findUser(database, userId);
  if (!user) throw new Error(`userId ${userId} is unregistered or erased`);
  return user;
}

export async function findUserByPhone(
  database: Database,
  phone: string,
): Promise<UserRecord | undefined> {
  const { rows } = await database.query<UserRecord>(
    `SELECT ${RECORD_COLUMNS} FROM users WHERE phone = $1 AND status <> 'deleted'`,
    [phone],
  );
  return rows[0];
}

/**
 * Serialises the changes to one account, and excludes a ride request, which locks the row FOR SHARE.
 * Returns undefined for an unknown or erased user.
 */
export async function lockUser(
  transaction: Database,
  userId: string,
): Promise<UserRecord | undefined> {
  const { rows } = await transaction.query<UserRecord>(
    `SELECT ${RECORD_COLUMNS} FROM users WHERE id = $1 AND phone IS NOT NULL FOR NO KEY UPDATE`,
    [userId],
  );
  return rows[0];
}

/** Returns the status of a user who is joining a ride, and blocks its change until the commit. */
export async function lockPartyStatus(transaction: Database, userId: string): Promise<UserStatus> {
  const result = await transaction.query<{ status: UserStatus }>(
    'SELECT status FROM users WHERE id = $1 FOR SHARE',
    [userId],
  );
  return getOnlyRow(result).status;
}

/** Locks and returns the user of `phone`. A new number gets a user with no role. */
export async function upsertUserByPhone(
  transaction: Database,
  phone: string,
  nowMs: number,
): Promise<UserRecord> {
  const result = await transaction.query<UserRecord>(
    `INSERT INTO users (phone, created_at) VALUES ($1, $2)
     ON CONFLICT (phone) WHERE status <> 'deleted' DO UPDATE SET phone = excluded.phone
     RETURNING ${RECORD_COLUMNS}`,
    [phone, new Date(nowMs)],
  );
  return getOnlyRow(result);
}

/** Returns whether `phone` belongs to a suspended account that is deleted but not yet erased. */
export async function isPhoneReserved(database: Database, phone: string): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT 1 FROM users WHERE phone = $1 AND status = 'deleted' AND suspension_reason IS NOT NULL`,
    [phone],
  );
  return rows.length > 0;
}

/** Sets the columns that `changes` names and keeps the others. */
export async function updateUser(
  database: Database,
  userId: string,
  changes: { role?: Role; name?: string; photoId?: string; cityId?: string },
): Promise<void> {
  await database.query(
    `UPDATE users SET role = coalesce($2, role), name = coalesce($3, name),
       photo_id = coalesce($4, photo_id), city_id = coalesce($5, city_id)
     WHERE id = $1`,
    [userId, changes.role, changes.name, changes.photoId, changes.cityId],
  );
}

export async function setUserLanguage(
  database: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await database.query('UPDATE users SET language = $2 WHERE id = $1 AND language <> $2', [
    userId,
    language,
  ]);
}

/** Suspends the user, or reinstates if `reason` is null. A deleted account stays deleted. */
export async function setUserSuspension(
  database: Database,
  userId: string,
  reason: string | null,
): Promise<void> {
  await database.query(
    `UPDATE users SET suspension_reason = $2,
       status = CASE WHEN status = 'deleted' THEN status ELSE $3 END
     WHERE id = $1`,
    [userId, reason, reason === null ? 'active' : 'suspended'],
  );
}

const SELECT_ACTIVE_OPERATORS = `SELECT id FROM users WHERE role = 'operator' AND status = 'active'`;

export async function listActiveOperatorIds(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(SELECT_ACTIVE_OPERATORS);
  return rows.map((row) => row.id);
}

/**
 * If `userId` is an operator, locks every active operator, so that two of them cannot be removed at
 * once. Call it before `lockUser`: the common lock order prevents a deadlock.
 */
export async function isLastActiveOperator(
  transaction: Database,
  userId: string,
): Promise<boolean> {
  const { rows } = await transaction.query<{ id: string }>(
    `${SELECT_ACTIVE_OPERATORS} AND (SELECT role FROM users WHERE id = $1) = 'operator'
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return rows.length === 1 && rows[0]?.id === userId;
}
