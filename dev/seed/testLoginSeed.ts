import { findUserByPhone } from '@pertinho/api/src/database/repositories/users';
import { apiRoutes } from '@pertinho/shared';
import type { DevServer } from '../devServer';
import { seedApprovedDriver, seedOperator, seedPendingDriver, seedUser } from './accountSeed';
import type { ApiSession } from './apiSession';
import { APPLICANT_DRIVER, TEST_LOGINS } from './samplePeople';

/** The simulated vehicles start afresh, and the city may have changed, so no ride carries over. */
async function cancelActiveRides(operator: ApiSession): Promise<void> {
  const { items } = await operator.callRoute(apiRoutes.listActiveRides);
  for (const { ride } of items) {
    await operator.callRoute(apiRoutes.endRide, {
      params: { rideId: ride.id },
      body: { action: 'cancel', reason: 'Servidor de desenvolvimento reiniciado' },
    });
  }
}

/** Creates the test logins and a driver who awaits approval. Returns the operator's session. */
export async function seedTestLogins(server: DevServer): Promise<ApiSession> {
  const operator = await seedOperator(server);
  await cancelActiveRides(operator);
  await seedUser(server, 'passenger');
  await seedPendingDriver(server, APPLICANT_DRIVER);
  // A new sign-in would end the session on the developer's phone: a driver has one device.
  if (!(await findUserByPhone(server.context.pool, TEST_LOGINS.driver.phone))) {
    await seedApprovedDriver(server, operator);
  }
  return operator;
}
