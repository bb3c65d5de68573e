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

// A common name matches thousands of accounts. Those that begin with it are always ranked.
const MAX_CANDIDATE_COUNT = 200;

export async function searchUserIds(
  database: Database,
  { nameWords, phonePart, platePart }: AccountSearch,
  limit: number,
): Promise<string[]> {
  // One condition per word, because LIKE ALL cannot use the trigram index.
  const wordConditions = nameWords.map(
    (_word, index) => `search_name LIKE '%' || to_search_text($${index + 5}) || '%'`,
  );
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM users WHERE name IS NOT NULL AND id = ANY (ARRAY(
       (SELECT id FROM users WHERE search_name LIKE to_search_text($1) || '%'
        ORDER BY search_name LIMIT $4)
       UNION (SELECT id FROM users WHERE ${wordConditions.join(' AND ') || 'false'}
        LIMIT ${MAX_CANDIDATE_COUNT})
       UNION (SELECT id FROM users WHERE phone LIKE '%' || $2 || '%' LIMIT ${MAX_CANDIDATE_COUNT})
       UNION SELECT driver_id FROM vehicles WHERE strpos(plate, $3) > 0))
     ORDER BY similarity(search_name, to_search_text($1)) DESC, name, id LIMIT $4`,
    [nameWords.join(' ') || null, phonePart, platePart, limit, ...nameWords],
  );
  return rows.map((row) => row.id);
}

/** Returns the other users who have the phone or the CPF of `userId`, newest first. */
export async function listLinkedUserIds(
  database: Database,
  userId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    // Each condition on status selects one of the two partial indexes on phone.
    `WITH account AS (
       SELECT phone, cpf FROM users LEFT JOIN driver_profiles ON user_id = id WHERE id = $1)
     SELECT id FROM users WHERE id <> $1 AND name IS NOT NULL AND id = ANY (ARRAY(
       SELECT id FROM users WHERE phone = (SELECT phone FROM account) AND status = 'deleted'
       UNION SELECT id FROM users WHERE phone = (SELECT phone FROM account) AND status <> 'deleted'
       UNION SELECT user_id FROM driver_profiles WHERE cpf = (SELECT cpf FROM account)))
     ORDER BY created_at DESC, id LIMIT $2`,
    [userId, limit],
  );
  return rows.map((row) => row.id);
}
