import { apiRoutes, type ChatCommand, type Ride } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi, connectSocket } from '../../test/apiClient';
import { startSearch } from '../../test/rideActions';
import { createRide } from '../../test/rideFactories';
import { startTestServer } from '../../test/testServer';
import { createOperator, createPassenger, type TestUser } from '../../test/userFactories';

const TEXT = 'Estou no portão';

function buildMessage(ride: Ride, fields: Partial<ChatCommand> = {}): ChatCommand {
  const occurredAtMs = ride.requestedAtMs;
  return { clientId: crypto.randomUUID(), rideId: ride.id, occurredAtMs, text: TEXT, ...fields };
}

function sendMessage(sender: TestUser, ride: Ride, fields?: Partial<ChatCommand>) {
  return callApi(sender, apiRoutes.sendMessage, { body: buildMessage(ride, fields) });
}

function listMessages(reader: TestUser, ride: Ride) {
  return callApi(reader, apiRoutes.listMessages, { params: { rideId: ride.id } });
}

async function createRideWithPassengerMessages(messageCount: number) {
  const server = await startTestServer();
  const testRide = await createRide(server, 'accepted');
  await server.context.pool.query(
    `INSERT INTO messages (client_id, ride_id, sender_id, text, sent_at)
     SELECT gen_random_uuid(), $1, $2, $3, now() FROM generate_series(1, $4)`,
    [testRide.ride.id, testRide.passenger.id, TEXT, messageCount],
  );
  return { server, ...testRide };
}

async function createRideWithDeletedSender() {
  const { server, passenger, driver, ride } = await createRideWithPassengerMessages(1);
  await server.context.pool.query("UPDATE users SET status = 'deleted' WHERE id = $1", [
    passenger.id,
  ]);
  return { server, driver, ride };
}

describe('sending a message', () => {
  it('delivers it to the other party', async () => {
    const { passenger, driver, ride } = await createRide(await startTestServer(), 'accepted');
    const driverSocket = await connectSocket(driver);
    const passengerSocket = await connectSocket(passenger);

    await passengerSocket.sendEvent('chat:send', buildMessage(ride));

    const message = await driverSocket.waitForEvent('chat:message');
    expect(message).toMatchObject({ senderId: passenger.id, text: TEXT });
  });

  it('fault case 13: stores a repeated message once and returns the first result', async () => {
    const { passenger, ride } = await createRide(await startTestServer(), 'accepted');
    const clientId = crypto.randomUUID();

    const [first, second] = await Promise.all([
      sendMessage(passenger, ride, { clientId }),
      sendMessage(passenger, ride, { clientId }),
    ]);

    expect(second.body).toEqual(first.body);
    expect((await listMessages(passenger, ride)).body).toEqual([first.body]);
  });

  it.each([
    { condition: 'blank', text: '  ' },
    { condition: 'over 500 characters', text: 'a'.repeat(501) },
  ])('refuses a text that is $condition', async ({ text }) => {
    const { passenger, ride } = await createRide(await startTestServer(), 'accepted');

    const response = await sendMessage(passenger, ride, { text });

    expect(response.body.error.fields).toHaveProperty('text');
  });

  it('is refused before a driver accepts', async () => {
    const { passenger, ride } = await startSearch(await startTestServer());

    const response = await sendMessage(passenger, ride);

    expect(response.body.error.code).toBe('CHAT_CLOSED');
  });

  it('is refused once the ride has ended', async () => {
    const { passenger, ride } = await createRide(await startTestServer(), 'completed');

    const response = await sendMessage(passenger, ride);

    expect(response.body.error.code).toBe('CHAT_CLOSED');
  });

  it('delivers a message typed before the end and received after it', async () => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, 'closed');
    const socket = await connectSocket(driver);

    await sendMessage(passenger, ride, { occurredAtMs: server.clock.getNowMs() - 1_000 });

    expect((await socket.waitForEvent('chat:message')).text).toBe(TEXT);
  });

  it('is refused over 30 minutes after the end, whenever it was typed', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'closed');
    const occurredAtMs = server.clock.getNowMs() - 1_000;
    await server.advanceTime(30 * 60_000 + 1);

    const response = await sendMessage(passenger, ride, { occurredAtMs });

    expect(response.body.error.code).toBe('CHAT_CLOSED');
  });

  it("is refused past a sender's 200 messages", async () => {
    const { passenger, ride } = await createRideWithPassengerMessages(200);

    const response = await sendMessage(passenger, ride);

    expect(response.body.error.code).toBe('CHAT_LIMIT_REACHED');
  });

  it("is accepted after the other party's 200 messages", async () => {
    const { driver, ride } = await createRideWithPassengerMessages(200);

    const response = await sendMessage(driver, ride);

    expect(response.status).toBe(200);
  });

  it('stays open to a suspended passenger during the ride', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'in_progress');
    await server.context.pool.query("UPDATE users SET status = 'suspended' WHERE id = $1", [
      passenger.id,
    ]);

    const response = await sendMessage(passenger, ride);

    expect(response.status).toBe(200);
  });

  it('is refused for an unrelated user', async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'accepted');

    const response = await sendMessage(await createPassenger(server), ride);

    expect(response.status).toBe(404);
  });
});

describe('reading messages', () => {
  it('keeps the order of delivery among messages of the same time', async () => {
    const { passenger, driver, ride } = await createRide(await startTestServer(), 'accepted');
    const texts = ['Oi', 'Cheguei', 'Descendo', 'Até já'];
    for (const text of texts) await sendMessage(driver, ride, { text });

    const response = await listMessages(passenger, ride);

    expect(response.body.map((message) => message.text)).toEqual(texts);
  });

  it('is refused for an unrelated user', async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'accepted');

    const response = await listMessages(await createPassenger(server), ride);

    expect(response.status).toBe(404);
  });

  it("hides a deleted user's messages from the other party", async () => {
    const { driver, ride } = await createRideWithDeletedSender();

    const response = await listMessages(driver, ride);

    expect(response.body).toEqual([]);
  });

  it("shows a deleted user's messages to operators", async () => {
    const { server, ride } = await createRideWithDeletedSender();

    const response = await listMessages(await createOperator(server), ride);

    expect(response.body).toMatchObject([{ text: TEXT }]);
  });
});
