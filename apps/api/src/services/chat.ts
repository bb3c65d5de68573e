import { isRideActive, type ChatCommand, type Message, type Ride } from '@pertinho/shared';
import type { AppContext } from '../context';
import { runTransaction, type Database } from '../database/pool';
import type { Caller } from '../database/repositories/callers';
import { insertMessage, listMessages } from '../database/repositories/messages';
import { lockRide } from '../database/repositories/rides';
import { ConflictError, ForbiddenError, ValidationError } from '../errors/appErrors';
import { MINUTE_MS } from './durations';
import { getVisibleRide } from './rides/rideAccess';
import { clampCommandTime } from './rides/rideTimes';

// Per sender, so that one party cannot use up the other's messages.
const MAX_MESSAGE_COUNT_PER_SENDER = 200;
// The phone states the time of typing, so without this limit a chat could be reopened at any time.
const LATE_DELIVERY_PERIOD_MS = 30 * MINUTE_MS;

/** A message that was typed during the ride is still stored if it is delivered shortly after. */
function isChatOpen(ride: Ride, typedAtMs: number, nowMs: number): boolean {
  if (!ride.driver) return false;
  if (ride.endedAtMs === null) return true;
  return typedAtMs < ride.endedAtMs && nowMs <= ride.endedAtMs + LATE_DELIVERY_PERIOD_MS;
}

async function storeMessage(
  transaction: Database,
  caller: Caller,
  ride: Ride,
  command: ChatCommand,
  nowMs: number,
): Promise<Message> {
  const { clientId, rideId, text, occurredAtMs } = command;
  const senderId = caller.userId;
  const messages = await listMessages(transaction, rideId);
  const ownMessages = messages.filter((message) => message.senderId === senderId);
  const repeatedMessage = ownMessages.find((message) => message.clientId === clientId);
  if (repeatedMessage) return repeatedMessage;

  if (caller.isSuspended && ride.startedAtMs === null) {
    throw new ForbiddenError('ACCOUNT_SUSPENDED');
  }
  if (!isChatOpen(ride, occurredAtMs, nowMs)) throw new ConflictError('CHAT_CLOSED');
  if (ownMessages.length >= MAX_MESSAGE_COUNT_PER_SENDER) {
    throw new ConflictError('CHAT_LIMIT_REACHED');
  }

  const sentAtMs = clampCommandTime(ride, occurredAtMs, nowMs);
  const message = await insertMessage(transaction, { clientId, rideId, senderId, text, sentAtMs });
  if (!message) throw new ValidationError([{ path: ['clientId'], message: 'INVALID' }]);
  return message;
}

/** Stores the message once and emits it on each attempt. Phones drop duplicates by id. */
export async function sendMessage(
  context: AppContext,
  caller: Caller,
  command: ChatCommand,
): Promise<Message> {
  await getVisibleRide(context.pool, caller, command.rideId);
  const { ride, message } = await runTransaction(context.pool, async (transaction) => {
    const ride = await lockRide(transaction, command.rideId);
    const nowMs = context.clock.getNowMs();
    return { ride, message: await storeMessage(transaction, caller, ride, command, nowMs) };
  });

  if (isRideActive(ride.status)) {
    context.realtime.emitToRide(ride.id, 'chat:message', message);
  } else {
    // An ended ride has no room.
    const recipient = caller.role === 'driver' ? ride.passenger : ride.driver;
    if (recipient) context.realtime.emitToUser(recipient.id, 'chat:message', message);
  }
  return message;
}

/** Omits the messages of a party whom this view of `ride` shows as deleted. */
export async function listVisibleMessages(database: Database, ride: Ride): Promise<Message[]> {
  const deletedParties = [ride.passenger, ride.driver].filter((party) => party?.name === null);
  const messages = await listMessages(database, ride.id);
  return messages.filter(({ senderId }) => !deletedParties.some((party) => party?.id === senderId));
}

export async function listRideMessages(
  context: AppContext,
  caller: Caller,
  rideId: string,
): Promise<Message[]> {
  return listVisibleMessages(context.pool, await getVisibleRide(context.pool, caller, rideId));
}
