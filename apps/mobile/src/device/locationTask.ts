import { SAMPLE_INTERVAL_MS, type LocationSample } from '@pertinho/shared';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { colors } from '../themes';
import { toLocationSample } from './locationSample';
import type { LocationTaskHandler } from './types';

const TASK_NAME = 'pertinho-location';
// Readings are about a second apart, so the fifth can come slightly before the interval ends.
const MIN_SAMPLE_GAP_MS = SAMPLE_INTERVAL_MS - 500;
// `kCLErrorLocationUnknown`: iOS has no position yet, as in a tunnel, and keeps trying by itself.
const IOS_LOCATION_UNKNOWN_CODE = 0;

let taskHandler: LocationTaskHandler | null = null;
let lastSampleTs = -Infinity;

/** iOS ignores `timeInterval` and reports every reading. */
function throttleSamples(samples: LocationSample[]): LocationSample[] {
  const keptSamples = [];
  for (const sample of samples) {
    // The absolute value keeps samples coming after the clock steps back.
    if (Math.abs(sample.ts - lastSampleTs) < MIN_SAMPLE_GAP_MS) continue;
    lastSampleTs = sample.ts;
    keptSamples.push(sample);
  }
  return keptSamples;
}

// At module scope, because the system can run the task without mounting the app.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (error?.code === IOS_LOCATION_UNKNOWN_CODE) return;
    if (error) {
      taskHandler?.onError(
        new Error(`Location task failed with code ${error.code}: ${error.message}`),
      );
      return;
    }
    const readings = data.locations.map(toLocationSample);
    const samples = Platform.OS === 'ios' ? throttleSamples(readings) : readings;
    if (samples.length > 0) await taskHandler?.onSamples(samples);
  },
);

export function setTaskHandler(handler: LocationTaskHandler): void {
  taskHandler = handler;
}

export function startTask(notification: { title: string; body: string }): Promise<void> {
  lastSampleTs = -Infinity;
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: SAMPLE_INTERVAL_MS,
    // With the defaults of these two options, a stationary phone reports nothing.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      notificationColor: colors.primary,
    },
  });
}

export function isTaskRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export async function stopTask(): Promise<void> {
  // Stopping a task that is not registered rejects.
  if (await isTaskRunning()) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
