import { screen, waitFor } from '@testing-library/react-native';
import { createDriver, createMessage, createRideSnapshot } from '../../../test/fixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const driverMessage = createMessage({ senderId: createDriver().id, text: 'Chego já' });

async function renderRide() {
  const app = await renderApp({ state: { snapshot: createRideSnapshot() } });
  app.api.setHandler('sendMessage', ({ body }) => createMessage(body));
  return app;
}

async function sendMessage(text: string) {
  await pressButton('Chat');
  await fillField('Message', text);
  await pressButton('Send');
}

it('marks a message as sent once the server has it', async () => {
  await renderRide();

  await sendMessage('Estou no portão');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

it('marks a message as pending while the server is unreachable', async () => {
  const { api } = await renderRide();
  api.setError('sendMessage', { code: 'INTERNAL_ERROR', message: 'Try again.' });

  await sendMessage('Estou no portão');

  await waitFor(() => expect(api.getCalls('sendMessage')).not.toEqual([]));
  expect(screen.getByText(/· Sending$/)).toBeOnTheScreen();
});

it('sends a quick reply with one tap', async () => {
  const { api } = await renderRide();
  await pressButton('Chat');

  await pressButton('I am at the gate');

  await waitFor(() =>
    expect(api.getCalls('sendMessage')).toMatchObject([{ body: { text: 'I am at the gate' } }]),
  );
});

it('counts an unread message on the chat button', async () => {
  const { api } = await renderRide();

  api.emitEvent('chat:message', driverMessage);

  expect(await screen.findByRole('button', { name: 'Chat, 1' })).toBeOnTheScreen();
});

it('becomes read-only when the ride ends', async () => {
  const { api } = await renderRide();
  await pressButton('Chat');

  api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));

  await screen.findByText(/This chat is read-only/);
  expect(screen.queryByLabelText('Message')).toBeNull();
});
