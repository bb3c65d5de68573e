import type { ConnectionState, RideSnapshot, TrackingUpdate } from '@pertinho/shared';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';
import {
  listChatMessages,
  selectChatSources,
  selectReceivedMessages,
  type ChatMessage,
} from '../store/chatSelectors';
import { getViewerConnectionState } from '../store/viewerConnection';
import { useAppClient } from './AppClientContext';
import { useAppState } from './useAppState';
import { useNowMs } from './useNowMs';

/** Returns the ride's messages. While it is mounted in the foreground, they count as read. */
export function useChat(): ChatMessage[] {
  const { store } = useAppClient();
  const { appState } = useDeviceServices();
  const isForeground = useSyncExternalStore(appState.addListener, appState.isForeground);
  const sources = useAppState(selectChatSources);
  const receivedCount = useAppState((state) => selectReceivedMessages(state).length);

  useEffect(() => {
    store.setState({ isChatOpen: true });
    return () => store.setState({ isChatOpen: false });
  }, [store]);

  useEffect(() => {
    if (isForeground) store.setState({ readMessageCount: receivedCount });
  }, [store, isForeground, receivedCount]);

  return useMemo(() => listChatMessages(sources), [sources]);
}

export function useConnectionState(
  tracking: TrackingUpdate | null,
  acceptedAtMs: number | null,
): ConnectionState {
  const nowMs = useNowMs();
  return useAppState((state) => getViewerConnectionState(state, { tracking, acceptedAtMs }, nowMs));
}

/** For operators: returns the live snapshot of `rideId`, or null until its room is joined. */
export function useWatchedRide(rideId: string): RideSnapshot | null {
  const { watchRide } = useAppClient();
  useEffect(() => watchRide(rideId), [watchRide, rideId]);
  return useAppState(({ watchedSnapshot }) =>
    watchedSnapshot?.ride.id === rideId ? watchedSnapshot : null,
  );
}
