import type { RouteContract } from '@pertinho/shared';
import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './apiError';

const MAX_READ_RETRY_COUNT = 2;

export function createQueryClient(hasNetwork: () => boolean): QueryClient {
  return new QueryClient({
    // With `always`, a call made offline fails and is shown. The default would replay it later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_READ_RETRY_COUNT && hasNetwork() && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reloads the mounted queries of `routes`, whatever their input, and marks the others stale. */
export function invalidateRoutes(queryClient: QueryClient, routes: readonly RouteContract[]): void {
  for (const { path } of routes) void queryClient.invalidateQueries({ queryKey: [path] });
}
