import type { ServerEventName, ServerEventPayloads } from '@pertinho/shared';

type ServerEvent = {
  [Name in ServerEventName]: [Name, ServerEventPayloads[Name]];
}[ServerEventName];

/** `userId` is null when changes of any user may have been missed. */
export type UserChangeListener = (userId: string | null) => Promise<void> | void;

/** Reaches sockets on every process. Services call it after their transaction commits. */
export interface RealtimePublisher {
  emitToRide(rideId: string, ...event: ServerEvent): void;
  /** For frequent events: returns a function that emits to the ride's room, except to one user. */
  createRideEmitter(rideId: string, excludedUserId: string): (...event: ServerEvent) => void;
  /** Emits once to each socket that is in the ride's room or belongs to one of `userIds`. */
  emitToRideAndUsers(rideId: string, userIds: string[], ...event: ServerEvent): void;
  emitToUser(userId: string, ...event: ServerEvent): void;
  emitToOperators(...event: ServerEvent): void;
  /**
   * Reloads the session, status and ride behind each socket of `userId`, and drops the revoked
   * ones. It resolves when this process has finished; the others follow at once.
   */
  revalidateSockets(userId: string): Promise<void>;
  /** Makes the other processes discard what they have cached about `userId`. */
  notifyOtherProcesses(userId: string): void;
  /** Calls `listener` whenever one of the two methods above reaches this process. */
  addUserChangeListener(listener: UserChangeListener): void;
}
