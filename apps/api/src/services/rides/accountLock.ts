import type { Database } from '../../database/pool';
import { lockPartyStatus } from '../../database/repositories/rides';
import { ForbiddenError, UnauthenticatedError } from '../../errors/appErrors';

/** Refuses a user who was suspended or deleted during this request, and defers either until commit. */
export async function lockActiveAccount(transaction: Database, userId: string): Promise<void> {
  const status = await lockPartyStatus(transaction, userId);
  if (status === 'deleted') throw new UnauthenticatedError();
  if (status === 'suspended') throw new ForbiddenError('ACCOUNT_SUSPENDED');
}
