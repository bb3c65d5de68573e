import type { Tokens, User } from '@pertinho/shared';
import type { TokenManager } from '../api/tokenManager';
import { INITIAL_ACCOUNT_STATE } from '../store/appStore';
import { createStateCache } from '../store/stateCache';
import type { ClientContext } from './clientContext';

/** Decides whose tokens, cached state and queues the phone holds. */
export interface Session {
  /** Loads the last launch's session. Rejects while the storage is unreadable. */
  restore(): Promise<void>;
  start(tokens: Tokens, user: User | null): Promise<void>;
  /** Loads the queues of `user` and erases any other's. Call it before storing a new `user`. */
  openQueues(user: User | null): Promise<void>;
  /** Signs out and erases all of the user's data. */
  end(): Promise<void>;
  /** Signs out, and keeps the queues in storage for when the same user signs in again. */
  handleRevocation(): Promise<void>;
}

export function createSession(
  context: Omit<ClientContext, 'session' | 'api' | 'socket'>,
  tokens: TokenManager,
): Session {
  const { services, store, queryClient, clock, outbox, sampleQueue, http } = context;
  const stateCache = createStateCache(services.storage);
  store.subscribe(stateCache.saveChanges);

  async function openQueues(user: User | null): Promise<void> {
    const ownerId = user?.id ?? null;
    await Promise.all([outbox.open(ownerId), sampleQueue.open(ownerId)]);
    if (clock.isVerified()) return;
    const latestCommandMs = outbox.listEntries().at(-1)?.body.occurredAtMs ?? 0;
    const latestSampleMs = sampleQueue.listSamples().at(-1)?.ts ?? 0;
    await clock.restoreOffset(Math.max(latestCommandMs, latestSampleMs));
  }

  async function clearAccount(wasSessionRevoked: boolean): Promise<void> {
    http.abortRequests();
    outbox.close();
    sampleQueue.close();
    store.setState({ ...INITIAL_ACCOUNT_STATE, sessionStatus: 'signedOut', wasSessionRevoked });
    queryClient.clear();
    await Promise.all([stateCache.clear(), tokens.saveTokens(null)]);
  }

  return {
    openQueues,

    async restore() {
      const cachedState = await stateCache.readState();
      if (cachedState) {
        // The tokens are read on first use: a locked phone refuses them but still records samples.
        await openQueues(cachedState.user);
        store.setState({ ...cachedState, sessionStatus: 'signedIn' });
      } else if (!(await tokens.loadTokens())) {
        store.setState({ sessionStatus: 'signedOut' });
      }
    },

    async start(newTokens, user) {
      await openQueues(user);
      await tokens.saveTokens(newTokens);
      store.setState({ wasSessionRevoked: false });
    },

    async end() {
      await clearAccount(false);
      await openQueues(null);
    },

    async handleRevocation() {
      const { sessionStatus, accessToken } = store.getState();
      if (sessionStatus !== 'signedOut' || accessToken !== null) await clearAccount(true);
    },
  };
}
