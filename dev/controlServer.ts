import { once } from 'node:events';
import type { Server } from 'node:http';
import cors from 'cors';
import express from 'express';
import type { LoggingSmsGateway } from './fakes/loggingSmsGateway';
import type { Simulator } from './simulator/simulator';
import {
  CONTROL_PORT,
  simulatorSettingsSchema,
  type ControlState,
} from './simulator/simulatorSettings';

const SMS_MESSAGE_COUNT = 3;

/** Serves the preview's dev panel: the latest SMS messages and the simulator's fault controls. */
export async function startControlServer(
  simulator: Simulator,
  smsGateway: LoggingSmsGateway,
): Promise<Server> {
  const app = express().use(
    cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }),
    express.json(),
  );

  app.get('/state', (_request, response) => {
    const smsMessages = smsGateway.messages.slice(-SMS_MESSAGE_COUNT).reverse();
    response.json({ settings: simulator.settings, smsMessages } satisfies ControlState);
  });
  app.post('/settings', (request, response) => {
    simulator.updateSettings(simulatorSettingsSchema.partial().parse(request.body));
    response.sendStatus(204);
  });
  app.post('/detour', async (_request, response) => {
    await simulator.takeDetour();
    response.sendStatus(204);
  });

  const server = app.listen(CONTROL_PORT, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
