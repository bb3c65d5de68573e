import { getDistanceM, isInsideCity, type Position } from '@pertinho/shared';
import { parse } from 'csv-parse/sync';
import type { AddressPoint } from '../../database/repositories/addresses';
import type { CityDefinition } from '../../database/repositories/cities';

const REQUIRED_COLUMNS = [
  'DSC_LOCALIDADE',
  'NOM_TIPO_SEGLOGR',
  'NOM_TITULO_SEGLOGR',
  'NOM_SEGLOGR',
  'NUM_ENDERECO',
  'LATITUDE',
  'LONGITUDE',
] as const;
type Column = (typeof REQUIRED_COLUMNS)[number] | 'DSC_MODIFICADOR' | 'DSC_ESTABELECIMENTO';
type GetField = (column: Column) => string;

// Altamira, the largest municipality, has addresses about 750 km from its seat.
const MAX_DISTANCE_FROM_CENTER_M = 800_000;
// IBGE publishes six decimals. Four are 11 m, the width of a house.
const ROUNDED_COORDINATE = /^-?\d+(\.\d{1,4})?$/;
// What a spreadsheet makes of "7 DE SETEMBRO": 07/set, 7-Sep, 07/09/2024 or 2024-09-07.
const SPREADSHEET_DATE =
  /^(\d{1,2}[/-](JAN|FE[VB]|MA[RIY]|A[BP]R|JU[NL]|AGO|AUG|SE[TP]|O[UC]T|NOV|DE[ZC])\b|\d+[/-]\d+[/-]\d+$)/;
const SPREADSHEET_ROW_LIMITS = [65_536, 1_048_576];
const RESAVE_ADVICE = 'use the file as IBGE publishes it, without saving it from a spreadsheet';

/** One row of IBGE's address register. Its text is in upper case and has no accents. */
export interface CnefeAddress extends AddressPoint {
  street: string;
  neighbourhood: string;
  establishment: string;
}

function parseCoordinate(getField: GetField, column: 'LATITUDE' | 'LONGITUDE'): number {
  const value = getField(column);
  if (!/^[-+]?\d{1,2}([.,]\d+)?(E[-+]\d\d)?$/.test(value)) {
    throw new Error(`${column} must be decimal degrees, received "${value}"; ${RESAVE_ADVICE}`);
  }
  return Number(value.replace(',', '.'));
}

function parseHouseNumber(getField: GetField): number | null {
  const value = getField('NUM_ENDERECO');
  const digits = value.replace(/[.,]00?$/, '');
  if (!/^\d{0,9}$/.test(digits)) {
    throw new Error(`NUM_ENDERECO must be digits only, received "${value}"; ${RESAVE_ADVICE}`);
  }
  // 0 stands for "no number", and with the modifier KM the number is a kilometre of a highway.
  return getField('DSC_MODIFICADOR') === 'KM' ? null : Number(digits) || null;
}

function parseName(getField: GetField, column: Column): string {
  const value = getField(column);
  if (SPREADSHEET_DATE.test(value)) {
    throw new Error(`${column} was converted to the date "${value}"; ${RESAVE_ADVICE}`);
  }
  return value;
}

function parseRow(header: string[], fields: string[]): CnefeAddress {
  if (fields.length !== header.length) {
    throw new Error(
      `expected ${header.length} columns, received ${fields.length}; the file is truncated or edited`,
    );
  }
  const getField: GetField = (column) =>
    (fields[header.indexOf(column)] ?? '').replace(/\s+/g, ' ').trim().toUpperCase();
  const streetParts = [
    getField('NOM_TIPO_SEGLOGR'),
    getField('NOM_TITULO_SEGLOGR'),
    parseName(getField, 'NOM_SEGLOGR'),
  ];
  return {
    street: streetParts.filter(Boolean).join(' '),
    neighbourhood: parseName(getField, 'DSC_LOCALIDADE'),
    establishment: getField('DSC_ESTABELECIMENTO'),
    houseNumber: parseHouseNumber(getField),
    lat: parseCoordinate(getField, 'LATITUDE'),
    lng: parseCoordinate(getField, 'LONGITUDE'),
  };
}

/** Finds the header, which may be below a title or a `sep=` line, and the delimiter that it uses. */
function findHeader(text: string) {
  const match = /^.*NOM_SEGLOGR.*$/im.exec(text);
  if (!match) throw new Error('no header with the column NOM_SEGLOGR; expected a CNEFE 2022 CSV');
  const delimiter = /[;,\t|]/.exec(match[0])?.[0];
  const [names = []] = parse(match[0], { delimiter, trim: true });
  const header = names.map((name) => name.trim().toUpperCase());
  for (const column of REQUIRED_COLUMNS) {
    const count = header.filter((name) => name === column).length;
    if (count !== 1) throw new Error(`expected 1 column named ${column}, found ${count}`);
  }
  return { header, delimiter, lineNumber: text.slice(0, match.index).split(/\r\n?|\n/).length };
}

function parseRows(text: string): CnefeAddress[] {
  const { header, delimiter, lineNumber } = findHeader(text);
  const addresses: CnefeAddress[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: lineNumber + 1,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: (fields, { lines }) => {
      try {
        addresses.push(parseRow(header, fields));
        return null;
      } catch (error) {
        throw new Error(`line ${lines}: ${(error as Error).message}`, { cause: error });
      }
    },
  });
  return addresses;
}

function assertFileComplete(text: string, addresses: CnefeAddress[]): void {
  if (addresses.length === 0) throw new Error('the file has a header but no rows');
  if (SPREADSHEET_ROW_LIMITS.includes(addresses.length + 1)) {
    throw new Error(
      `the file ends at a spreadsheet's limit of ${addresses.length + 1} rows; ${RESAVE_ADVICE}`,
    );
  }
  // A cut inside the last field leaves the column count intact.
  if (/-\d{1,2}([.,]\d{0,4})?$/.test(text.slice(-10))) {
    throw new Error('the last line ends inside a coordinate; the file is truncated');
  }
}

function isRounded({ lat, lng }: Position): boolean {
  return ROUNDED_COORDINATE.test(String(lat)) || ROUNDED_COORDINATE.test(String(lng));
}

function assertCoordinatesUsable(addresses: CnefeAddress[], city: CityDefinition): void {
  if (addresses.filter(isRounded).length > addresses.length / 2) {
    throw new Error(`the coordinates are rounded to 4 decimals or fewer; ${RESAVE_ADVICE}`);
  }
  if (!addresses.some((address) => isInsideCity(city, address))) {
    throw new Error(
      `none of the ${addresses.length} rows is within ${city.radiusKm} km of the centre of ` +
        `${city.name}; the file is of another municipality`,
    );
  }
  const outlier = addresses.find(
    (address) => getDistanceM(city.center, address) > MAX_DISTANCE_FROM_CENTER_M,
  );
  if (outlier) {
    throw new Error(`${outlier.street} at ${outlier.lat}, ${outlier.lng} is far from ${city.name}`);
  }
}

/** Parses the content of `addresses.csv`. It throws on any value that it could misread. */
export function parseCnefeFile(text: string, city: CityDefinition): CnefeAddress[] {
  const addresses = parseRows(text);
  assertFileComplete(text, addresses);
  assertCoordinatesUsable(addresses, city);
  return addresses;
}
