import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateMonitor } from './types';

/** iOS is `inactive` under a system prompt or the notification centre, with the app still shown. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export const appState: AppStateMonitor = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  addListener(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      const isForeground = isForegroundStatus(status);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
