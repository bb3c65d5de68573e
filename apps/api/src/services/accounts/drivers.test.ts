import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import {
  VALID_CPF,
  buildApplication,
  queryRows,
  registerAccount,
  setAvailability,
  submitApplication,
  suspendAccount,
} from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { createOfferedRide } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, createOperator, type TestUser } from '../../../test/userFactories';
import { setUnresponsiveDriverOffline } from '../../database/repositories/availableDrivers';

const OTHER_PHONE = '+5562999990001';

async function createApplicant(server: TestServer, phone?: string) {
  const driver = await registerAccount(server, 'driver', phone);
  return { driver, application: await buildApplication(driver) };
}

async function createPendingDriver(server: TestServer, phone?: string) {
  const applicant = await createApplicant(server, phone);
  await submitApplication(applicant.driver, applicant.application);
  return applicant;
}

describe('the driver application', () => {
  it('is stored as pending, with the CPF and plate normalised', async () => {
    const { driver, application } = await createApplicant(await startTestServer());
    const vehicle = { ...application.vehicle, plate: 'abc-1234' };

    const response = await submitApplication(driver, {
      ...application,
      cpf: '529.982.247-25',
      vehicle,
    });

    expect(response.body).toMatchObject({
      approval: 'pending',
      version: 1,
      cpf: VALID_CPF,
      vehicle: { plate: 'ABC1234' },
      facePhoto: { id: application.facePhotoId },
    });
  });

  it("updates the operators' queue live", async () => {
    const server = await startTestServer();
    const { driver, application } = await createApplicant(server);
    const operatorSocket = await connectSocket(await createOperator(server));

    await submitApplication(driver, application);

    expect(await operatorSocket.waitForEvent('operator:changed')).toEqual({ list: 'drivers' });
  });

  it('keeps its version when it is sent twice', async () => {
    const { driver, application } = await createPendingDriver(await startTestServer());

    const response = await submitApplication(driver, application);

    expect(response.body.version).toBe(1);
  });

  it('returns to pending when it is sent unchanged after a rejection', async () => {
    const server = await startTestServer();
    const { driver, application } = await createPendingDriver(server);
    await callApi(await createOperator(server), apiRoutes.rejectDriver, {
      params: { userId: driver.id },
      body: { version: 1, reason: 'Sem vagas no momento' },
    });

    const response = await submitApplication(driver, application);

    expect(response.body).toMatchObject({ approval: 'pending', version: 2 });
  });

  it.each(['approved', 'rejected'] as const)(
    'returns from %s to pending when it changes',
    async (approval) => {
      const driver = await createDriver(await startTestServer(), { approval, online: false });

      const response = await submitApplication(driver, await buildApplication(driver));

      expect(response.body).toMatchObject({ approval: 'pending', version: 2, rejectReason: null });
    },
  );

  it('cannot change while the driver is online', async () => {
    const driver = await createDriver(await startTestServer());

    const response = await submitApplication(driver, await buildApplication(driver));

    expect(response.body.error.code).toBe('PROFILE_LOCKED');
  });

  it("refuses another user's document", async () => {
    const server = await startTestServer();
    const { licencePhotoId } = (await createApplicant(server, OTHER_PHONE)).application;
    const { driver, application } = await createApplicant(server);

    const response = await submitApplication(driver, { ...application, licencePhotoId });

    expect(response.body.error.fields).toEqual({ licencePhotoId: 'Upload this photo again.' });
  });

  it.each([
    { cpf: VALID_CPF, plate: 'XYZ9876', errorCode: 'CPF_IN_USE' },
    { cpf: '11144477735', plate: 'QRS4T56', errorCode: 'PLATE_IN_USE' },
  ])('is refused with $errorCode', async ({ cpf, plate, errorCode }) => {
    const server = await startTestServer();
    await createPendingDriver(server, OTHER_PHONE);
    const { driver, application } = await createApplicant(server);
    const vehicle = { ...application.vehicle, plate };

    const response = await submitApplication(driver, { ...application, cpf, vehicle });

    expect(response.body.error.code).toBe(errorCode);
  });

  it('can reuse the CPF and plate of a deleted account at once', async () => {
    const server = await startTestServer();
    const previous = await createPendingDriver(server, OTHER_PHONE);
    await callApi(previous.driver, apiRoutes.deleteAccount);
    const { driver, application } = await createApplicant(server);

    const response = await submitApplication(driver, application);

    expect(response.status).toBe(200);
  });

  it('cannot reuse the CPF of a suspended account that was deleted', async () => {
    const server = await startTestServer();
    const previous = await createPendingDriver(server, OTHER_PHONE);
    await suspendAccount(await createOperator(server), previous.driver.id);
    await callApi(previous.driver, apiRoutes.deleteAccount);
    const { driver, application } = await createApplicant(server);

    const response = await submitApplication(driver, application);

    expect(response.body.error.code).toBe('CPF_IN_USE');
  });
});

describe('availability', () => {
  it.each([true, false])('sets an approved driver to online: %s', async (online) => {
    const driver = await createDriver(await startTestServer(), { online: !online });

    const response = await setAvailability(driver, online);

    expect(response.body.online).toBe(online);
  });

  it.each(['pending', 'rejected'] as const)('keeps a %s driver offline', async (approval) => {
    const driver = await createDriver(await startTestServer(), { approval });

    const response = await setAvailability(driver, true);

    expect(response.body.error).toEqual({
      code: 'DRIVER_NOT_APPROVED',
      message: 'Awaiting approval',
    });
  });

  it('keeps a driver with no application offline', async () => {
    const driver = await registerAccount(await startTestServer(), 'driver');

    const response = await setAvailability(driver, true);

    expect(response.body.error.code).toBe('DRIVER_NOT_APPROVED');
  });

  it('refuses to go online with a ride that is not closed', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false });
    await createRide(server, 'completed', { driver });

    const response = await setAvailability(driver, true);

    expect(response.body.error.code).toBe('RIDE_ACTIVE');
  });

  it('lets a restarted app repeat online during its ride', async () => {
    const { driver } = await createRide(await startTestServer(), 'in_progress');

    const response = await setAvailability(driver, true);

    expect(response.body.online).toBe(true);
  });

  it('clears the notice of expired offers on going online', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    await setUnresponsiveDriverOffline(server.context.pool, driver.id);

    const response = await setAvailability(driver, true);

    expect(response.body.offlineReason).toBeNull();
  });
});

describe("a driver's pending offer", () => {
  it.each<[string, (driver: TestUser, operator: TestUser) => Promise<unknown>]>([
    ['going offline', (driver) => setAvailability(driver, false)],
    ['signing out', (driver) => callApi(driver, apiRoutes.signOut)],
    ['deletion', (driver) => callApi(driver, apiRoutes.deleteAccount)],
    ['suspension', (driver, operator) => suspendAccount(operator, driver.id)],
  ])('is withdrawn by %s', async (_cause, makeUnavailable) => {
    const server = await startTestServer();
    const { driver } = await createOfferedRide(server);

    await makeUnavailable(driver, await createOperator(server));

    expect(await queryRows(server, 'SELECT response FROM ride_offers')).toEqual([
      { response: 'expired' },
    ]);
  });
});
