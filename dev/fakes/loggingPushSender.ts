import { createSocketPushSender, type PushSender } from '@pertinho/api/src/adapters/pushSender';
import type { RealtimePublisher } from '@pertinho/api/src/adapters/realtimePublisher';

/** Logs each notification, and delivers it too, so that a development build shows it. */
export function createLoggingPushSender(
  realtime: RealtimePublisher,
  logMessage: (message: string) => void,
): PushSender {
  const socketPushSender = createSocketPushSender(realtime);
  return {
    send(userId, title, body, kind) {
      logMessage(`[push] ${title}: ${body}`);
      socketPushSender.send(userId, title, body, kind);
    },
  };
}
