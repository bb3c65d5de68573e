import type { Address, Position } from '@pertinho/shared';
import CheapRuler from 'cheap-ruler';
import type { Pool } from 'pg';

export const TEST_CITY = {
  name: 'Quadrilândia',
  state: 'GO',
  centerLat: -17.8,
  centerLng: -50.9,
  radiusKm: 5,
  timeZone: 'America/Sao_Paulo',
};

const ruler = new CheapRuler(TEST_CITY.centerLat, 'meters');

/**
 * Returns the position `eastM` east and `northM` north of the centre. Two-way streets run along
 * every multiple of 200 m, up to 3000 m from the centre on both axes.
 */
export function getTestPosition(eastM: number, northM: number): Position {
  const [lng, lat] = ruler.offset([TEST_CITY.centerLng, TEST_CITY.centerLat], eastM, northM);
  return { lat, lng };
}

export function getTestAddress(eastM: number, northM: number): Address {
  return { ...getTestPosition(eastM, northM), label: `Rua ${northM}, ${eastM}`, detail: 'Centro' };
}

/** Imports the test city and returns its id. */
export async function importTestCity(pool: Pool, _tilesDirectory: string): Promise<string> {
  const { rows } = await pool.query(
    `INSERT INTO cities (name, state, center_lat, center_lng, radius_km, time_zone)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    Object.values(TEST_CITY),
  );
  return rows[0].id;
}
