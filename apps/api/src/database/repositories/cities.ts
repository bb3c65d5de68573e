import type { City } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

const CITY_COLUMNS = `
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
