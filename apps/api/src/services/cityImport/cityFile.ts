import { positionSchema } from '@pertinho/shared';
import { z } from 'zod';
import type { CityDefinition } from '../../database/repositories/cities';

const MAX_RADIUS_KM = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts offsets such as -03:00, whose sign PostgreSQL reads the other way round.
    return timeZone.includes('/');
  } catch {
    return false;
  }
}

const cityFileSchema = z.object({
  name: z.string().trim().normalize().min(1),
  state: z.string().regex(/^[A-Z]{2}$/, 'must be two capital letters, such as GO'),
  centerLat: positionSchema.shape.lat,
  centerLng: positionSchema.shape.lng,
  radiusKm: z.int().min(1).max(MAX_RADIUS_KM),
  timeZone: z.string().refine(isTimeZone, 'must be an IANA name, such as America/Sao_Paulo'),
});

/** Parses the content of `city.json`. */
export function parseCityFile(text: string): CityDefinition {
  const result = cityFileSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(issues.join('; '));
  }
  const { centerLat, centerLng, ...city } = result.data;
  return { ...city, center: { lat: centerLat, lng: centerLng } };
}
