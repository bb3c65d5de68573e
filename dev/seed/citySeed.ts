import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '@pertinho/api/src/database/migrate';
import { listFareRules, saveFareRule } from '@pertinho/api/src/database/repositories/fareRules';
import { importCity } from '@pertinho/api/src/services/cityImport/importCity';
import { categorySchema, type Category, type FareRates } from '@pertinho/shared';
import pg from 'pg';
import { generateDemoCity } from '../demoCity/generateDemoCity';

export const SAMPLE_FARE_RATES: Record<Category, FareRates> = {
  moto: { baseCents: 300, perKmCents: 120, perMinCents: 15, minimumCents: 600 },
  car: { baseCents: 450, perKmCents: 180, perMinCents: 30, minimumCents: 900 },
  car_plus: { baseCents: 600, perKmCents: 240, perMinCents: 40, minimumCents: 1300 },
};
const SEARCH_RADIUS_KM = 6;

async function seedFareRules(pool: pg.Pool, cityId: string): Promise<void> {
  // Rules that an operator edited outlive a restart.
  if ((await listFareRules(pool, cityId)).length > 0) return;
  for (const category of categorySchema.options) {
    const rates = SAMPLE_FARE_RATES[category];
    await saveFareRule(pool, {
      ...rates,
      cityId,
      category,
      searchRadiusKm: SEARCH_RADIUS_KM,
      active: true,
    });
  }
}

/**
 * Migrates the database and makes the city in `cityDirectory`, or else the demo city, its only
 * active one. Returns the city's id.
 */
export async function seedCity(
  databaseUrl: string,
  tilesDirectory: string,
  cityDirectory?: string,
): Promise<string> {
  await migrateDatabase(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const demoDirectory = await mkdtemp(join(tmpdir(), 'pertinho-demo-city-'));
  try {
    if (!cityDirectory) await generateDemoCity(demoDirectory);
    const { cityId } = await importCity({
      pool,
      tilesDirectory,
      cityDirectory: cityDirectory || demoDirectory,
    });
    await pool.query('UPDATE cities SET active = (id = $1)', [cityId]);
    await pool.query('UPDATE users SET city_id = $1 WHERE city_id <> $1', [cityId]);
    await seedFareRules(pool, cityId);
    return cityId;
  } finally {
    await pool.end();
    await rm(demoDirectory, { recursive: true });
  }
}
