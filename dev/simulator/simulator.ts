import { setTimeout as delay } from 'node:timers/promises';
import { startTcpProxy } from '@pertinho/api/test/tcpProxy';
import {
  decodePolyline,
  movePosition,
  type Address,
  type Category,
  type Position,
} from '@pertinho/shared';
import type { DevServer } from '../devServer';
import { seedApprovedDriver, seedUser } from '../seed/accountSeed';
import type { ApiSession } from '../seed/apiSession';
import { listLandmarks } from '../seed/landmarks';
import { SIMULATED_DRIVERS, SIMULATED_PASSENGER } from '../seed/samplePeople';
import { SimulatedDriver } from './simulatedDriver';
import { SimulatedPassenger } from './simulatedPassenger';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';
import type { SimulatorSettings } from './simulatorSettings';

const STEP_INTERVAL_MS = 500;
const CRUISE_RADIUS_M = 450;

export interface Simulator {
  settings: SimulatorSettings;
  updateSettings(changes: Partial<SimulatorSettings>): void;
  takeDetour(): Promise<void>;
  stop(): Promise<void>;
}

/** Returns an online driver whom the simulator does not control. */
async function findManualDriver({ context }: DevServer) {
  const { rows } = await context.pool.query<Position & { category: Category; isIdle: boolean }>(
    `SELECT lat, lng, category,
       NOT EXISTS (SELECT FROM rides WHERE driver_id = users.id AND closed_at IS NULL) AS "isIdle"
     FROM driver_profiles JOIN user_positions USING (user_id)
       JOIN users ON users.id = user_id JOIN vehicles ON driver_id = user_id
     WHERE online AND sampled_at > now() - interval '30 seconds' AND phone <> ALL ($1)`,
    [SIMULATED_DRIVERS.map((driver) => driver.phone)],
  );
  return rows[0];
}

/** Bases the driver at a landmark: the first drivers near the centre, the last on the outskirts. */
function createDriver(
  server: DevServer,
  phone: SimulatedPhone,
  landmarks: Address[],
  index: number,
) {
  const landmarkIndex = Math.floor(landmarks.length * (index / SIMULATED_DRIVERS.length) ** 1.5);
  const startPosition = landmarks[landmarkIndex] ?? server.city.center;
  return new SimulatedDriver({
    phone,
    startPosition,
    pickCruiseTarget: () => movePosition(startPosition, CRUISE_RADIUS_M, Math.random() * 360),
    planPath: (origin, target) =>
      server.context.routePlanner.planRoute(server.city.id, origin, target).then(
        (route) => decodePolyline(route.polyline),
        () => [],
      ),
  });
}

async function repeatStep(runStep: () => Promise<void>, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runStep().catch((error: Error) => console.warn(`[simulator] ${error.message}`));
    await delay(STEP_INTERVAL_MS);
  }
}

export async function startSimulator(server: DevServer, operator: ApiSession): Promise<Simulator> {
  const settings = { isNetworkCut: false, isGpsDegraded: false, isPassengerEnabled: true };
  const landmarks = await listLandmarks(server);
  const driverProxy = await startTcpProxy(server.port);
  const driverPhones: SimulatedPhone[] = [];
  for (const person of SIMULATED_DRIVERS) {
    const { tokens } = await seedApprovedDriver(server, operator, person);
    driverPhones.push(createSimulatedPhone(driverProxy.url, tokens));
  }
  const drivers = driverPhones.map((phone, index) => createDriver(server, phone, landmarks, index));
  const { tokens } = await seedUser(server, 'passenger', SIMULATED_PASSENGER);
  const passengerPhone = createSimulatedPhone(server.url, tokens);
  const passenger = new SimulatedPassenger(passengerPhone, landmarks);

  // The simulated drivers go offline while a developer drives, so that every request is theirs.
  let isAvailable = true;
  const stopController = new AbortController();
  const loops = [
    repeatStep(async () => {
      const manualDriver = await findManualDriver(server);
      isAvailable = !manualDriver;
      await passenger.runStep(
        settings.isPassengerEnabled && manualDriver?.isIdle ? manualDriver : undefined,
      );
    }, stopController.signal),
    ...drivers.map((driver) =>
      repeatStep(() => driver.runStep({ ...settings, isAvailable }), stopController.signal),
    ),
  ];

  return {
    settings,
    updateSettings(changes) {
      Object.assign(settings, changes);
      if (settings.isNetworkCut) driverProxy.cut();
      else driverProxy.restore();
      for (const { services } of driverPhones) services.network.setOnline(!settings.isNetworkCut);
    },
    async takeDetour() {
      await Promise.all(drivers.map((driver) => driver.takeDetour()));
    },
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      for (const { client } of [...driverPhones, passengerPhone]) client.dispose();
      driverProxy.close();
    },
  };
}
