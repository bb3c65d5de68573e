import { nameSchema, phoneSchema, translateFieldError, type User } from '@pertinho/shared';
import type { Pool } from 'pg';
import { z } from 'zod';
import { runTransaction } from '../../database/pool';
import { deleteUserSessions } from '../../database/repositories/sessions';
import { getUser, updateUser, upsertUserByPhone } from '../../database/repositories/users';

const operatorSchema = z.object({ phone: phoneSchema, name: nameSchema });

function parseOperator(input: z.input<typeof operatorSchema>) {
  const result = operatorSchema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    (issue) => `${issue.path.join('.')}: ${translateFieldError(issue.message, 'en')}`,
  );
  throw new Error(messages.join('\n'));
}

/** Creates an operator, or renames the operator who has `phone`. Takes a phone as people type it. */
export async function createOperatorAccount(
  pool: Pool,
  input: { phone: string; name: string },
  nowMs = Date.now(),
): Promise<User> {
  const { phone, name } = parseOperator(input);
  return runTransaction(pool, async (transaction) => {
    const { id, role } = await upsertUserByPhone(transaction, phone, nowMs);
    if (role === 'passenger' || role === 'driver') {
      throw new Error(`phone ${phone} belongs to a ${role}. Use another number.`);
    }
    // A session that was opened before the number had this role must not gain it.
    if (role === null) await deleteUserSessions(transaction, id);
    await updateUser(transaction, id, { role: 'operator', name });
    return getUser(transaction, id);
  });
}
