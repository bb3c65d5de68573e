import { apiRoutes } from '@pertinho/shared';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from './types';

// The socket's heartbeat detects an outage within 10 s, so a reachable server needs few checks.
const CHECK_INTERVAL_WHILE_REACHABLE_MS = 5 * 60_000;
const CHECK_INTERVAL_WHILE_UNREACHABLE_MS = 10_000;
const CHECK_TIMEOUT_MS = 10_000;

function toNetworkState({ isConnected, isInternetReachable }: NetInfoState): NetworkState {
  return { isConnected: isConnected !== false, isServerReachable: isInternetReachable ?? null };
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: apiUrl + apiRoutes.checkLiveness.path,
    reachabilityLongTimeout: CHECK_INTERVAL_WHILE_REACHABLE_MS,
    reachabilityShortTimeout: CHECK_INTERVAL_WHILE_UNREACHABLE_MS,
    reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
    useNativeReachability: false,
  });

  let state: NetworkState = { isConnected: true, isServerReachable: null };
  NetInfo.addEventListener((netInfoState) => {
    state = toNetworkState(netInfoState);
  });

  return {
    getState: () => state,
    addListener: (listener) =>
      NetInfo.addEventListener((netInfoState) => listener(toNetworkState(netInfoState))),
  };
}
