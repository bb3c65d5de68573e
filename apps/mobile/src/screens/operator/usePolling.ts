import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 5_000;

/** Returns the options of a query whose changes no socket event reports. A covered screen pauses. */
export function usePolling() {
  return { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
