import type { ErrorResponse, RouteContract } from '@pertinho/shared';
import { getDriverProfile } from '../src/database/repositories/driverProfiles';
import { NEW_PHONE, VALID_CPF, addContact, queryRows, raiseEmergency } from './accountFlows';
import { callApi, connectSocket } from './apiClient';
import { createRide } from './rideFactories';
import { getTestAddress, getTestPosition } from './testCity';
import { TEST_FARE_RULE, type TestServer } from './testServer';

/** The input of a route, or the payload of a socket event as `body`. */
type CallInput = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

interface Client {
  url: string;
  accessToken?: string;
}

/** A ride in progress with its offer, an alert, a passenger's contact and the driver's documents. */
export async function createCallTargets(server: TestServer) {
  const { passenger, driver, ride } = await createRide(server, 'in_progress');
  const [offer] = await queryRows(
    server,
    `INSERT INTO ride_offers
       (ride_id, driver_id, pickup_distance_m, pickup_eta_s, sent_at, expires_at, response)
     VALUES ($1, $2, 600, 60, now(), now(), 'accepted') RETURNING id`,
    [ride.id, driver.id],
  );
  return {
    passenger,
    driver,
    cityId: server.cityId,
    nowMs: server.clock.getNowMs(),
    rideId: ride.id,
    offerId: offer.id,
    alertId: (await raiseEmergency(server, passenger, ride.id)).body.id,
    contactId: (await addContact(passenger)).body[0]?.id,
    profile: await getDriverProfile(server.context.pool, driver.id),
  };
}

type CallTargets = Awaited<ReturnType<typeof createCallTargets>>;
type CallInputs = Record<string, CallInput>;

function buildAccountInputs({ cityId, contactId, profile }: CallTargets): CallInputs {
  const verification = { body: { phone: NEW_PHONE, code: '123456' } };
  const contact = { name: 'Tia Neuza', phone: NEW_PHONE };
  return {
    'POST /auth/code': { body: { phone: NEW_PHONE } },
    'POST /auth/verify': verification,
    'POST /auth/refresh': { body: { refreshToken: 'unknown' } },
    'POST /account-deletions': verification,
    'POST /me/registration': { body: { role: 'passenger', name: 'Joana Reis', cityId } },
    'PATCH /me': { body: { name: undefined, photoId: undefined, cityId: undefined } },
    'POST /photos': { query: { kind: 'face' } },
    'GET /photos/:photoId': { params: { photoId: profile.licencePhoto.id } },
    'PUT /driver/application': {
      body: {
        cpf: VALID_CPF,
        licenceNumber: profile.licenceNumber,
        vehicle: profile.vehicle,
        facePhotoId: profile.facePhoto.id,
        licencePhotoId: profile.licencePhoto.id,
        vehiclePhotoId: profile.vehiclePhoto.id,
      },
    },
    'PUT /driver/availability': { body: { online: true } },
    'POST /trusted-contacts': { body: contact },
    'PUT /trusted-contacts/:contactId': { params: { contactId }, body: contact },
    'DELETE /trusted-contacts/:contactId': { params: { contactId } },
  };
}

function buildCityInputs({ cityId }: CallTargets): CallInputs {
  return {
    'GET /addresses/search': { query: { text: 'rua' } },
    'GET /addresses/reverse': { query: getTestPosition(0, 0) },
    'GET /nearby-vehicles': { query: getTestPosition(0, 0) },
    'GET /map-tiles/:cityId/:z/:x/:y': { params: { cityId, z: 14, x: 5875, y: 9015 } },
    'POST /quotes': { body: { pickup: getTestAddress(0, 0), destination: getTestAddress(800, 0) } },
  };
}

function buildRideInputs({ rideId, offerId, nowMs }: CallTargets): CallInputs {
  const params = { rideId };
  const clientId = crypto.randomUUID();
  const command = { clientId, rideId, occurredAtMs: nowMs };
  const sample = { ...getTestPosition(0, 0), ts: nowMs, accuracyM: 8, speedMps: 9, headingDeg: 90 };
  const offerResponse = { body: { offerId, response: 'accepted' } };
  const finish = { body: { ...command, type: 'finish' } };
  const message = { body: { ...command, text: 'Estou no portão' } };
  const emergency = { body: { ...command, position: getTestPosition(0, 0) } };
  return {
    'GET /me/state': { query: { knownRideId: rideId } },
    'POST /rides': { body: { clientId, quoteId: clientId, category: 'car', paymentMethod: 'pix' } },
    'GET /rides/:rideId': { params },
    'GET /rides/:rideId/messages': { params },
    'POST /rides/:rideId/rating': { params, body: { stars: 5, comment: 'Ótimo' } },
    'POST /rides/:rideId/share-link': { params },
    'DELETE /rides/:rideId/share-link': { params },
    'GET /s/:token': { params: { token: 'unknown' } },
    'GET /shared-rides/:token': { params: { token: 'unknown' }, query: { knownRouteId: 1 } },
    'GET /history': { query: { cursor: rideId } },
    'GET /history/:rideId': { params },
    'POST /locations': { body: { samples: [sample] } },
    'POST /offer-responses': offerResponse,
    'POST /ride-commands': finish,
    'POST /messages': message,
    'POST /emergencies': emergency,
    'EVENT offer:respond': offerResponse,
    'EVENT ride:command': finish,
    'EVENT chat:send': message,
    'EVENT emergency:alert': emergency,
    'EVENT driver:location': { body: sample },
    'EVENT passenger:location': { body: sample },
    'EVENT ride:join': { body: params },
    'EVENT ride:leave': { body: params },
  };
}

function buildOperatorInputs({ driver, cityId, rideId, alertId }: CallTargets): CallInputs {
  const params = { userId: driver.id };
  const reason = 'Denúncia em análise';
  return {
    'GET /operator/drivers': { query: { approval: 'approved', cursor: driver.id } },
    'POST /operator/drivers/:userId/approval': { params, body: { version: 1 } },
    'POST /operator/drivers/:userId/rejection': { params, body: { version: 1, reason } },
    'GET /operator/cities/:cityId/fare-rules': { params: { cityId } },
    'PUT /operator/cities/:cityId/fare-rules/:category': {
      params: { cityId, category: 'car' },
      body: { ...TEST_FARE_RULE, active: true },
    },
    'GET /operator/alerts': { query: { state: 'open', cursor: alertId } },
    'GET /operator/alerts/:alertId': { params: { alertId } },
    'POST /operator/alerts/:alertId/handling': { params: { alertId } },
    'GET /operator/accounts': { query: { text: 'carlos' } },
    'GET /operator/accounts/:userId': { params },
    'GET /operator/accounts/:userId/links': { params },
    'POST /operator/accounts/:userId/suspension': { params, body: { reason } },
    'POST /operator/accounts/:userId/reinstatement': { params, body: { reason } },
    'GET /operator/rides': { query: { cursor: rideId } },
    'GET /operator/rides/:rideId': { params: { rideId } },
    'POST /operator/rides/:rideId/ending': {
      params: { rideId },
      body: { action: 'cancel', reason },
    },
  };
}

/** Returns well-formed input for each endpoint that takes any, by "METHOD path" or "EVENT name". */
export function buildValidInputs(targets: CallTargets, client: Client): CallInputs {
  return {
    ...buildAccountInputs(targets),
    ...buildCityInputs(targets),
    ...buildRideInputs(targets),
    ...buildOperatorInputs(targets),
    'EVENT auth:renew': { body: { token: client.accessToken } },
  };
}

type Refusal = ErrorResponse['error'] | undefined;

/** Returns a function that calls `endpoint` as `client` and resolves to the error, if any. */
export async function connectEndpoint(
  client: Client,
  endpoint: string,
): Promise<(input?: CallInput) => Promise<Refusal>> {
  const [method = '', target = ''] = endpoint.split(' ');
  if (method === 'EVENT') {
    return connectSocket(client).then(
      ({ socket }) =>
        async (input?: CallInput) =>
          (await socket.emitWithAck(target, input?.body ?? {})).error,
      (handshakeError: { data: ErrorResponse }) => async () => handshakeError.data.error,
    );
  }

  const route = { method: method.toLowerCase(), path: target } as RouteContract;
  return async ({ params, query, body } = {}) => {
    const response = await callApi(client, route, { params, query, body });
    return response.body.error;
  };
}
