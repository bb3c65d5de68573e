import { SAMPLE_INTERVAL_MS, apiRoutes, type RideStatus } from '@pertinho/shared';
import { expect, onTestFinished, vi } from 'vitest';
import { callApi } from '../../apps/api/test/apiClient';
import { startLoopbackProxy } from '../../apps/api/test/loopbackProxy';
import { createRide } from '../../apps/api/test/rideFactories';
import type { TcpProxy } from '../../apps/api/test/tcpProxy';
import { getTestPosition } from '../../apps/api/test/testCity';
import type { TestServer } from '../../apps/api/test/testServer';
import type { TestUser } from '../../apps/api/test/userFactories';
import { createAppClient } from '../../apps/mobile/src/services/appClient';
import type { AppClient } from '../../apps/mobile/src/services/types';
import type { AppState } from '../../apps/mobile/src/store/appStore';
import { selectRide } from '../../apps/mobile/src/store/rideSelectors';
import { createFakeDeviceServices } from '../../apps/mobile/test/fakeDeviceServices';

/** Repeats `assertion` until it passes. Under fake timers it also advances them in real time. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}

/** The app's real client on a fake phone, which reaches the server through its own proxy. */
export class TestPhone {
  readonly services = createFakeDeviceServices();
  client!: AppClient;

  constructor(
    private readonly server: TestServer,
    readonly proxy: TcpProxy,
  ) {
    const { clock } = this.services;
    const bootTimeMs = server.clock.getNowMs();
    clock.getMonotonicTimeMs = () => server.clock.getNowMs() - bootTimeMs;
    clock.getWallTimeMs = () => server.clock.getNowMs() + clock.wallOffsetMs;
  }

  getState(): AppState {
    return this.client.store.getState();
  }

  getRide() {
    return selectRide(this.getState());
  }

  /** Kills the running app, if any, and launches it again on the same storage. */
  async launchApp(apiUrl = this.proxy.url): Promise<void> {
    this.client?.dispose();
    this.client = createAppClient({ apiUrl, services: this.services });
    await waitUntil(() => expect(this.getState().sessionStatus).not.toBe('loading'));
  }

  async signIn({ phone }: Pick<TestUser, 'phone'>): Promise<void> {
    await this.client.callRoute(apiRoutes.requestCode, { body: { phone } });
    await this.client.signIn({ phone, code: this.server.smsGateway.getLastCode(phone) });
  }

  /** Resolves once the socket receives the user's events and the state has been loaded after it. */
  async waitForConnection(): Promise<void> {
    const offerId = crypto.randomUUID();
    await waitUntil(() => {
      const { user, closedOfferId } = this.getState();
      this.server.context.realtime.emitToUser(user!.id, 'offer:closed', { offerId });
      expect(closedOfferId).toBe(offerId);
    });
    await this.client.reconnect();
  }

  waitForEmptyOutbox(): Promise<void> {
    return waitUntil(() => expect(this.getState().outbox).toEqual([]));
  }

  waitForRideStatus(status: RideStatus): Promise<void> {
    return waitUntil(() => expect(this.getState().snapshot?.ride.status).toBe(status));
  }

  /** Lets 5 s pass and runs the location task. Returns the server's time of the reading. */
  async runLocationTask(eastM: number, northM = 0): Promise<number> {
    this.server.clock.advanceTime(SAMPLE_INTERVAL_MS);
    const ts = this.services.clock.getWallTimeMs();
    const reading = { ...getTestPosition(eastM, northM), ts, accuracyM: 8 };
    await this.services.location.emitTaskSamples([reading]);
    return this.server.clock.getNowMs();
  }

  /** Drives east through the centre at 10 m/s. Returns the server's time of each reading. */
  async driveEast(fromEastM: number, toEastM: number): Promise<number[]> {
    const sampleTimes = [];
    for (let eastM = fromEastM + 50; eastM <= toEastM; eastM += 50) {
      sampleTimes.push(await this.runLocationTask(eastM));
    }
    return sampleTimes;
  }

  /** Drives 600 m to the pickup and 1.6 km from it, and taps each button up to the payment. */
  async completeRide(): Promise<number[]> {
    const pickupLegTimes = await this.driveEast(-600, 0);
    await this.client.sendRideCommand({ type: 'arrive' });
    await this.client.sendRideCommand({ type: 'start' });
    const destinationLegTimes = await this.driveEast(0, 1600);
    await this.client.sendRideCommand({ type: 'finish' });
    await this.client.sendRideCommand({ type: 'confirmPayment' });
    return [...pickupLegTimes, ...destinationLegTimes];
  }
}

/** The handler of an aborted request runs on, and would fail if the server stopped meanwhile. */
async function waitForIdleServer(server: TestServer): Promise<void> {
  const { pool } = server.context;
  await callApi(server, apiRoutes.checkReadiness);
  await waitUntil(() => expect(pool.idleCount).toBe(pool.totalCount));
}

export async function createPhone(server: TestServer): Promise<TestPhone> {
  const phone = new TestPhone(server, await startLoopbackProxy(Number(new URL(server.url).port)));
  await phone.launchApp();
  onTestFinished(async () => {
    phone.client.dispose();
    await waitForIdleServer(server);
  });
  return phone;
}

export async function connectPhone(server: TestServer, user: TestUser): Promise<TestPhone> {
  const phone = await createPhone(server);
  await phone.signIn(user);
  await phone.waitForConnection();
  return phone;
}

/** Creates a tracked ride with both parties signed in on connected phones. */
export async function createRideOnPhones(...parameters: Parameters<typeof createRide>) {
  const [server] = parameters;
  const { passenger, driver, ride } = await createRide(...parameters);
  await server.context.tracking.publishRideChange(ride.id);
  const passengerPhone = await connectPhone(server, passenger);
  const driverPhone = await connectPhone(server, driver);
  return { ride, passenger, driver, passengerPhone, driverPhone };
}

/** From now on, timers that the app and the server set fire only when the test advances them. */
export function installFakeTimers(): void {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}
