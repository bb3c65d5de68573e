import { useEffect } from 'react';
import { showToast } from '../components/toasts';
import { useAppClient } from './AppClientContext';
import { useAppState } from './useAppState';

/** Reports a queued command that the server refused, whichever screen is open by then. */
export function useRefusalToast(): void {
  const { dismissRefusal } = useAppClient();
  const message = useAppState((state) => state.refusal?.message);

  useEffect(() => {
    if (!message) return;
    showToast(message, 'error');
    dismissRefusal();
  }, [message, dismissRefusal]);
}
