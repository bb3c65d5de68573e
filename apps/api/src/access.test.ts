import { clientEvents, type ErrorCode } from '@pertinho/shared';
import type { Router } from 'express';
import { describe, expect, it } from 'vitest';
import { queryRows } from '../test/accountFlows';
import { startTestServer, type TestServer } from '../test/testServer';
import {
  createDriver,
  createOperator,
  createPassenger,
  type TestUser,
} from '../test/userFactories';
import { buildValidInputs, connectEndpoint, createCallTargets } from '../test/validCalls';
import { createApp } from './app';

/**
 * What each caller gets for a well-formed call about one ride in progress.
 *
 * Columns: anonymous; a number with no role yet; the ride's passenger, its driver and an operator;
 * the same three suspended (s); a passenger and a driver unrelated to the ride (u).
 * Cells: `ok` passes access control, although a business rule may still refuse it; 401, 403 and 404
 * are refusals, and `sus` is the refusal of a suspended account.
 */
const ACCESS_TABLE = `
endpoint                                          anon new P   D   O   sP  sD  sO  uP  uD
GET /health/live                                  ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /health/ready                                 ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /map-tiles/:cityId/:z/:x/:y                   ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /privacidade                                  ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /excluir-conta                                ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /s/:token                                     ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /shared-rides/:token                          ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /auth/code                                   ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /auth/verify                                 ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /auth/refresh                                ok   ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /account-deletions                           ok   ok  ok  ok  ok  ok  ok  ok  ok  ok

POST /auth/sign-out                               401  ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /me/state                                     401  ok  ok  ok  ok  ok  ok  ok  ok  ok
DELETE /me                                        401  ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /me/registration                             401  ok  ok  ok  ok  sus sus sus ok  ok
GET /cities                                       401  ok  ok  ok  ok  sus sus sus ok  ok
PATCH /me                                         401  403 ok  ok  ok  sus sus sus ok  ok
POST /photos                                      401  403 ok  ok  ok  sus sus sus ok  ok
GET /photos/:photoId                              401  403 404 ok  ok  404 ok  404 404 404
POST /trusted-contacts                            401  403 ok  ok  403 sus sus 403 ok  ok
PUT /trusted-contacts/:contactId                  401  403 ok  404 403 sus sus 403 404 404
DELETE /trusted-contacts/:contactId               401  403 ok  ok  403 sus sus 403 ok  ok
POST /emergencies                                 401  403 ok  ok  403 ok  ok  403 404 404
DELETE /emergency-links                           401  403 ok  ok  403 ok  ok  403 ok  ok

PUT /driver/application                           401  403 403 ok  403 403 sus 403 403 ok
PUT /driver/availability                          401  403 403 ok  403 403 sus 403 403 ok
GET /driver/totals                                401  403 403 ok  403 403 sus 403 403 ok
POST /offer-responses                             401  403 403 ok  403 403 sus 403 403 404

GET /addresses/search                             401  403 ok  403 403 sus 403 403 ok  403
GET /addresses/reverse                            401  403 ok  ok  ok  ok  ok  ok  ok  ok
GET /recent-destinations                          401  403 ok  403 403 sus 403 403 ok  403
GET /nearby-vehicles                              401  403 ok  403 403 sus 403 403 ok  403
POST /quotes                                      401  403 ok  403 403 sus 403 403 ok  403
POST /rides                                       401  403 ok  403 403 sus 403 403 ok  403
GET /rides/:rideId                                401  403 ok  ok  ok  ok  ok  404 404 404
POST /ride-commands                               401  403 403 ok  403 403 ok  403 404 404
POST /locations                                   401  403 ok  ok  403 ok  ok  403 ok  ok
GET /rides/:rideId/messages                       401  403 ok  ok  ok  ok  ok  404 404 404
POST /messages                                    401  403 ok  ok  403 ok  ok  403 404 404
POST /rides/:rideId/share-link                    401  403 ok  403 403 sus 403 403 404 403
DELETE /rides/:rideId/share-link                  401  403 ok  403 403 ok  403 403 404 403
POST /rides/:rideId/rating                        401  403 ok  ok  403 sus sus 403 404 404
GET /history                                      401  403 ok  ok  403 sus sus 403 ok  ok
GET /history/:rideId                              401  403 ok  ok  403 sus sus 403 404 404

GET /operator/drivers                             401  403 403 403 ok  403 403 sus 403 403
POST /operator/drivers/:userId/approval           401  403 403 403 ok  403 403 sus 403 403
POST /operator/drivers/:userId/rejection          401  403 403 403 ok  403 403 sus 403 403
GET /operator/cities/:cityId/fare-rules           401  403 403 403 ok  403 403 sus 403 403
PUT /operator/cities/:cityId/fare-rules/:category 401  403 403 403 ok  403 403 sus 403 403
GET /operator/alerts                              401  403 403 403 ok  403 403 sus 403 403
GET /operator/alerts/:alertId                     401  403 403 403 ok  403 403 sus 403 403
POST /operator/alerts/:alertId/handling           401  403 403 403 ok  403 403 sus 403 403
GET /operator/accounts                            401  403 403 403 ok  403 403 sus 403 403
GET /operator/accounts/:userId                    401  403 403 403 ok  403 403 sus 403 403
GET /operator/accounts/:userId/links              401  403 403 403 ok  403 403 sus 403 403
POST /operator/accounts/:userId/suspension        401  403 403 403 ok  403 403 sus 403 403
POST /operator/accounts/:userId/reinstatement     401  403 403 403 ok  403 403 sus 403 403
GET /operator/rides                               401  403 403 403 ok  403 403 sus 403 403
GET /operator/rides/:rideId                       401  403 403 403 ok  403 403 sus 403 403
POST /operator/rides/:rideId/ending               401  403 403 403 ok  403 403 sus 403 403

EVENT auth:renew                                  401  ok  ok  ok  ok  ok  ok  ok  ok  ok
EVENT clock:sync                                  401  ok  ok  ok  ok  ok  ok  ok  ok  ok
EVENT driver:location                             401  403 403 ok  403 403 ok  403 403 ok
EVENT passenger:location                          401  403 ok  403 403 ok  403 403 ok  403
EVENT offer:respond                               401  403 403 ok  403 403 sus 403 403 404
EVENT ride:command                                401  403 403 ok  403 403 ok  403 404 404
EVENT chat:send                                   401  403 ok  ok  403 ok  ok  403 404 404
EVENT emergency:alert                             401  403 ok  ok  403 ok  ok  403 404 404
EVENT ride:join                                   401  403 ok  ok  ok  sus sus sus 404 404
EVENT ride:leave                                  401  403 403 403 ok  403 403 sus 403 403
`;

const [[, ...COLUMNS] = [], ...ROWS] = ACCESS_TABLE.trim()
  .split(/\n+/)
  .map((line) => line.split(/ +/));
const EXPECTATIONS = ROWS.map(([method, target, ...cells]) => ({
  endpoint: `${method} ${target}`,
  expectedOutcomes: Object.fromEntries(COLUMNS.map((column, index) => [column, cells[index]])),
}));

const OUTCOMES: Partial<Record<ErrorCode, string>> = {
  UNAUTHENTICATED: '401',
  FORBIDDEN: '403',
  ACCOUNT_SUSPENDED: 'sus',
  NOT_FOUND: '404',
  RATE_LIMITED: '429',
  INTERNAL_ERROR: '500',
};

async function updateUser(server: TestServer, user: TestUser, assignments: string) {
  await queryRows(server, `UPDATE users SET ${assignments} WHERE id = $1`, [user.id]);
  return user;
}

function suspendUser(server: TestServer, user: TestUser) {
  return updateUser(server, user, "status = 'suspended', suspension_reason = 'Denúncia'");
}

type CallerFactory = (
  server: TestServer,
  parties: { passenger: TestUser; driver: TestUser },
) => Promise<{ url: string }>;

const CALLER_FACTORIES: Record<string, CallerFactory> = {
  anon: async (server) => server,
  new: async (server) =>
    updateUser(server, await createPassenger(server), 'role = NULL, name = NULL, city_id = NULL'),
  P: async (_server, { passenger }) => passenger,
  D: async (_server, { driver }) => driver,
  O: (server) => createOperator(server),
  sP: (server, { passenger }) => suspendUser(server, passenger),
  sD: (server, { driver }) => suspendUser(server, driver),
  sO: async (server) => suspendUser(server, await createOperator(server)),
  uP: (server) => createPassenger(server),
  uD: (server) => createDriver(server),
};

/** Each call gets a ride of its own, because a call that is let through can end the ride. */
async function getOutcome(server: TestServer, endpoint: string, createCaller: CallerFactory) {
  const targets = await createCallTargets(server);
  const caller = await createCaller(server, targets);
  const callEndpoint = await connectEndpoint(caller, endpoint);
  const error = await callEndpoint(buildValidInputs(targets, caller)[endpoint]);
  return (error && OUTCOMES[error.code]) ?? 'ok';
}

function listMountedRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listMountedRoutes(handle as Router) : [];
  });
}

describe('access control', () => {
  it('has a row for every mounted route and socket event', async () => {
    const { context } = await startTestServer();

    const endpoints = [
      ...listMountedRoutes(createApp(context).router),
      ...Object.keys(clientEvents).map((name) => `EVENT ${name}`),
    ];

    expect(new Set(EXPECTATIONS.map(({ endpoint }) => endpoint))).toEqual(new Set(endpoints));
  });

  it.each(EXPECTATIONS)('guards $endpoint', async ({ endpoint, expectedOutcomes }) => {
    const server = await startTestServer();

    const outcomes: Record<string, string> = {};
    for (const [column, createCaller] of Object.entries(CALLER_FACTORIES)) {
      outcomes[column] = await getOutcome(server, endpoint, createCaller);
    }

    expect(outcomes).toEqual(expectedOutcomes);
  });
});
