import { randomBytes } from 'node:crypto';
import { PAGE_PATHS } from '@pertinho/shared';
import type { Config } from '../../config/config';

const TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, because messaging apps drop a trailing "-" from a link and treat "_" as markup. */
export function createShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function buildShareUrl(config: Pick<Config, 'PUBLIC_URL'>, token: string): string {
  return `${config.PUBLIC_URL}${PAGE_PATHS.sharedRide}/${token}`;
}
