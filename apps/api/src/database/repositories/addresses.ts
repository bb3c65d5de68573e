import type { Address, Position } from '@pertinho/shared';
import { chunk } from 'es-toolkit';
import { getOnlyRow, type Database } from '../pool';

const INSERT_BATCH_SIZE = 20_000;
const NEAREST_POINT_COUNT = 40;

export interface AddressEntry extends Address {
  kind: 'street' | 'neighbourhood' | 'pointOfInterest';
  /** Other names that find the entry, such as a former name. */
  aliases: string[];
  /** Words for the category of a point of interest, such as "rodoviária". */
  keywords: string;
  /** From 0 to 1. It orders entries that match a query equally well. */
  importance: number;
}

export interface AddressPoint extends Position {
  houseNumber: number | null;
}

export interface NewAddressEntry extends AddressEntry {
  points: AddressPoint[];
}

export type NamedAddressPoint = AddressPoint & Pick<AddressEntry, 'kind' | 'label' | 'detail'>;

export async function replaceCityAddresses(
  transaction: Database,
  cityId: string,
  entries: NewAddressEntry[],
): Promise<void> {
  await transaction.query('DELETE FROM address_imports WHERE city_id = $1', [cityId]);
  const { id: importId } = getOnlyRow(
    await transaction.query<{ id: number }>(
      'INSERT INTO address_imports (city_id) VALUES ($1) RETURNING id',
      [cityId],
    ),
  );
  await transaction.query(
    `INSERT INTO address_entries
       (import_id, entry_index, kind, label, detail, aliases, keywords, importance, lat, lng)
     SELECT $1, * FROM json_to_recordset($2) AS entry(index integer, kind text, label text,
       detail text, aliases text[], keywords text, importance real, lat float8, lng float8)`,
    [importId, JSON.stringify(entries.map(({ points, ...entry }, index) => ({ ...entry, index })))],
  );

  const points = entries.flatMap((entry, index) =>
    entry.points.map((point) => ({ ...point, index })),
  );
  for (const batch of chunk(points, INSERT_BATCH_SIZE)) {
    await transaction.query(
      `INSERT INTO address_points (import_id, entry_index, house_number, position)
       SELECT $1, index, "houseNumber", point(lng, lat) FROM json_to_recordset($2)
         AS address_point(index integer, "houseNumber" integer, lat float8, lng float8)`,
      [importId, JSON.stringify(batch)],
    );
  }
  await transaction.query('ANALYZE address_entries, address_points');
}

export async function findAddressImportId(
  database: Database,
  cityId: string,
): Promise<number | undefined> {
  const { rows } = await database.query<{ id: number }>(
    'SELECT id FROM address_imports WHERE city_id = $1',
    [cityId],
  );
  return rows[0]?.id;
}

/** Returns the entries of an import. An entry's index in the result is its `entry_index`. */
export async function listAddressEntries(
  database: Database,
  importId: number,
): Promise<AddressEntry[]> {
  const { rows } = await database.query<AddressEntry>(
    `SELECT kind, label, detail, aliases, keywords, importance, lat, lng
     FROM address_entries WHERE import_id = $1 ORDER BY entry_index`,
    [importId],
  );
  return rows;
}

/** Returns, for each street, the few known house numbers just below and above the requested one. */
export async function listAdjacentHouseNumbers(
  database: Database,
  importId: number,
  requests: { entryIndex: number; houseNumber: number }[],
) {
  const { rows } = await database.query<Position & { entryIndex: number; houseNumber: number }>({
    name: 'listAdjacentHouseNumbers',
    text: `
      SELECT entry_index AS "entryIndex", house_number AS "houseNumber",
        position[1] AS lat, position[0] AS lng
      FROM unnest($2::integer[], $3::integer[]) AS request(index, number), LATERAL (
        (SELECT * FROM address_points
         WHERE import_id = $1 AND entry_index = request.index AND house_number < request.number
         ORDER BY house_number DESC LIMIT 4)
        UNION ALL
        (SELECT * FROM address_points
         WHERE import_id = $1 AND entry_index = request.index AND house_number >= request.number
         ORDER BY house_number LIMIT 4)
      ) AS adjacent_points`,
    values: [
      importId,
      requests.map((request) => request.entryIndex),
      requests.map((request) => request.houseNumber),
    ],
  });
  return rows;
}

/** Returns the points nearest to `position` by distance in degrees, in whichever city. */
export async function listNearestAddressPoints(
  database: Database,
  position: Position,
): Promise<NamedAddressPoint[]> {
  const { rows } = await database.query<NamedAddressPoint>(
    `SELECT kind, label, detail, house_number AS "houseNumber",
       position[1] AS lat, position[0] AS lng
     FROM (SELECT * FROM address_points ORDER BY position <-> point($1, $2) LIMIT $3) AS points
     JOIN address_entries USING (import_id, entry_index)`,
    [position.lng, position.lat, NEAREST_POINT_COUNT],
  );
  return rows;
}
