import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { createQueryClient } from '../api/queryClient';
import { createTokenManager } from '../api/tokenManager';
import { createAppStore, type AppStore } from '../store/appStore';
import { Outbox } from './outbox';
import { SampleQueue } from './sampleQueue';
import { ServerClock } from './serverClock';
import { createSession, type Session } from './session';
import { SocketClient } from './socketClient';
import type { ClientDeviceServices } from './types';

/** The state and the connections that the client's services share. */
export interface ClientContext {
  services: ClientDeviceServices;
  store: AppStore;
  queryClient: QueryClient;
  clock: ServerClock;
  outbox: Outbox;
  sampleQueue: SampleQueue;
  session: Session;
  http: HttpClient;
  api: ApiClient;
  socket: SocketClient;
}

export function createClientContext(apiUrl: string, services: ClientDeviceServices): ClientContext {
  const store = createAppStore();
  const queryClient = createQueryClient(() => store.getState().hasNetwork);
  const outbox = new Outbox(store, services.storage);
  const sampleQueue = new SampleQueue(services.storage);
  const clock = new ServerClock(services, (correctTime) => {
    void outbox.correctTimes(correctTime);
    void sampleQueue.correctTimes(correctTime);
  });
  const http = createHttpClient(apiUrl, store);
  const tokens = createTokenManager({
    store,
    http,
    secureStorage: services.secureStorage,
    getNowMs: clock.getNowMs,
    onSessionRevoked: () => void session.handleRevocation(),
  });
  const baseContext = { services, store, queryClient, clock, outbox, sampleQueue, http };
  const session = createSession(baseContext, tokens);
  return {
    ...baseContext,
    session,
    api: createApiClient(http, tokens),
    socket: new SocketClient(apiUrl, store, tokens, clock),
  };
}
