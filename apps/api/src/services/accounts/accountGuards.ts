import type { UserStatus } from '@pertinho/shared';
import type { Database } from '../../database/pool';
import { findOpenRide } from '../../database/repositories/rideViews';
import {
  isLastActiveOperator,
  isPhoneReserved,
  lockPartyStatus,
  lockUser,
  type UserRecord,
} from '../../database/repositories/users';
import { ConflictError, ForbiddenError, UnauthenticatedError } from '../../errors/appErrors';

function assertAccountActive(status: UserStatus): void {
  if (status === 'deleted') throw new UnauthenticatedError();
  if (status === 'suspended') throw new ForbiddenError('ACCOUNT_SUSPENDED');
}

/** Locks the caller's row, and refuses an account that was deleted since its token was checked. */
export async function lockOwnAccount(transaction: Database, userId: string): Promise<UserRecord> {
  const user = await lockUser(transaction, userId);
  if (!user || user.status === 'deleted') throw new UnauthenticatedError();
  return user;
}

/** Like `lockOwnAccount`, and also refuses a suspended account. */
export async function lockEditableAccount(
  transaction: Database,
  userId: string,
): Promise<UserRecord> {
  const user = await lockOwnAccount(transaction, userId);
  assertAccountActive(user.status);
  return user;
}

/** Refuses a suspended or deleted user. A concurrent suspension or deletion waits for the commit. */
export async function lockActiveAccount(transaction: Database, userId: string): Promise<void> {
  assertAccountActive(await lockPartyStatus(transaction, userId));
}

export async function assertNoOpenRide(database: Database, userId: string): Promise<void> {
  if (await findOpenRide(database, userId)) throw new ConflictError('RIDE_ACTIVE');
}

export async function assertPhoneNotReserved(database: Database, phone: string): Promise<void> {
  if (await isPhoneReserved(database, phone)) throw new ForbiddenError('ACCOUNT_SUSPENDED');
}

/** Call it before locking the user's row. */
export async function assertNotLastOperator(transaction: Database, userId: string): Promise<void> {
  if (await isLastActiveOperator(transaction, userId)) throw new ConflictError('LAST_OPERATOR');
}
