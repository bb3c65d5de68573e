import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { apiRoutes } from '@pertinho/shared';
import { createAppStore } from '../store/appStore';
import { selectConnectivity } from '../store/statusSelectors';
import { createHttpClient } from './httpClient';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.useRealTimers());
afterAll(() => {
  server.close();
  server.closeAllConnections();
});

/** Sends a request and returns once the server holds it. */
async function startRequest() {
  const store = createAppStore();
  const http = createHttpClient(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    store,
  );
  const result = http.sendRequest(apiRoutes.listCities);
  const [, response] = (await once(server, 'request')) as [unknown, ServerResponse];
  return { http, result, response, getConnectivity: () => selectConnectivity(store.getState()) };
}

it("rejects a refusal with the server's message and details", async () => {
  const { result, response, getConnectivity } = await startRequest();
  const error = { code: 'RATE_LIMITED', message: 'Wait a moment', retryAfterS: 30 };

  response.writeHead(429).end(JSON.stringify({ error }));

  await expect(result).rejects.toMatchObject({
    message: 'Wait a moment',
    details: { retryAfterS: 30 },
  });
  expect(getConnectivity()).toBe('online');
});

it.each([200, 404, 502])('reads an HTML page with status %i as unreachable', async (status) => {
  const { result, response, getConnectivity } = await startRequest();

  response.writeHead(status).end('<html></html>');

  await expect(result).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
  expect(getConnectivity()).toBe('unreachable');
});

it('reports a slow server from 4 s after a request until its response', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { result, response, getConnectivity } = await startRequest();

  jest.advanceTimersByTime(4_000);
  const connectivityWhileWaiting = getConnectivity();
  response.end('[]');
  await result;

  expect([connectivityWhileWaiting, getConnectivity()]).toEqual(['slow', 'online']);
});

it('does not blame the server for an aborted request', async () => {
  const { http, result, getConnectivity } = await startRequest();

  http.abortRequests();

  await expect(result).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
  expect(getConnectivity()).toBe('online');
});
