import { getDistanceM, isInsideCity, type Address, type Position } from '@pertinho/shared';
import type { DevServer } from '../devServer';

const MIN_POINT_OF_INTEREST_COUNT = 12;

export function sortByDistance(addresses: Address[], origin: Position): Address[] {
  return addresses.toSorted(
    (left, right) => getDistanceM(origin, left) - getDistanceM(origin, right),
  );
}

/** Returns the city's points of interest, or its streets if it has few, from the centre outwards. */
export async function listLandmarks({ context, city }: DevServer): Promise<Address[]> {
  async function listEntries(kind: string) {
    const { rows } = await context.pool.query<Address>(
      `SELECT label, detail, lat, lng FROM address_entries
       JOIN address_imports ON address_imports.id = import_id WHERE city_id = $1 AND kind = $2`,
      [city.id, kind],
    );
    return sortByDistance(
      rows.filter((address) => isInsideCity(city, address)),
      city.center,
    );
  }

  const pointsOfInterest = await listEntries('pointOfInterest');
  return pointsOfInterest.length >= MIN_POINT_OF_INTEREST_COUNT
    ? pointsOfInterest
    : listEntries('street');
}
