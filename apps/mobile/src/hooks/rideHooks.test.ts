import { act } from '@testing-library/react-native';
import { createDriver, createMessage, createRideSnapshot } from '../../test/fixtures';
import { renderClientHook } from '../../test/renderClientHook';
import { startClient } from '../../test/startClient';
import { selectUnreadCount } from '../store/chatSelectors';
import { useChat } from './rideHooks';

function startChat() {
  const messages = [createMessage({ senderId: createDriver().id, text: 'A caminho' })];
  return startClient({ snapshot: createRideSnapshot(), messages });
}

it.each([
  [true, 0],
  [false, 1],
])('with the chat open and isForeground %s, leaves %i unread', async (isForeground, count) => {
  const app = await startChat();
  app.services.appState.setForeground(isForeground);
  await app.client.reconnect();

  renderClientHook(app, useChat);

  expect(selectUnreadCount(app.getState())).toBe(count);
});

it('lists a queued message after the stored ones', async () => {
  const app = await startChat();
  app.api.setError('sendMessage', { code: 'INTERNAL_ERROR', message: 'Try again' });
  const { result } = renderClientHook(app, useChat);

  await act(() => app.client.sendMessage(' Estou no portão '));

  expect(result.current).toMatchObject([
    { text: 'A caminho', isOwn: false, status: 'sent' },
    { text: 'Estou no portão', isOwn: true, status: 'pending' },
  ]);
});
