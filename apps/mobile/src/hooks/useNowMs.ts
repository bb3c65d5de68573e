import { useEffect, useState } from 'react';
import { useAppClient } from './AppClientContext';

/** Returns the server's time and renders again every `intervalMs`. */
export function useNowMs(intervalMs = 1_000): number {
  const { getNowMs } = useAppClient();
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getNowMs, intervalMs]);

  return nowMs;
}
