import type { Approval } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

/** Returns the drivers that follow `afterId`: pending ones oldest first, the others newest first. */
export async function listDriverIds(
  database: Database,
  approval: Approval,
  page: { afterId?: string; limit: number },
): Promise<{ id: string }[]> {
  const [comparison, direction] = approval === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const { rows } = await database.query<{ id: string }>(
    `SELECT user_id AS id FROM driver_profiles
     WHERE approval = $1 AND NOT is_deleted AND ($2::uuid IS NULL OR (submitted_at, user_id)
       ${comparison} (SELECT submitted_at, user_id FROM driver_profiles WHERE user_id = $2))
     ORDER BY submitted_at ${direction}, user_id ${direction} LIMIT $3`,
    [approval, page.afterId, page.limit],
  );
  return rows;
}

export async function countDriversByApproval(
  database: Database,
): Promise<Record<Approval, number>> {
  const result = await database.query<Record<Approval, number>>(
    `SELECT count(*) FILTER (WHERE approval = 'pending')::integer AS pending,
       count(*) FILTER (WHERE approval = 'approved')::integer AS approved,
       count(*) FILTER (WHERE approval = 'rejected')::integer AS rejected
     FROM driver_profiles WHERE NOT is_deleted`,
  );
  return getOnlyRow(result);
}

/** An account matches if it has every one of `nameWords`, or `phonePart`, or `platePart`. */
export interface AccountSearch {
  nameWords: string[];
  phonePart: string | null;
  platePart: string | null;
}

export async function searchUserIds(
  database: Database,
  search: AccountSearch,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT users.id FROM users LEFT JOIN vehicles ON driver_id = users.id
     WHERE name IS NOT NULL AND (
       strpos(phone, $2) > 0 OR strpos(plate, $3) > 0 OR (
         cardinality($1::text[]) > 0 AND lower(unaccent(name)) LIKE ALL (
           ARRAY(SELECT '%' || lower(unaccent(word)) || '%' FROM unnest($1) AS word))))
     ORDER BY similarity(unaccent(name), unaccent(array_to_string($1, ' '))) DESC, name, users.id
     LIMIT $4`,
    [search.nameWords, search.phonePart, search.platePart, limit],
  );
  return rows.map((row) => row.id);
}
