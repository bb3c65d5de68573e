import type { City } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

export type CityDefinition = Omit<City, 'id' | 'active'>;

export const CITY_COLUMNS = `
  id, name, state, json_build_object('lat', center_lat, 'lng', center_lng) AS center,
  radius_km AS "radiusKm", time_zone AS "timeZone", active`;

export async function getCity(database: Database, cityId: string): Promise<City> {
  return getOnlyRow(
    await database.query<City>(`SELECT ${CITY_COLUMNS} FROM cities WHERE id = $1`, [cityId]),
  );
}

export async function listActiveCities(database: Database): Promise<City[]> {
  const { rows } = await database.query<City>(
    `SELECT ${CITY_COLUMNS} FROM cities WHERE active ORDER BY unaccent(name), state`,
  );
  return rows;
}

/** Creates the city, or updates the one with the same name and state. Returns its id. */
export async function upsertCity(database: Database, city: CityDefinition): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO cities (name, state, center_lat, center_lng, radius_km, time_zone)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (name, state) DO UPDATE
       SET center_lat = $3, center_lng = $4, radius_km = $5, time_zone = $6
     RETURNING id`,
    [city.name, city.state, city.center.lat, city.center.lng, city.radiusKm, city.timeZone],
  );
  return getOnlyRow(result).id;
}
