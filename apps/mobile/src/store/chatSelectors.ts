import type { ChatCommand, Message } from '@pertinho/shared';
import type { AppState } from './appStore';

export interface ChatMessage {
  clientId: string;
  text: string;
  sentAtMs: number;
  isOwn: boolean;
  status: 'pending' | 'sent' | 'failed';
}

export function selectChatSources({ user, snapshot, messages, refusedMessages, outbox }: AppState) {
  return { userId: user?.id, rideId: snapshot?.ride.id, messages, refusedMessages, outbox };
}

/** Returns the stored messages, oldest first, followed by the refused and the queued ones. */
export function listChatMessages(sources: ReturnType<typeof selectChatSources>): ChatMessage[] {
  const { userId, rideId, messages, refusedMessages, outbox } = sources;
  const storedClientIds = new Set(messages.map((message) => message.clientId));
  const listUnsentMessages = (commands: ChatCommand[], status: ChatMessage['status']) =>
    commands
      .filter((command) => command.rideId === rideId && !storedClientIds.has(command.clientId))
      .map(({ clientId, text, occurredAtMs }) => {
        return { clientId, text, sentAtMs: occurredAtMs, isOwn: true, status };
      });
  const queuedCommands = outbox.flatMap(({ event, body }) => (event === 'chat:send' ? [body] : []));

  return [
    ...messages.map(({ clientId, text, sentAtMs, senderId }): ChatMessage => {
      return { clientId, text, sentAtMs, isOwn: senderId === userId, status: 'sent' };
    }),
    ...listUnsentMessages(refusedMessages, 'failed'),
    ...listUnsentMessages(queuedCommands, 'pending'),
  ];
}

export function selectReceivedMessages({ messages, user }: AppState): Message[] {
  return messages.filter((message) => message.senderId !== user?.id);
}

export function selectUnreadCount(state: AppState): number {
  return selectReceivedMessages(state).length - state.readMessageCount;
}
