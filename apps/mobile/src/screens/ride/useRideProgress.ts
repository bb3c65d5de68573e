import {
  estimateRemainingS,
  getDisplayedMinutes,
  getRouteProgress,
  isPositionUnknown,
  type ConnectionState,
  type RideSnapshot,
} from '@pertinho/shared';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useNowMs } from '../../hooks/useNowMs';

interface RideProgressInput extends Pick<RideSnapshot, 'route' | 'tracking'> {
  connectionState: ConnectionState;
}

export interface RideProgress {
  /** `minutes` and `arrivalAtMs` are null while there is no ETA. */
  minutes: number | null;
  arrivalAtMs: number | null;
  remainingM: number | null;
  /** The part of the leg that is done, from 0 to 1. */
  fraction: number;
}

type ShownValues = Pick<RideProgress, 'minutes' | 'remainingM'> & { legLengthM: number };
const INITIAL_VALUES: ShownValues = { minutes: null, remainingM: null, legLengthM: 0 };

/** Returns the figures of the current leg. They hold steady through noise and rerouting. */
export function useRideProgress({
  route,
  tracking,
  connectionState,
}: RideProgressInput): RideProgress {
  const nowMs = useNowMs();
  const leg = route?.leg;
  const [shown, setShown] = useState({ ...INITIAL_VALUES, leg });
  const previous = shown.leg === leg ? shown : INITIAL_VALUES;

  const hasPosition = tracking && !isPositionUnknown(connectionState);
  const remainingS = hasPosition ? estimateRemainingS(tracking, nowMs) : null;
  const minutes = remainingS === null ? null : getDisplayedMinutes(remainingS, previous.minutes);
  const remainingM = getRouteProgress({ route, tracking })?.remainingM ?? previous.remainingM;
  // A new route starts at the vehicle, so its own length would send the bar back to zero.
  const legLengthM = Math.max(previous.legLengthM, route?.lengthM ?? 0);

  const values = { leg, minutes, remainingM, legLengthM };
  if (!shallow(values, shown)) setShown(values);

  return {
    minutes,
    remainingM,
    arrivalAtMs: remainingS === null ? null : nowMs + remainingS * 1000,
    fraction: remainingM === null ? 0 : 1 - remainingM / legLengthM,
  };
}
