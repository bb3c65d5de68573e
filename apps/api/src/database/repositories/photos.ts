import type { Photo, PhotoKind } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';
import { buildPhotoUrl } from './photoUrl';

export function toPhoto(photoId: string): Photo {
  return { id: photoId, url: buildPhotoUrl(photoId) };
}

export async function insertPhoto(
  database: Database,
  photo: { ownerId: string; kind: PhotoKind; jpeg: Buffer; createdAtMs: number },
): Promise<Photo> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO photos (owner_id, kind, jpeg, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [photo.ownerId, photo.kind, photo.jpeg, new Date(photo.createdAtMs)],
  );
  return toPhoto(getOnlyRow(result).id);
}

/** The lock keeps the retention job from deleting the photo before `transaction` refers to it. */
export async function isOwnPhoto(
  transaction: Database,
  photo: { id: string; ownerId: string; kind: PhotoKind },
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT 1 FROM photos WHERE id = $1 AND owner_id = $2 AND kind = $3 FOR KEY SHARE',
    [photo.id, photo.ownerId, photo.kind],
  );
  return rowCount === 1;
}

/**
 * Returns the photo to its owner and to an operator. Anyone else gets only the current profile photo
 * of a user with whom they had a ride.
 */
export async function findVisiblePhoto(
  database: Database,
  photoId: string,
  viewer: { userId: string; isOperator: boolean },
): Promise<{ jpeg: Buffer; ownerId: string } | undefined> {
  const { rows } = await database.query<{ jpeg: Buffer; ownerId: string }>(
    `SELECT jpeg, owner_id AS "ownerId" FROM photos JOIN users ON users.id = owner_id
     WHERE photos.id = $1 AND (owner_id = $2 OR $3 OR (
       users.photo_id = photos.id AND users.status <> 'deleted' AND EXISTS (
         SELECT 1 FROM rides
         WHERE (passenger_id = $2 AND driver_id = owner_id)
           OR (passenger_id = owner_id AND driver_id = $2))))`,
    [photoId, viewer.userId, viewer.isOperator],
  );
  return rows[0];
}
