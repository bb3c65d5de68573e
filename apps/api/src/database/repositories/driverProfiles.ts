import type { DriverApplication, DriverProfile } from '@pertinho/shared';
import { ConflictError } from '../../errors/appErrors';
import { isConstraintViolation, type Database } from '../pool';
import { toPhoto } from './photos';

type DriverProfileRow = Omit<DriverProfile, 'facePhoto' | 'licencePhoto' | 'vehiclePhoto'> &
  DriverApplication & { userId: string };

function toDriverProfile(row: DriverProfileRow): DriverProfile {
  const { userId, facePhotoId, licencePhotoId, vehiclePhotoId, ...profile } = row;
  return {
    ...profile,
    facePhoto: toPhoto(facePhotoId),
    licencePhoto: toPhoto(licencePhotoId),
    vehiclePhoto: toPhoto(vehiclePhotoId),
  };
}

export async function getDriverProfilesByUserId(
  database: Database,
  userIds: string[],
): Promise<Map<string, DriverProfile>> {
  const { rows } = await database.query<DriverProfileRow>(
    `SELECT user_id AS "userId", version, cpf, licence_number AS "licenceNumber",
       json_build_object('category', category, 'make', make, 'model', model, 'colour', colour,
         'plate', plate, 'year', year) AS vehicle,
       photo_id AS "facePhotoId", licence_photo_id AS "licencePhotoId",
       vehicle_photo_id AS "vehiclePhotoId", approval, reject_reason AS "rejectReason",
       to_epoch_ms(submitted_at) AS "submittedAtMs", online, offline_reason AS "offlineReason"
     FROM driver_profiles
       JOIN users ON users.id = user_id
       JOIN vehicles ON driver_id = user_id
     WHERE user_id = ANY ($1)`,
    [userIds],
  );
  return new Map(rows.map((row) => [row.userId, toDriverProfile(row)]));
}

export async function findDriverProfile(
  database: Database,
  userId: string,
): Promise<DriverProfile | undefined> {
  return (await getDriverProfilesByUserId(database, [userId])).get(userId);
}

export async function getDriverProfile(database: Database, userId: string): Promise<DriverProfile> {
  const profile = await findDriverProfile(database, userId);
  if (!profile) throw new Error(`userId ${userId} has no driver profile`);
  return profile;
}

/** Stores the documents and the vehicle. Throws CPF_IN_USE or PLATE_IN_USE on a duplicate. */
export async function saveDriverApplication(
  transaction: Database,
  userId: string,
  application: DriverApplication,
  nowMs: number,
): Promise<void> {
  const { cpf, licenceNumber, licencePhotoId, vehiclePhotoId } = application;
  const { category, make, model, colour, plate, year } = application.vehicle;
  try {
    await transaction.query(
      `INSERT INTO driver_profiles
         (user_id, cpf, licence_number, licence_photo_id, vehicle_photo_id, submitted_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (user_id) DO UPDATE
         SET cpf = $2, licence_number = $3, licence_photo_id = $4, vehicle_photo_id = $5`,
      [userId, cpf, licenceNumber, licencePhotoId, vehiclePhotoId, new Date(nowMs)],
    );
    await transaction.query(
      `INSERT INTO vehicles (driver_id, category, make, model, colour, plate, year)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (driver_id) DO UPDATE
         SET category = $2, make = $3, model = $4, colour = $5, plate = $6, year = $7`,
      [userId, category, make, model, colour, plate, year],
    );
  } catch (error) {
    if (isConstraintViolation(error, 'driver_profiles_cpf_key')) {
      throw new ConflictError('CPF_IN_USE');
    }
    if (isConstraintViolation(error, 'vehicles_plate_key')) throw new ConflictError('PLATE_IN_USE');
    throw error;
  }
}

/** Returns whether `cpf` belongs to a suspended account that is deleted but not yet erased. */
export async function isCpfReserved(database: Database, cpf: string): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT 1 FROM driver_profiles JOIN users ON users.id = user_id
     WHERE cpf = $1 AND status = 'deleted' AND suspension_reason IS NOT NULL`,
    [cpf],
  );
  return rows.length > 0;
}

/** Returns the driver to the operators' queue with a new version. */
export async function resetDriverApproval(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  await database.query(
    `UPDATE driver_profiles
     SET version = version + 1, approval = 'pending', reject_reason = NULL, submitted_at = $2
     WHERE user_id = $1`,
    [userId, new Date(nowMs)],
  );
}

export async function setDriverApproval(
  database: Database,
  userId: string,
  decision: Pick<DriverProfile, 'approval' | 'rejectReason'>,
): Promise<void> {
  await database.query(
    'UPDATE driver_profiles SET approval = $2, reject_reason = $3 WHERE user_id = $1',
    [userId, decision.approval, decision.rejectReason],
  );
}

/** Does nothing if the value is unchanged or the user has no driver profile. */
export async function setDriverOnline(
  database: Database,
  userId: string,
  online: boolean,
): Promise<void> {
  await database.query(
    `UPDATE driver_profiles
     SET online = $2, offline_reason = NULL, consecutive_expired_offer_count = 0
     WHERE user_id = $1 AND online <> $2`,
    [userId, online],
  );
}
