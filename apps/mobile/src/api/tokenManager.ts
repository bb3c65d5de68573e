import { apiRoutes, type Tokens } from '@pertinho/shared';
import type { KeyValueStorage } from '../device/types';
import type { AppStore } from '../store/appStore';
import { createStoredValue } from '../store/storedValue';
import { createClientError, hasErrorCode } from './apiError';
import type { HttpClient } from './httpClient';

export const TOKENS_KEY = 'pertinho.tokens';
const REFRESH_MARGIN_MS = 60_000;

interface TokenManagerOptions {
  store: AppStore;
  http: HttpClient;
  secureStorage: KeyValueStorage;
  getNowMs(): number;
  onSessionRevoked(): void;
}

export type TokenManager = ReturnType<typeof createTokenManager>;

export function createTokenManager(options: TokenManagerOptions) {
  const { store, http, secureStorage, getNowMs, onSessionRevoked } = options;
  const storedTokens = createStoredValue(
    secureStorage,
    TOKENS_KEY,
    apiRoutes.refreshTokens.response,
  );
  /** Undefined until secure storage has been read. */
  let tokens: Tokens | null | undefined;
  let pendingRefresh: Promise<string> | null = null;

  function setTokens(newTokens: Tokens | null): void {
    tokens = newTokens;
    store.setState({ accessToken: newTokens?.accessToken ?? null });
  }

  /** Rejects while secure storage is locked; the next call reads it again. */
  async function loadTokens(): Promise<Tokens | null> {
    const loadedTokens = tokens === undefined ? await storedTokens.read() : tokens;
    if (tokens === undefined) setTokens(loadedTokens);
    return tokens ?? null;
  }

  async function requireTokens(): Promise<Tokens> {
    const currentTokens = await loadTokens();
    if (currentTokens) return currentTokens;
    onSessionRevoked();
    throw createClientError('SIGNED_OUT');
  }

  async function saveTokens(newTokens: Tokens | null): Promise<void> {
    setTokens(newTokens);
    await (newTokens ? storedTokens.write(newTokens) : storedTokens.remove());
  }

  async function requestTokens(refreshToken: string): Promise<string> {
    try {
      const newTokens = await http.sendRequest(apiRoutes.refreshTokens, { body: { refreshToken } });
      await saveTokens(newTokens);
      return newTokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'REFRESH_TOKEN_INVALID')) onSessionRevoked();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Returns the successor of `staleAccessToken`. Concurrent callers share one request. */
  async function refreshAccessToken(staleAccessToken: string): Promise<string> {
    const { accessToken, refreshToken } = await requireTokens();
    if (accessToken !== staleAccessToken) return accessToken;
    pendingRefresh ??= requestTokens(refreshToken);
    return pendingRefresh;
  }

  /** Returns an access token that is valid for at least another minute. */
  async function getAccessToken(): Promise<string> {
    const { accessToken, accessTokenExpiresAtMs } = await requireTokens();
    const isExpiring = accessTokenExpiresAtMs - getNowMs() < REFRESH_MARGIN_MS;
    return isExpiring ? refreshAccessToken(accessToken) : accessToken;
  }

  return { loadTokens, saveTokens, getAccessToken, refreshAccessToken };
}
