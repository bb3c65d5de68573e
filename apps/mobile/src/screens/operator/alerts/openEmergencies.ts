import { apiRoutes, type Alert } from '@pertinho/shared';
import { useApiList } from '../../../hooks/apiHooks';
import type { AppClient } from '../../../services/types';

const OPEN_ALERTS_INPUT = { query: { state: 'open' } } as const;

// Socket events report each change. This covers a network that blocks the socket.
const FALLBACK_POLL_INTERVAL_MS = 15_000;

/** Returns the unhandled emergencies, newest first. */
export function useOpenEmergencies(): Alert[] {
  const { items } = useApiList(apiRoutes.listAlerts, OPEN_ALERTS_INPUT, {
    refetchInterval: FALLBACK_POLL_INTERVAL_MS,
  });
  return items.filter((alert) => alert.kind === 'emergency');
}

/** Resolves to undefined if no emergency is open or the request fails. */
export async function fetchNewestEmergency(client: AppClient): Promise<Alert | undefined> {
  const page = await client.callRoute(apiRoutes.listAlerts, OPEN_ALERTS_INPUT).catch(() => null);
  return page?.items.find((alert) => alert.kind === 'emergency');
}
