import type { NotificationKind } from '@pertinho/shared';
import type { BaseContext } from '../context';
import { getNotificationLanguage } from '../database/repositories/callers';
import type { Translations } from '../i18n/translations';

export type NotificationText = Translations<{ title: string; body: string }>;

export async function notifyUser(
  context: BaseContext,
  userId: string,
  kind: NotificationKind,
  text: NotificationText,
): Promise<void> {
  const { title, body } = text[await getNotificationLanguage(context.pool, userId)];
  context.pushSender.send(userId, title, body, kind);
}
