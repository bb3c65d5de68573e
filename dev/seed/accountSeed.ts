import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { createOperatorAccount } from '@pertinho/api/src/services/accounts/operatorAccounts';
import { apiRoutes, type PartyRole, type PhotoKind } from '@pertinho/shared';
import type { DevServer } from '../devServer';
import { openSession, type ApiSession } from './apiSession';
import { TEST_LOGINS, type SampleDriver, type SamplePerson } from './samplePeople';
import { createSamplePhoto } from './samplePhotos';

// Each function signs the person in, and creates only what the account does not have yet.

export async function seedOperator(
  server: DevServer,
  person: SamplePerson = TEST_LOGINS.operator,
): Promise<ApiSession> {
  await createOperatorAccount(server.context.pool, person);
  return openSession(server, person.phone);
}

export async function seedUser(
  server: DevServer,
  role: PartyRole,
  person: SamplePerson = TEST_LOGINS[role],
): Promise<ApiSession> {
  const session = await openSession(server, person.phone);
  const { user } = await session.callRoute(apiRoutes.getUserState);
  if (!user) {
    await session.callRoute(apiRoutes.registerUser, {
      body: { role, name: person.name, cityId: server.city.id },
    });
  }
  return session;
}

export async function seedPendingDriver(
  server: DevServer,
  driver: SampleDriver = TEST_LOGINS.driver,
): Promise<ApiSession> {
  const session = await seedUser(server, 'driver', driver);
  const { driverProfile } = await session.callRoute(apiRoutes.getUserState);
  if (driverProfile) return session;

  const uploadPhoto = async (kind: PhotoKind) =>
    (await session.uploadPhoto(kind, await createSamplePhoto(kind, driver))).id;
  const body = {
    cpf: generateCpf(),
    licenceNumber: driver.phone.slice(-11),
    vehicle: driver.vehicle,
    facePhotoId: await uploadPhoto('face'),
    licencePhotoId: await uploadPhoto('licence'),
    vehiclePhotoId: await uploadPhoto('vehicle'),
  };
  await session.callRoute(apiRoutes.submitDriverApplication, { body });
  return session;
}

export async function seedApprovedDriver(
  server: DevServer,
  operator: ApiSession,
  driver: SampleDriver = TEST_LOGINS.driver,
): Promise<ApiSession> {
  const session = await seedPendingDriver(server, driver);
  const { user, driverProfile } = await session.callRoute(apiRoutes.getUserState);
  if (user && driverProfile?.approval === 'pending') {
    await operator.callRoute(apiRoutes.approveDriver, {
      params: { userId: user.id },
      body: { version: driverProfile.version },
    });
  }
  return session;
}
