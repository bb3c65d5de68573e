import type { PartyRole, User } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction, type Database } from '../../database/pool';
import type { Caller } from '../../database/repositories/callers';
import { listActiveCities } from '../../database/repositories/cities';
import { findDriverProfile, resetDriverApproval } from '../../database/repositories/driverProfiles';
import { findOpenRide } from '../../database/repositories/rideViews';
import { deleteUserSessions } from '../../database/repositories/sessions';
import { getUser, updateUser } from '../../database/repositories/users';
import { ConflictError, ForbiddenError, UnprocessableError } from '../../errors/appErrors';
import { publishAccountChange } from './accountEvents';
import { assertPhoneNotReserved, lockEditableAccount } from './accountGuards';
import { assertOwnPhoto } from './photos';

async function assertCityActive(database: Database, cityId: string): Promise<void> {
  const cities = await listActiveCities(database);
  if (!cities.some((city) => city.id === cityId)) throw new UnprocessableError('CITY_UNAVAILABLE');
}

/** Refuses a change while the user is online as a driver or has an open ride. */
export async function assertProfileUnlocked(database: Database, userId: string): Promise<void> {
  const driverProfile = await findDriverProfile(database, userId);
  if (driverProfile?.online || (await findOpenRide(database, userId))) {
    throw new ConflictError('PROFILE_LOCKED');
  }
}

async function publishProfile(context: BaseContext, userId: string): Promise<User> {
  // A socket holds its user's role and city.
  await context.realtime.revalidateSockets(userId);
  const user = await getUser(context.pool, userId);
  publishAccountChange(context, user);
  return user;
}

export async function registerUser(
  context: BaseContext,
  { userId, sessionId }: Caller,
  registration: { role: PartyRole; name: string; cityId: string },
): Promise<User> {
  const { role, name, cityId } = registration;
  await runTransaction(context.pool, async (transaction) => {
    const user = await lockEditableAccount(transaction, userId);
    const isRepeat = user.role === role && user.name === name && user.cityId === cityId;
    if (isRepeat) return;
    if (user.role !== null) throw new ConflictError('ALREADY_REGISTERED');

    // The number may have been reserved since its sign-in.
    await assertPhoneNotReserved(transaction, user.phone);
    await assertCityActive(transaction, cityId);
    await updateUser(transaction, userId, registration);
    if (role === 'driver') {
      await deleteUserSessions(transaction, userId, { exceptSessionId: sessionId });
    }
  });
  return publishProfile(context, userId);
}

export async function updateProfile(
  context: BaseContext,
  { userId, role }: Caller,
  changes: { name?: string; photoId?: string; cityId?: string },
): Promise<User> {
  await runTransaction(context.pool, async (transaction) => {
    const user = await lockEditableAccount(transaction, userId);
    const { name = user.name, photoId = user.photoId, cityId = user.cityId } = changes;

    if (photoId) {
      await assertOwnPhoto(transaction, 'photoId', { id: photoId, ownerId: userId, kind: 'face' });
    }
    if (cityId && cityId !== user.cityId) {
      if (role === 'operator') throw new ForbiddenError();
      await assertCityActive(transaction, cityId);
      await assertProfileUnlocked(transaction, userId);
    }
    if (role === 'driver' && (name !== user.name || photoId !== user.photoId)) {
      await assertProfileUnlocked(transaction, userId);
      await resetDriverApproval(transaction, userId, context.clock.getNowMs());
    }
    await updateUser(transaction, userId, changes);
  });
  return publishProfile(context, userId);
}
