import type { BaseContext } from '../../context';
import { getNotificationLanguage } from '../../database/repositories/callers';
import {
  getEmergencySummary,
  type EmergencySummary,
} from '../../database/repositories/emergencies';
import { listTrustedContacts } from '../../database/repositories/trustedContacts';
import { findUser } from '../../database/repositories/users';
import { buildShareUrl } from '../share/shareLinks';
import { buildEmergencyText } from './emergencyText';

async function sendEmergencySms(
  context: BaseContext,
  emergency: EmergencySummary,
  recipient: { phone: string; languageUserId: string },
): Promise<void> {
  const isLinkLive = context.clock.getNowMs() < emergency.linkExpiresAtMs;
  const linkUrl = isLinkLive ? buildShareUrl(context.config, emergency.linkToken) : null;
  const language = await getNotificationLanguage(context.pool, recipient.languageUserId);
  const text = buildEmergencyText({ ...emergency, linkUrl }, language);
  await context.smsGateway.send(recipient.phone, text);
}

/** Rejects if the gateway does, so that the job is retried. */
export async function sendContactEmergencySms(
  context: BaseContext,
  { emergencyId, contactId }: { emergencyId: string; contactId: string },
): Promise<void> {
  const emergency = await getEmergencySummary(context.pool, emergencyId);
  const contacts = await listTrustedContacts(context.pool, emergency.userId);
  const contact = contacts.find(({ id }) => id === contactId);
  if (!contact) return;
  await sendEmergencySms(context, emergency, {
    phone: contact.phone,
    languageUserId: emergency.userId,
  });
}

/** Rejects if the gateway does, so that the job is retried. */
export async function sendOperatorEmergencySms(
  context: BaseContext,
  { emergencyId, operatorId }: { emergencyId: string; operatorId: string },
): Promise<void> {
  const operator = await findUser(context.pool, operatorId);
  if (operator?.status !== 'active') return;
  const emergency = await getEmergencySummary(context.pool, emergencyId);
  await sendEmergencySms(context, emergency, { phone: operator.phone, languageUserId: operatorId });
}
