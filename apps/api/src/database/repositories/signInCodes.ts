import type { Database } from '../pool';

/** Returns when the number's lockout ends, or undefined if it is not locked at `nowMs`. */
export async function findLockoutEndMs(
  database: Database,
  phoneHash: string,
  nowMs: number,
): Promise<number | undefined> {
  const { rows } = await database.query<{ endMs: number }>(
    `SELECT to_epoch_ms(locked_until) AS "endMs" FROM sign_in_codes
     WHERE phone_hash = $1 AND locked_until > $2`,
    [phoneHash, new Date(nowMs)],
  );
  return rows[0]?.endMs;
}

/** Replaces the code of a number that is not locked. Only a finished lockout resets the count. */
export async function saveSignInCode(
  database: Database,
  phoneHash: string,
  code: { codeHash: string; nowMs: number; expiresAtMs: number },
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes AS codes (phone_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (phone_hash) DO UPDATE SET code_hash = $2, expires_at = $3, locked_until = NULL,
       attempt_count = CASE WHEN codes.locked_until IS NULL THEN codes.attempt_count ELSE 0 END
     WHERE codes.locked_until IS NULL OR codes.locked_until <= $4`,
    [phoneHash, code.codeHash, new Date(code.expiresAtMs), new Date(code.nowMs)],
  );
}

/**
 * Counts one attempt, locks the number on the last one, and returns the count. Returns undefined if
 * the number has no unexpired code or no attempt left.
 */
export async function countCodeAttempt(
  database: Database,
  phoneHash: string,
  attempt: { nowMs: number; maxAttemptCount: number; lockoutEndMs: number },
): Promise<number | undefined> {
  const { rows } = await database.query<{ attemptCount: number }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1,
       locked_until = CASE WHEN attempt_count + 1 = $3 THEN $4::timestamptz END
     WHERE phone_hash = $1 AND expires_at > $2 AND attempt_count < $3
     RETURNING attempt_count AS "attemptCount"`,
    [phoneHash, new Date(attempt.nowMs), attempt.maxAttemptCount, new Date(attempt.lockoutEndMs)],
  );
  return rows[0]?.attemptCount;
}

/** Deletes the number's code, with its count, if it has `codeHash`. Returns whether it did. */
export async function deleteMatchingCode(
  database: Database,
  phoneHash: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM sign_in_codes WHERE phone_hash = $1 AND code_hash = $2',
    [phoneHash, codeHash],
  );
  return rowCount === 1;
}
