import type { Photo, PhotoKind } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import type { Database } from '../../database/pool';
import type { Caller } from '../../database/repositories/callers';
import { findVisiblePhoto, insertPhoto, isOwnPhoto } from '../../database/repositories/photos';
import { ForbiddenError, NotFoundError, ValidationError } from '../../errors/appErrors';
import { DAY_MS } from '../durations';
import { createStoredRateLimiter } from '../storedRateLimits';
import { encodePhoto } from './photoEncoding';

const UPLOAD_LIMIT = { name: 'photoUpload', maxCount: 40, windowMs: DAY_MS };

// An operator zooms in to read a licence.
const MAX_SIDE_PX: Record<PhotoKind, number> = { face: 800, licence: 2000, vehicle: 1600 };
// The other party sees only an avatar. The full photo would add half to a ride's mobile data.
const AVATAR_SIDE_PX = 192;

/** `readImage` is called only once the upload is allowed, so a refused body is never buffered. */
export async function storePhoto(
  { pool, config, clock }: BaseContext,
  caller: Caller,
  kind: PhotoKind,
  readImage: () => Promise<Buffer>,
): Promise<Photo> {
  if (kind !== 'face' && caller.role !== 'driver') throw new ForbiddenError();
  await createStoredRateLimiter(pool, config, UPLOAD_LIMIT, caller.userId).consumePoint();

  const jpeg = await encodePhoto(await readImage(), MAX_SIDE_PX[kind]);
  return insertPhoto(pool, { ownerId: caller.userId, kind, jpeg, createdAtMs: clock.getNowMs() });
}

/** To a caller who may not see it, the photo does not exist. */
export async function getPhotoJpeg(
  context: BaseContext,
  caller: Caller,
  photoId: string,
): Promise<Buffer> {
  const isOperator = caller.role === 'operator' && !caller.isSuspended;
  const photo = await findVisiblePhoto(context.pool, photoId, {
    userId: caller.userId,
    isOperator,
  });
  if (!photo) throw new NotFoundError();
  if (isOperator || photo.ownerId === caller.userId) return photo.jpeg;
  return encodePhoto(photo.jpeg, AVATAR_SIDE_PX);
}

/** Throws a ValidationError on `fieldName` unless the photo has that owner and kind. */
export async function assertOwnPhoto(
  transaction: Database,
  fieldName: string,
  photo: { id: string; ownerId: string; kind: PhotoKind },
): Promise<void> {
  if (!(await isOwnPhoto(transaction, photo))) {
    throw new ValidationError([{ path: [fieldName], message: 'PHOTO_MISSING' }]);
  }
}
