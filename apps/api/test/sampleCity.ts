import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { movePosition, type Position } from '@pertinho/shared';
import { onTestFinished } from 'vitest';
import { replaceCityAddresses } from '../src/database/repositories/addresses';
import { upsertCity } from '../src/database/repositories/cities';
import { createAddressEntries } from '../src/services/cityImport/addressEntries';
import { readCityDirectory } from '../src/services/cityImport/cityDirectory';
import { writeCityDirectory, type CityFiles, type CnefeRow } from './cityDirectoryWriter';
import type { TestServer } from './testServer';
import { createPassenger, type TestUser } from './userFactories';

// Far from the test city, which is in the same database.
const CENTER = { lat: -10, lng: -40 };

export function getSamplePosition(eastM: number, northM: number): Position {
  return movePosition(movePosition(CENTER, eastM, 90), northM, 0);
}

export function createSampleRoad(name: string, northM: number, tags: Record<string, string> = {}) {
  const positions = [getSamplePosition(0, northM), getSamplePosition(600, northM)];
  return { positions, tags: { highway: 'residential', name, ...tags } };
}

function createNode(name: string, northM: number, tags: Record<string, string>) {
  return { position: getSamplePosition(550, northM), tags: { name, ...tags } };
}

/** A house number is its distance in metres east of the centre. */
function createRows(
  street: string,
  neighbourhood: string,
  northM: number,
  numbers: number[],
): CnefeRow[] {
  return numbers.map((houseNumber) => ({
    ...getSamplePosition(houseNumber, northM + 7),
    street,
    neighbourhood,
    houseNumber,
  }));
}

function createEstablishment(establishment: string, houseNumber: number): CnefeRow[] {
  return createRows('Rua 15 A', 'Centro', 300, [houseNumber]).map((row) => ({
    ...row,
    establishment,
  }));
}

/** Returns a small city with the awkward kinds of Brazilian address. */
export function createSampleCity(): Required<CityFiles> {
  const roads = [
    createSampleRoad('Avenida Presidente Getúlio Vargas', 0, { old_name: 'Estrada Boiadeira' }),
    createSampleRoad('Rua 15-A', 300),
    createSampleRoad('Rua 15', 600),
    createSampleRoad('Rua 120', 900),
    createSampleRoad('Rua Sete de Setembro', 1200),
    createSampleRoad('Avenida Beira Rio', 1500),
    createSampleRoad('Rua Nossa Senhora da Conceição', 1800),
    createSampleRoad('Rua Projetada', -2000),
    createSampleRoad('Rua Projetada', -4000),
  ];
  const nodes = [
    createNode('Hospital Municipal', 30, { amenity: 'hospital' }),
    createNode('Terminal Governador Lima', 630, { amenity: 'bus_station' }),
    createNode('Polícia Rodoviária', 930, { amenity: 'police' }),
    createNode('Sala de Professores', 1230, { indoor: 'room', office: 'yes' }),
    createNode('Escola do Campo', -2030, { amenity: 'school' }),
    createNode('Vila Esperança', -4030, { place: 'neighbourhood' }),
  ];
  const addresses = [
    ...createRows('Avenida Presidente Getulio Vargas', 'Centro', 0, [100, 201, 210, 275, 275]),
    ...createRows('Rua 15 A', 'Centro', 300, [120]),
    ...createRows('Rua 7 de Setembro', 'Sao Jose', 1200, [120]),
    ...createRows('Rua das Flores', 'Sao Jose', 2100, [10, 20]),
    ...createRows('Rua das Flores', 'Jardim America', 3000, [20, 400]),
    ...createEstablishment('Padaria Sao Joao', 300),
    ...createEstablishment('Loja Vaga', 400),
  ];
  const city = {
    name: 'Amostra',
    state: 'BA',
    centerLat: CENTER.lat,
    centerLng: CENTER.lng,
    radiusKm: 5,
    timeZone: 'America/Bahia',
  };
  return { city, map: { nodes, ways: roads }, addresses };
}

/** Writes `files` to a directory that is removed when the current test finishes. */
export async function writeTemporaryCity(files: CityFiles): Promise<string> {
  const cityDirectory = await mkdtemp(join(tmpdir(), 'pertinho-city-'));
  onTestFinished(() => rm(cityDirectory, { recursive: true }));
  await writeCityDirectory(cityDirectory, files);
  return cityDirectory;
}

/** Stores the city's addresses without building its tiles, and returns a passenger of that city. */
export async function createSampleCityPassenger(
  server: TestServer,
  files = createSampleCity(),
): Promise<TestUser> {
  const data = await readCityDirectory(await writeTemporaryCity(files));
  const cityId = await upsertCity(server.context.pool, data.city);
  await replaceCityAddresses(server.context.pool, cityId, createAddressEntries(data));
  return createPassenger({ ...server, cityId });
}
