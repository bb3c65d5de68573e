import * as z from 'zod';
import { chatRoutes, type Message } from './chat';
import { rideParamsSchema, roleSchema, type Language } from './common';
import type { ErrorResponse } from './errors';
import { sampleAcknowledgementSchema } from './locations';
import { offerRoutes, type Offer } from './offers';
import type { Alert } from './operator';
import { rideRoutes, rideSnapshotSchema, type RideSnapshot } from './rides';
import type { AccessRule } from './route';
import { safetyRoutes } from './safety';
import { locationSampleSchema, type TrackingRoute, type TrackingUpdate } from './tracking';

/** The `auth` option of the Socket.IO handshake. A refusal has an `ErrorResponse` in `error.data`. */
export interface SocketAuth {
  token: string;
  language: Language;
}

export interface ClientEventContract extends AccessRule {
  body: z.ZodType;
  response: z.ZodType;
}

/** The events that a client sends. Those with an HTTP form share that route's contract. */
export const clientEvents = {
  'driver:location': {
    access: ['driver'],
    allowsSuspended: true,
    body: locationSampleSchema,
    response: sampleAcknowledgementSchema,
  },
  /** Sent only for an active share link or emergency. */
  'passenger:location': {
    access: ['passenger'],
    allowsSuspended: true,
    body: locationSampleSchema,
    response: sampleAcknowledgementSchema,
  },
  'offer:respond': offerRoutes.respondToOffer,
  'ride:command': rideRoutes.sendRideCommand,
  'chat:send': chatRoutes.sendMessage,
  'emergency:alert': safetyRoutes.raiseEmergency,
  /** For operators. The server adds the two parties to their ride's room by itself. */
  'ride:join': { access: roleSchema.options, body: rideParamsSchema, response: rideSnapshotSchema },
  'ride:leave': { access: ['operator'], body: rideParamsSchema, response: z.null() },
  /** Replaces the socket's access token. The server disconnects a socket whose token expires. */
  'auth:renew': {
    access: 'signedIn',
    allowsSuspended: true,
    body: z.object({ token: z.string().max(1_000) }),
    response: z.null(),
  },
  /** Answered with no I/O, so that half of the round trip estimates the clock offset. */
  'clock:sync': {
    access: 'signedIn',
    allowsSuspended: true,
    body: z.object({}),
    response: z.object({ serverTimeMs: z.int() }),
  },
} as const satisfies Record<string, ClientEventContract>;

type ClientEvents = typeof clientEvents;
export type ClientEventName = keyof ClientEvents;
export type ClientEventInput<Name extends ClientEventName> = z.input<ClientEvents[Name]['body']>;
export type ClientEventBody<Name extends ClientEventName> = z.output<ClientEvents[Name]['body']>;
export type ClientEventResponse<Name extends ClientEventName> = z.output<
  ClientEvents[Name]['response']
>;

export type Acknowledgement<Data> = { data: Data } | ErrorResponse;

/** Selects the notification channel and the screen that a tap opens. */
export type NotificationKind = 'offer' | 'ride' | 'chat' | 'account' | 'emergency';

export interface PushNotification {
  title: string;
  body: string;
  kind: NotificationKind;
}

/** The payload of each event that the server sends. */
export interface ServerEventPayloads {
  // To the ride's room. A socket is in one ride's room at most, so the event that repeats every
  // 5 s omits the ride id.
  'ride:status': RideSnapshot;
  'ride:route': { rideId: string; route: TrackingRoute };
  /** The driver gets it only after a new route, and otherwise in each sample's acknowledgement. */
  'driver:location': TrackingUpdate;
  'chat:message': Message;

  // To one user.
  'offer:new': Offer;
  'offer:closed': { offerId: string };
  /** The user or the driver profile changed; the phone reloads `GET /me/state`. */
  'account:changed': null;
  'notification:push': PushNotification;

  // To operators.
  'emergency:alert': Alert;
  'operator:changed': { list: 'alerts' | 'drivers' };
}

export type ServerEventName = keyof ServerEventPayloads;

export type ServerToClientEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};
