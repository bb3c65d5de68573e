import { expect, it } from 'vitest';
import { parseCnefeFile } from './cnefeFile';

const CITY = {
  name: 'Amostra',
  state: 'BA',
  center: { lat: -10, lng: -40 },
  radiusKm: 5,
  timeZone: 'America/Bahia',
};
const HEADER =
  'DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;NUM_ENDERECO;DSC_MODIFICADOR;LATITUDE;LONGITUDE';
const ROW = 'CENTRO;RUA;DOUTOR;LIMA;1200;;-10.001234;-40.005678';
const FILE = `${HEADER}\n${ROW}\n`;

function reverseColumns(line: string): string {
  return line.split(';').reverse().join(';');
}

it.each([
  ['as published', FILE],
  ['with Windows line ends', FILE.replaceAll('\n', '\r\n')],
  ['with no final line end', FILE.trimEnd()],
  ['with commas', FILE.replaceAll(';', ',')],
  ['with tabs', FILE.replaceAll(';', '\t')],
  ['with decimal commas', FILE.replaceAll('.', ',')],
  ['with quoted fields', FILE.replace(/[^;\n]+/g, '"$&"')],
  ['with a title and empty rows', `Endereços;;\n\n${FILE};;;;;;;\n`],
  ['with reordered columns', FILE.replace(/.+/g, reverseColumns)],
  ['with an exponent', FILE.replace('-10.001234', '-1.0001234E+01')],
  ['in lower case', FILE.toLowerCase()],
])('reads a file %s', (_form, text) => {
  expect(parseCnefeFile(text, CITY)).toEqual([
    {
      street: 'RUA DOUTOR LIMA',
      neighbourhood: 'CENTRO',
      establishment: '',
      houseNumber: 1200,
      lat: -10.001234,
      lng: -40.005678,
    },
  ]);
});

it.each(['0;SN', '12;KM'])('reads "%s" as no house number', (numberAndModifier) => {
  const [address] = parseCnefeFile(FILE.replace('1200;', numberAndModifier), CITY);

  expect(address?.houseNumber).toBeNull();
});

it.each([
  ['another kind of CSV', 'id,name\n1,a\n', 'expected a CNEFE 2022 CSV'],
  ['a missing column', FILE.replace('LATITUDE', 'LAT'), 'column named LATITUDE, found 0'],
  ['a header alone', `${HEADER}\n`, 'no rows'],
  ['a cut between fields', `${FILE}CENTRO;RUA`, 'line 3: expected 8 columns, received 2'],
  ['a cut inside the last coordinate', FILE + ROW.slice(0, -4), 'ends inside a coordinate'],
  [
    'a coordinate with thousands separators',
    FILE.replace('-10.001234', '-10.001.234'),
    'line 2: LATITUDE',
  ],
  ['a coordinate without its point', FILE.replace('-10.001234', '-10001234'), 'line 2: LATITUDE'],
  ['rounded coordinates', FILE.replace('-10.001234', '-10.001'), 'rounded'],
  ['an ambiguous house number', FILE.replace('1200', '1.200'), 'line 2: NUM_ENDERECO'],
  ['a street turned into a date', FILE.replace('LIMA', '07/set'), 'converted to the date'],
  ['another municipality', FILE.replace('-10.001234', '-11.001234'), 'another municipality'],
  ['a row with a lost sign', FILE + ROW.replace('-10.', '10.'), 'far from Amostra'],
])('refuses %s', (_fault, text, expectedMessage) => {
  expect(() => parseCnefeFile(text, CITY)).toThrow(expectedMessage);
});

it("refuses a file that ends at a spreadsheet's row limit", () => {
  const text = `${HEADER}\n${`${ROW}\n`.repeat(65_535)}`;

  expect(() => parseCnefeFile(text, CITY)).toThrow('limit of 65536 rows');
});
