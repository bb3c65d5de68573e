import { getDistanceM, hasLowAccuracy, type LocationSample } from '@pertinho/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';

// More than the GPS noise of a stationary phone, which therefore causes no render.
const DEFAULT_MIN_DISTANCE_M = 10;

/** Returns the phone's position, or null until it has one. It uses GPS only on a focused screen. */
export function useOwnPosition({
  minDistanceM = DEFAULT_MIN_DISTANCE_M,
} = {}): LocationSample | null {
  const { location } = useDeviceServices();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<LocationSample | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    let reportedSample: LocationSample | null = null;
    return location.watchPosition((sample) => {
      const isUnchanged =
        reportedSample &&
        getDistanceM(reportedSample, sample) < minDistanceM &&
        hasLowAccuracy(reportedSample) === hasLowAccuracy(sample);
      if (isUnchanged) return;
      reportedSample = sample;
      setPosition(sample);
    });
  }, [location, isFocused, minDistanceM]);

  return position;
}
