import { useRef, useState } from 'react';
import { showErrorToast } from '../components/toasts';

/**
 * Wraps the handler of a control. While a promise that `action` returned is pending, further calls
 * are ignored, so a double tap submits once. A rejection is shown as a toast.
 */
export function useAsyncAction(action: () => unknown) {
  // A second tap can arrive before the render that disables the control.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction() {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    void result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
