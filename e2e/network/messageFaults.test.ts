import fc from 'fast-check';
import { expect, it } from 'vitest';
import { queryRows } from '../../apps/api/test/accountFlows';
import {
  MESSAGE_FAULTS,
  startMessageRelay,
  type MessageFault,
} from '../../apps/api/test/messageRelay';
import { fetchRide } from '../../apps/api/test/rideActions';
import { listTraceTimes } from '../../apps/api/test/streamFactories';
import { startTestServer, type TestServer } from '../../apps/api/test/testServer';
import { createRideOnPhones, waitUntil, type TestPhone } from './testPhone';

const TEST_TIMEOUT_MS = 180_000;

// Each phone exchanges 60 to 150 messages in a ride. Half of them get a fault.
const faultsArbitrary = fc.array<MessageFault>(
  fc.record({
    kind: fc.oneof(fc.constant('none'), fc.constantFrom(...MESSAGE_FAULTS)),
    overtakingCount: fc.integer({ min: 1, max: 30 }),
  }),
  { minLength: 300, maxLength: 300 },
);

async function connectThroughRelay(server: TestServer, phone: TestPhone, faults: MessageFault[]) {
  const relay = await startMessageRelay(server.url, faults);
  await phone.launchApp(relay.url);
  return relay;
}

/** Retries at once, where the app would wait for its backoff. */
function drainOutbox(phone: TestPhone): Promise<void> {
  return waitUntil(async () => {
    await phone.client.reconnect();
    expect(phone.getState()).toMatchObject({ outbox: [], isSynced: true });
  });
}

/** Runs a whole ride, and returns its outcome in values that do not depend on ids or its start. */
async function runRide(server: TestServer, faults: MessageFault[]) {
  const { ride, passenger, driverPhone, passengerPhone } = await createRideOnPhones(
    server,
    'accepted',
  );
  const phones = [driverPhone, passengerPhone];
  const relays = [
    await connectThroughRelay(server, driverPhone, faults),
    await connectThroughRelay(server, passengerPhone, faults.toReversed()),
  ];
  try {
    await passengerPhone.client.sendMessage('Estou no portão');
    await drainOutbox(passengerPhone);
    server.clock.advanceTime(1_000);
    await driverPhone.client.sendMessage('A caminho');
    await driverPhone.completeRide();
    await drainOutbox(driverPhone);
    await Promise.all(relays.map((relay) => relay.endFaults()));
    await Promise.all(phones.map(drainOutbox));
  } finally {
    phones.forEach((phone) => phone.client.dispose());
    await Promise.all(relays.map((relay) => relay.stop()));
  }

  const storedRide = await fetchRide(passenger, ride.id);
  const messageRows = await queryRows(server, 'SELECT 1 FROM messages WHERE ride_id = $1', [
    ride.id,
  ]);
  return {
    finalFareCents: storedRide.finalFareCents,
    actualDistanceM: storedRide.actualDistanceM,
    actualDurationS: storedRide.actualDurationS,
    changeCount: storedRide.version - ride.version,
    messageCount: messageRows.length,
    sampleOffsetsMs: (await listTraceTimes(server, ride.id)).map((ts) => ts - ride.requestedAtMs),
    phoneStates: phones.map((phone) => ({
      rideVersion: phone.getRide()?.version,
      texts: phone.getState().messages.map(({ text }) => text),
      refusal: phone.getState().refusal,
    })),
  };
}

it(
  'gives a ride the same outcome when messages are dropped, duplicated, delayed and reordered',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const server = await startTestServer({ environment: { IP_REQUESTS_PER_MINUTE: '1000000' } });
    const expectedOutcome = await runRide(server, []);
    expect(expectedOutcome).toMatchObject({ finalFareCents: 770, changeCount: 4, messageCount: 2 });
    expect(expectedOutcome.sampleOffsetsMs).toHaveLength(44);

    await fc.assert(
      fc.asyncProperty(faultsArbitrary, async (faults) => {
        expect(await runRide(server, faults)).toEqual(expectedOutcome);
      }),
      // Timing varies between runs, so shrinking a failure would mislead.
      { seed: 20_270_108, numRuns: 12, unbiased: true, endOnFailure: true },
    );
  },
);
