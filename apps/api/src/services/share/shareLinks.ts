import { randomBytes } from 'node:crypto';
import { PAGE_PATHS, isRideActive } from '@pertinho/shared';
import type { Config } from '../../config/config';
import type { AppContext } from '../../context';
import { clearShareToken, setShareTokenIfAbsent } from '../../database/repositories/shareLinks';
import { ConflictError } from '../../errors/appErrors';
import type { PartyCaller } from '../auth/authorization';
import { getVisibleRide } from '../rides/rideAccess';

const TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, because messaging apps drop a trailing "-" from a link and treat "_" as markup. */
export function createShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function buildShareUrl(config: Pick<Config, 'PUBLIC_URL'>, token: string): string {
  return `${config.PUBLIC_URL}${PAGE_PATHS.sharedRide}/${token}`;
}

export async function createShareLink(
  { pool, config }: AppContext,
  passenger: PartyCaller,
  rideId: string,
): Promise<{ url: string }> {
  const ride = await getVisibleRide(pool, passenger, rideId);
  if (!isRideActive(ride.status)) throw new ConflictError('RIDE_NOT_ACTIVE');
  const token = await setShareTokenIfAbsent(pool, rideId, createShareToken());
  return { url: buildShareUrl(config, token) };
}

export async function revokeShareLink(
  { pool }: AppContext,
  passenger: PartyCaller,
  rideId: string,
): Promise<void> {
  const ride = await getVisibleRide(pool, passenger, rideId);
  await clearShareToken(pool, ride.id);
}
