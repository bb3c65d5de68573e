import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { appState } from './appState';
import type { NetworkMonitor, NetworkState } from './types';

function toNetworkState({ isConnected }: NetInfoState): NetworkState {
  return { isConnected: isConnected !== false };
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server. The client checks `/health/live` itself, and only
  // after a request or a heartbeat has failed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let state: NetworkState = { isConnected: true };
  NetInfo.addEventListener((netInfoState) => {
    state = toNetworkState(netInfoState);
  });
  // iOS does not report a change that happened while the app was suspended.
  appState.addListener((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    getState: () => state,
    addListener: (listener) =>
      NetInfo.addEventListener((netInfoState) => listener(toNetworkState(netInfoState))),
  };
}
