import {
  apiRoutes,
  type DriverApplication,
  type EmergencyCommand,
  type PartyRole,
  type PhotoKind,
} from '@pertinho/shared';
import sharp from 'sharp';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { callApi } from './apiClient';
import { getTestPosition } from './testCity';
import type { TestServer } from './testServer';
import { createOperator, type TestUser } from './userFactories';

type Client = Pick<TestUser, 'url' | 'accessToken'>;

export const NEW_PHONE = '+5562999990000';
export const VALID_CPF = '52998224725';

/** Advances the server's clock and `Date.now`, which is the only clock that rate limits read. */
export async function advanceRateLimitTime(server: TestServer, durationMs: number): Promise<void> {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
  await server.advanceTime(durationMs);
}

export function requestCode(server: TestServer, phone = NEW_PHONE) {
  return callApi(server, apiRoutes.requestCode, { body: { phone } });
}

export function verifyCode(
  server: TestServer,
  phone = NEW_PHONE,
  code = server.smsGateway.getLastCode(phone),
) {
  return callApi(server, apiRoutes.verifyCode, { body: { phone, code } });
}

export async function signIn(server: TestServer, phone = NEW_PHONE) {
  await requestCode(server, phone);
  const { body } = await verifyCode(server, phone);
  return { ...body, url: server.url };
}

/** Signs a new number in and registers it through the API. */
export async function registerAccount(server: TestServer, role: PartyRole, phone = NEW_PHONE) {
  const client = await signIn(server, phone);
  const registration = { role, name: 'Joana Reis', cityId: server.cityId };
  const { body: user } = await callApi(client, apiRoutes.registerUser, { body: registration });
  return { ...client, id: user.id, name: user.name, phone };
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function startPhotoUpload(client: Client, kind: PhotoKind = 'face') {
  return supertest(client.url)
    .post(apiRoutes.uploadPhoto.path)
    .auth(client.accessToken, { type: 'bearer' })
    .query({ kind });
}

export async function uploadPhoto(client: Client, kind: PhotoKind = 'face', image?: Buffer) {
  const file = image ?? (await createImage().jpeg().toBuffer());
  return startPhotoUpload(client, kind).attach('photo', file, 'photo.jpg');
}

/** Uploads three photos and returns a valid application that names them. */
export async function buildApplication(driver: Client): Promise<DriverApplication> {
  return {
    cpf: VALID_CPF,
    licenceNumber: '02650306461',
    vehicle: {
      category: 'car',
      make: 'Fiat',
      model: 'Argo',
      colour: 'Branco',
      plate: 'QRS4T56',
      year: 2021,
    },
    facePhotoId: (await uploadPhoto(driver, 'face')).body.id,
    licencePhotoId: (await uploadPhoto(driver, 'licence')).body.id,
    vehiclePhotoId: (await uploadPhoto(driver, 'vehicle')).body.id,
  };
}

export function submitApplication(driver: Client, application: DriverApplication) {
  return callApi(driver, apiRoutes.submitDriverApplication, { body: application });
}

export function setAvailability(driver: Client, online: boolean) {
  return callApi(driver, apiRoutes.setAvailability, { body: { online } });
}

export function addContact(user: Client, phone = '+5561988880001', name = 'Tia Neuza') {
  return callApi(user, apiRoutes.addTrustedContact, { body: { name, phone } });
}

export function buildEmergencyCommand(server: TestServer, rideId: string): EmergencyCommand {
  const occurredAtMs = server.context.clock.getNowMs();
  return { clientId: crypto.randomUUID(), rideId, occurredAtMs, position: getTestPosition(400, 0) };
}

export function raiseEmergency(
  server: TestServer,
  user: Client,
  rideId: string,
  overrides: Partial<EmergencyCommand> = {},
) {
  const body = { ...buildEmergencyCommand(server, rideId), ...overrides };
  return callApi(user, apiRoutes.raiseEmergency, { body });
}

export function suspendAccount(operator: Client, userId: string, reason = 'Denúncia em análise') {
  return callApi(operator, apiRoutes.suspendAccount, { params: { userId }, body: { reason } });
}

export function reinstateAccount(operator: Client, userId: string, reason = 'Denúncia retirada') {
  return callApi(operator, apiRoutes.reinstateAccount, { params: { userId }, body: { reason } });
}

/** Reads the account as a new operator. */
export async function getAccount(server: TestServer, userId: string) {
  const operator = await createOperator(server);
  return callApi(operator, apiRoutes.getAccount, { params: { userId } });
}

export async function queryRows(server: TestServer, sql: string, values: unknown[] = []) {
  const { rows } = await server.context.pool.query(sql, values);
  return rows;
}

/** Returns each table, the job queue's included, in which a row contains one of `texts`. */
export async function findTablesContaining(server: TestServer, texts: string[]): Promise<string[]> {
  const tables = await queryRows(
    server,
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS item WHERE item::text ILIKE ANY ($1)`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const rows = await queryRows(server, searches.join(' UNION '), [patterns]);
  return rows.map((row) => row.name).sort();
}
