import { apiRoutes, getDistanceM } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../../test/apiClient';
import {
  createSampleCity,
  createSampleCityPassenger,
  createSampleRoad,
  getSamplePosition,
} from '../../../test/sampleCity';
import { startTestServer } from '../../../test/testServer';
import type { TestUser } from '../../../test/userFactories';

const AVENUE = 'Avenida Presidente Getúlio Vargas';

function requestSearch(passenger: TestUser, text: string) {
  return callApi(passenger, apiRoutes.searchAddresses, { query: { text } });
}

async function searchSampleCity(text: string, files = createSampleCity()) {
  const passenger = await createSampleCityPassenger(await startTestServer(), files);
  return (await requestSearch(passenger, text)).body;
}

describe('searching for a name', () => {
  it.each([
    ['no accents', 'GETULIO VARGAS', AVENUE],
    ['abbreviations', 'av. pres. vargas', AVENUE],
    ['an unfinished word', 'hosp', 'Hospital Municipal'],
    ['a missing letter', 'hosptal municipal', 'Hospital Municipal'],
    ['swapped letters', 'vragas', AVENUE],
    ['a phonetic spelling', 'konseissao', 'Rua Nossa Senhora da Conceição'],
    ['a reference alone', 'perto da rodoviaria', 'Terminal Governador Lima'],
    ['a full name among unknown words', 'orla e quiosques da beira rio', 'Avenida Beira Rio'],
    ['the wrong street type', 'rua getulio vargas', AVENUE],
    ['joined words', 'beirario', 'Avenida Beira Rio'],
    ['a leading connective', 'das flores', 'Rua das Flores'],
    ['an abbreviated saint', 'n. sra. da conceicao', 'Rua Nossa Senhora da Conceição'],
    ['a former name', 'estrada boiadeira', AVENUE],
    ['a category', 'rodoviaria', 'Terminal Governador Lima'],
    ['a date after the name', 'av beira rio, 7 de setembro', 'Avenida Beira Rio'],
    ['a kilometre mark', 'av beira rio km 5', 'Avenida Beira Rio'],
    ['a number as the name', 'rua 120', 'Rua 120'],
    ['a spelled number', 'rua quinze', 'Rua 15'],
    ['the city and state', 'hospital, Amostra - BA', 'Hospital Municipal'],
  ])('understands %s', async (_kind, text, expectedLabel) => {
    const results = await searchSampleCity(text);

    expect(results[0]?.label).toBe(expectedLabel);
  });

  it('finds an establishment of the CNEFE, with its address', async () => {
    const results = await searchSampleCity('padaria');

    expect(results).toMatchObject([
      { kind: 'pointOfInterest', label: 'Padaria São João', detail: 'Rua 15-A, 300 · Centro' },
    ]);
  });

  it('lists equal street names once for each neighbourhood', async () => {
    const results = await searchSampleCity('rua das flores');

    expect(results.map(({ detail }) => detail).sort()).toEqual(['Jardim América', 'São José']);
  });

  it('describes a street of an unknown neighbourhood by a point of interest nearby', async () => {
    const results = await searchSampleCity('rua projetada');

    expect(results.map(({ detail }) => detail)).toContain('Perto de Escola do Campo');
  });

  it.each([
    ['a street of another city', 'Avenida Oeste'],
    ['a vacant shop', 'loja vaga'],
    ['a room inside a building', 'sala de professores'],
    ['punctuation alone', `%_'"\\`],
  ])('finds nothing for %s', async (_kind, text) => {
    expect(await searchSampleCity(text)).toEqual([]);
  });
});

describe('searching for a house number', () => {
  it.each([
    ['Rua 15-A, 120', 'Rua 15-A, 120'],
    ['rua 15a 120', 'Rua 15-A, 120'],
    ['rua 15 120', 'Rua 15, 120'],
    ['rua 120, 15', 'Rua 120, 15'],
    ['7 de setembro 120', 'Rua Sete de Setembro, 120'],
    ['275 getulio vargas', `${AVENUE}, 275`],
    ['vargas nº 275', `${AVENUE}, 275`],
    ['rua das flores casa 20', 'Rua das Flores, 20'],
    ['rua das flores 400 casa 20', 'Rua das Flores, 400'],
    ['rua das flores 400, em frente ao hospital municipal', 'Rua das Flores, 400'],
    ['getulio vargas 275b', `${AVENUE}, 275B`],
    ['getulio vargas 1.200', `${AVENUE}, 1200`],
    ['Av. Getúlio Vargas, nº 275, apto 12 - Centro, 48900-000', `${AVENUE}, 275`],
  ])('reads "%s" as %s', async (text, expectedLabel) => {
    const results = await searchSampleCity(text);

    expect(results[0]?.label).toBe(expectedLabel);
  });

  it('returns the position of a known number', async () => {
    const [result] = await searchSampleCity('getulio vargas 275');

    expect(getDistanceM(result!, getSamplePosition(275, 7))).toBeLessThan(1);
  });

  it('uses the nearest known number on the same side, and says so', async () => {
    const [result] = await searchSampleCity('getulio vargas 202');

    expect(result?.detail).toBe('Centro · perto do nº 210');
    expect(getDistanceM(result!, getSamplePosition(210, 7))).toBeLessThan(1);
  });

  it('returns the street when none of its numbers is known', async () => {
    const [result] = await searchSampleCity('beira rio 50');

    expect(result).toMatchObject({ kind: 'street', label: 'Avenida Beira Rio, 50' });
  });

  it.each([
    ['the number', 'rua das flores 400', 'Jardim América'],
    ['the typed neighbourhood', 'rua das flores 20 sao jose', 'São José'],
    ['an abbreviated neighbourhood', 'rua das flores 20 jd america', 'Jardim América'],
  ])('chooses between equal street names by %s', async (_kind, text, expectedDetail) => {
    const results = await searchSampleCity(text);

    expect(results[0]?.detail).toBe(expectedDetail);
  });
});

it.each([
  ['rua b15', 'Rua B15'],
  ['rua b, 15', 'Rua B, 15'],
  ['rua b15, 15', 'Rua B15, 15'],
])('tells a numbered name from a house number in "%s"', async (text, expectedLabel) => {
  const files = createSampleCity();
  files.map.ways.push(createSampleRoad('Rua B', 2400), createSampleRoad('Rua B15', 2700));

  const results = await searchSampleCity(text, files);

  expect(results[0]?.label).toBe(expectedLabel);
});

describe('a street that the map and the CNEFE name differently', () => {
  function searchWithRoad(roadName: string, text: string) {
    const files = createSampleCity();
    files.map.ways.push(createSampleRoad(roadName, 3000));
    return searchSampleCity(text, files);
  }

  it("has the CNEFE's house numbers under the map's name", async () => {
    const [result] = await searchWithRoad('Alameda Vale das Flores', 'vale das flores 400');

    expect(result).toMatchObject({ kind: 'houseNumber', label: 'Rua das Flores, 400' });
  });

  it.each(['Rua Tiradentes', 'Rua das Flores 2'])('stays apart from %s', async (roadName) => {
    const results = await searchWithRoad(roadName, roadName);

    expect(results).toContainEqual(
      expect.objectContaining({ label: roadName, detail: 'Jardim América' }),
    );
  });
});

it('searches the new addresses after a re-import, with no restart', async () => {
  const server = await startTestServer();
  const passenger = await createSampleCityPassenger(server);
  await requestSearch(passenger, 'tiradentes');
  const files = createSampleCity();
  files.map.ways.push(createSampleRoad('Rua Tiradentes', 2500));
  await createSampleCityPassenger(server, files);

  const response = await requestSearch(passenger, 'tiradentes');

  expect(response.body).toMatchObject([{ label: 'Rua Tiradentes' }]);
});

it.each([' ', 'a'.repeat(101), 'rua\0'])('refuses the search text %j', async (text) => {
  const passenger = await createSampleCityPassenger(await startTestServer());

  const response = await requestSearch(passenger, text);

  expect(response.body.error.fields).toHaveProperty('text');
});
