import type { Language, Role } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

/** The signed-in user behind a request or a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
  role: Role | null;
  cityId: string | null;
  isSuspended: boolean;
}

export async function findCaller(
  database: Database,
  sessionId: string,
): Promise<Caller | undefined> {
  const { rows } = await database.query<Caller>({
    name: 'findCaller',
    text: `
      SELECT users.id AS "userId", sessions.id AS "sessionId", role, city_id AS "cityId",
        status = 'suspended' AS "isSuspended"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.id = $1 AND status <> 'deleted'`,
    values: [sessionId],
  });
  return rows[0];
}

export async function getNotificationLanguage(
  database: Database,
  userId: string,
): Promise<Language> {
  const result = await database.query<{ language: Language }>(
    'SELECT language FROM users WHERE id = $1',
    [userId],
  );
  return getOnlyRow(result).language;
}
