import type { ServerEventName, ServerEventPayloads } from '@pertinho/shared';

type ServerEvent = {
  [Name in ServerEventName]: [Name, ServerEventPayloads[Name]];
}[ServerEventName];

/** Reaches sockets on every process. Services call it after their transaction commits. */
export interface RealtimePublisher {
  emitToRide(rideId: string, ...event: ServerEvent): void;
  emitToUser(userId: string, ...event: ServerEvent): void;
  emitToOperators(...event: ServerEvent): void;
  /** Reloads the session and status behind each socket of `userId`, and drops the revoked ones. */
  revalidateSockets(userId: string): Promise<void>;
}
