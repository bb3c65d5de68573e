import { isDeepStrictEqual } from 'node:util';
import { photoKindSchema, type DriverApplication, type DriverProfile } from '@pertinho/shared';
import type { AppContext, BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import {
  findDriverProfile,
  getDriverProfile,
  isCpfReserved,
  resetDriverApproval,
  saveDriverApplication,
  setDriverOnline,
} from '../../database/repositories/driverProfiles';
import { updateUser } from '../../database/repositories/users';
import { ConflictError, ForbiddenError } from '../../errors/appErrors';
import { withdrawPendingOffer } from '../dispatch/offerWithdrawal';
import { publishAccountChange } from './accountEvents';
import { assertNoOpenRide, lockEditableAccount } from './accountGuards';
import { assertOwnPhoto } from './photos';
import { assertProfileUnlocked } from './profiles';

function isSameApplication(profile: DriverProfile, application: DriverApplication): boolean {
  return isDeepStrictEqual(application, {
    cpf: profile.cpf,
    licenceNumber: profile.licenceNumber,
    vehicle: profile.vehicle,
    facePhotoId: profile.facePhoto.id,
    licencePhotoId: profile.licencePhoto.id,
    vehiclePhotoId: profile.vehiclePhoto.id,
  });
}

/** Queues the driver for approval. An unchanged application does so only after a rejection. */
export async function submitDriverApplication(
  context: BaseContext,
  userId: string,
  application: DriverApplication,
): Promise<DriverProfile> {
  const nowMs = context.clock.getNowMs();
  await runTransaction(context.pool, async (transaction) => {
    await lockEditableAccount(transaction, userId);
    const profile = await findDriverProfile(transaction, userId);
    if (profile && profile.approval !== 'rejected' && isSameApplication(profile, application)) {
      return;
    }

    await assertProfileUnlocked(transaction, userId);
    for (const kind of photoKindSchema.options) {
      const fieldName = `${kind}PhotoId` as const;
      const photo = { id: application[fieldName], ownerId: userId, kind };
      await assertOwnPhoto(transaction, fieldName, photo);
    }
    if (profile) await resetDriverApproval(transaction, userId, nowMs);
    await saveDriverApplication(transaction, userId, application, nowMs);
    await updateUser(transaction, userId, { photoId: application.facePhotoId });
    // Checked after the write, which waits for a concurrent deletion of the CPF's previous owner.
    if (await isCpfReserved(transaction, application.cpf)) throw new ConflictError('CPF_IN_USE');
  });
  publishAccountChange(context, { id: userId, role: 'driver' });
  return getDriverProfile(context.pool, userId);
}

export async function setDriverAvailability(
  context: AppContext,
  userId: string,
  online: boolean,
): Promise<DriverProfile> {
  await runTransaction(context.pool, async (transaction) => {
    await lockEditableAccount(transaction, userId);
    const profile = await findDriverProfile(transaction, userId);
    if (!profile || (online && profile.approval !== 'approved')) {
      throw new ForbiddenError('DRIVER_NOT_APPROVED');
    }
    // A restarted app repeats `online` during its ride, which changes nothing.
    if (online && !profile.online) await assertNoOpenRide(transaction, userId);
    await setDriverOnline(transaction, userId, online);
  });
  if (!online) await withdrawPendingOffer(context, userId);
  return getDriverProfile(context.pool, userId);
}
