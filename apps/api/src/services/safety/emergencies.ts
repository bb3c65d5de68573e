import type { EmergencyCommand, EmergencyReceipt } from '@pertinho/shared';
import type { Config } from '../../config/config';
import type { BaseContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import { isConstraintViolation, runTransaction, type Database } from '../../database/pool';
import { getAlert } from '../../database/repositories/alerts';
import type { Caller } from '../../database/repositories/callers';
import {
  countOpenEmergencies,
  expireEmergencyLinks,
  findEmergencyByClientId,
  insertEmergency,
} from '../../database/repositories/emergencies';
import { listTrustedContacts } from '../../database/repositories/trustedContacts';
import { getUser, listActiveOperatorIds } from '../../database/repositories/users';
import { RateLimitError, ValidationError } from '../../errors/appErrors';
import { DAY_MS, HOUR_MS } from '../durations';
import { notifyUser, type NotificationText } from '../notifications';
import { getVisibleRide } from '../rides/rideAccess';
import { createShareToken } from '../share/shareLinks';
import { createStoredRateLimiter } from '../storedRateLimits';

const LINK_LIFETIME_MS = 2 * HOUR_MS;

// The hourly limit keeps repeated taps from using up the day's messages.
const CONTACT_SMS_LIMITS = [
  { name: 'contactSmsHourly', maxCount: 3, windowMs: HOUR_MS },
  { name: 'contactSmsDaily', maxCount: 8, windowMs: DAY_MS },
];

// With this many alerts of one user and ride still unhandled, another SMS tells operators nothing.
const MAX_UNHANDLED_OPERATOR_SMS_COUNT = 20;

const OPERATOR_NOTIFICATION: NotificationText = {
  'pt-BR': {
    title: 'Emergência',
    body: 'Alguém pediu socorro em uma corrida. Abra o alerta agora.',
  },
  en: { title: 'Emergency', body: 'Someone on a ride needs help. Open the alert now.' },
};

/** Returns the ids of the user's contacts, or none past the limit. */
async function selectContactIds(transaction: Database, config: Config, userId: string) {
  const contacts = await listTrustedContacts(transaction, userId);
  if (contacts.length === 0) return [];

  // Counted by phone, so that deleting the account and registering again resets nothing.
  const { phone } = await getUser(transaction, userId);
  try {
    for (const limit of CONTACT_SMS_LIMITS) {
      await createStoredRateLimiter(transaction, config, limit, phone).consumePoint();
    }
  } catch (error) {
    if (error instanceof RateLimitError) return [];
    throw error;
  }
  return contacts.map((contact) => contact.id);
}

async function selectOperatorIds(transaction: Database, userId: string, rideId: string) {
  const openCount = await countOpenEmergencies(transaction, userId, rideId);
  return openCount < MAX_UNHANDLED_OPERATOR_SMS_COUNT ? listActiveOperatorIds(transaction) : [];
}

/** Commits the alert with one job per SMS, so that a failing number repeats no other message. */
async function storeEmergency(
  context: BaseContext,
  caller: Caller,
  { clientId, rideId, position, occurredAtMs }: EmergencyCommand,
): Promise<EmergencyReceipt> {
  const { userId } = caller;
  const ride = await getVisibleRide(context.pool, caller, rideId);
  const nowMs = context.clock.getNowMs();

  return runTransaction(context.pool, async (transaction) => {
    const contactIds = await selectContactIds(transaction, context.config, userId);
    const operatorIds = await selectOperatorIds(transaction, userId, rideId);
    const receipt = {
      rideId,
      // Not clamped to the last transition: the ride can move on while the alert is queued.
      createdAtMs: Math.max(ride.requestedAtMs, Math.min(occurredAtMs, nowMs)),
      linkExpiresAtMs: nowMs + LINK_LIFETIME_MS,
      notifiedContactCount: contactIds.length,
    };
    const details = { userId, clientId, position, linkToken: createShareToken() };
    const emergencyId = await insertEmergency(transaction, { ...receipt, ...details });

    const options = { runAtMs: nowMs };
    for (const operatorId of operatorIds) {
      await enqueueJob(
        transaction,
        'sendOperatorEmergencySms',
        { emergencyId, operatorId },
        options,
      );
    }
    for (const contactId of contactIds) {
      await enqueueJob(transaction, 'sendContactEmergencySms', { emergencyId, contactId }, options);
    }
    return { id: emergencyId, ...receipt };
  });
}

/** Nothing goes to the ride's room: the other party must never learn of an alert. */
async function announceEmergency(context: BaseContext, emergencyId: string): Promise<void> {
  context.realtime.emitToOperators('emergency:alert', await getAlert(context.pool, emergencyId));
  context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
  for (const operatorId of await listActiveOperatorIds(context.pool)) {
    await notifyUser(context, operatorId, 'emergency', OPERATOR_NOTIFICATION);
  }
}

/** Accepts an alert from either party of a ride in any status. A repeat returns the first receipt. */
export async function raiseEmergency(
  context: BaseContext,
  caller: Caller,
  command: EmergencyCommand,
): Promise<EmergencyReceipt> {
  try {
    const receipt = await storeEmergency(context, caller, command);
    await announceEmergency(context, receipt.id);
    return receipt;
  } catch (error) {
    if (!isConstraintViolation(error, 'emergency_events_client_id_key')) throw error;
    const firstReceipt = await findEmergencyByClientId(
      context.pool,
      caller.userId,
      command.clientId,
    );
    if (!firstReceipt) throw new ValidationError([{ path: ['clientId'], message: 'INVALID' }]);
    return firstReceipt;
  }
}

export async function stopEmergencyLinks(context: BaseContext, userId: string): Promise<void> {
  await expireEmergencyLinks(context.pool, userId, context.clock.getNowMs());
}
