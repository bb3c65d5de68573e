import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 700;

/**
 * Returns true for a moment after mounting and after each change of `stepKey`. Each step of a ride
 * puts its button where the previous one was, so the second tap of a double tap would skip a step.
 */
export function useIsInputLocked(stepKey: string): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(stepKey), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return unlockedKey !== stepKey;
}
