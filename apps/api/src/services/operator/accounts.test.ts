import { apiRoutes, ERASURE_DELAY_DAYS } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import {
  buildApplication,
  queryRows,
  registerAccount,
  submitApplication,
  VALID_CPF,
} from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, createOperator, createPassenger } from '../../../test/userFactories';
import { DAY_MS } from '../durations';

const DRIVER_NAME = 'João da Conceição';

async function searchNames(text: string): Promise<string[]> {
  const server = await startTestServer();
  await createDriver(server, { name: DRIVER_NAME });
  await queryRows(server, "UPDATE users SET phone = '+5562987654321'");
  await queryRows(server, "UPDATE vehicles SET plate = 'QRS4T56'");
  await createPassenger(server);
  const { body } = await callApi(await createOperator(server), apiRoutes.searchAccounts, {
    query: { text },
  });
  return body.map(({ user }) => user.name);
}

describe('searching accounts', () => {
  it.each([
    'joao',
    'CONCEIÇÃO joã',
    '(62) 98765-4321',
    '062987654321',
    '98765-4321',
    'qrs-4t56',
    'QRS4',
  ])('finds the driver by "%s"', async (text) => {
    expect(await searchNames(text)).toEqual([DRIVER_NAME]);
  });

  it.each(['joao silva', '%', '_', '\\', "' OR 1=1 --"])('finds nobody by "%s"', async (text) => {
    expect(await searchNames(text)).toEqual([]);
  });

  it('puts the exact name first among hundreds that contain it', async () => {
    const server = await startTestServer();
    await queryRows(
      server,
      `INSERT INTO users (phone, name, role, city_id, created_at)
       SELECT '+5562900000' || number, 'Ana Maria', 'passenger', cities.id, now()
       FROM cities, generate_series(100, 499) AS number`,
    );
    const passenger = await createPassenger(server, { name: 'Maria' });

    const { body } = await callApi(await createOperator(server), apiRoutes.searchAccounts, {
      query: { text: 'maria' },
    });

    expect(body[0]?.user.id).toBe(passenger.id);
  });
});

describe('linked accounts', () => {
  /** The driver's recent ride delays the erasure. */
  async function createDeletedDriver(server: TestServer) {
    const { driver } = await createRide(server, 'closed');
    await queryRows(server, 'UPDATE driver_profiles SET cpf = $1', [VALID_CPF]);
    await callApi(driver, apiRoutes.deleteAccount);
    return driver;
  }

  async function listLinkedIds(server: TestServer, userId: string): Promise<string[]> {
    const operator = await createOperator(server);
    const { body } = await callApi(operator, apiRoutes.listLinkedAccounts, { params: { userId } });
    return body.map(({ user }) => user.id);
  }

  it("lists the account that took a deleted account's phone", async () => {
    const server = await startTestServer();
    const deletedDriver = await createDeletedDriver(server);

    const passenger = await registerAccount(server, 'passenger', deletedDriver.phone);

    expect(await listLinkedIds(server, deletedDriver.id)).toEqual([passenger.id]);
  });

  it("lists the deleted account that had an applicant's CPF", async () => {
    const server = await startTestServer();
    const deletedDriver = await createDeletedDriver(server);
    const applicant = await registerAccount(server, 'driver');

    await submitApplication(applicant, await buildApplication(applicant));

    expect(await listLinkedIds(server, applicant.id)).toEqual([deletedDriver.id]);
  });

  it('omits an erased account', async () => {
    const server = await startTestServer();
    const deletedDriver = await createDeletedDriver(server);
    const passenger = await registerAccount(server, 'passenger', deletedDriver.phone);

    await server.advanceTime(ERASURE_DELAY_DAYS * DAY_MS);

    expect(await listLinkedIds(server, passenger.id)).toEqual([]);
  });
});
