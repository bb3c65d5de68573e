import {
  LOCATION_TIMEOUT_MS,
  type LiveSharedRide,
  type LocationSample,
  type Ride,
  type RideSnapshot,
  type TrackingUpdate,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { findLastSample } from '../../database/repositories/locations';
import { type LiveLink } from '../../database/repositories/shareLinks';
import { listTraceSamples } from '../../database/repositories/traces';
import { INITIAL_TRACKING_STATE, applySample } from '../tracking/trackingState';

type SharedPosition = Pick<LiveSharedRide, 'tracking' | 'positionSource'>;

function toTrackingUpdate(sample: LocationSample | null | undefined): TrackingUpdate | null {
  return sample ? applySample(INITIAL_TRACKING_STATE, sample, sample.ts).state.update : null;
}

/** Returns `preferred`, unless its phone has timed out and `fallback` has a newer position. */
function selectPosition(preferred: SharedPosition, fallback: SharedPosition, nowMs: number) {
  const preferredAtMs = preferred.tracking?.ts ?? 0;
  const hasTimedOut = nowMs - preferredAtMs >= LOCATION_TIMEOUT_MS;
  return hasTimedOut && (fallback.tracking?.ts ?? 0) > preferredAtMs ? fallback : preferred;
}

/** Ignores a position from before `sinceMs`, which the link's holder has no right to see. */
async function findPhoneUpdate({ pool }: AppContext, userId: string, sinceMs: number) {
  const sample = await findLastSample(pool, userId);
  return sample && sample.ts >= sinceMs ? toTrackingUpdate(sample) : null;
}

/** A Finish that is delivered late leaves later samples in the trace. The link must not show them. */
async function findLastRideUpdate({ pool }: AppContext, ride: Ride) {
  const trace = await listTraceSamples(pool, ride.id, { toMs: ride.endedAtMs ?? undefined });
  return toTrackingUpdate(trace.at(-1));
}

export async function findShareLinkPosition(
  context: AppContext,
  { ride, tracking }: RideSnapshot,
): Promise<SharedPosition> {
  const driverPosition: SharedPosition = { tracking, positionSource: 'driver' };
  if (ride.startedAtMs === null) return driverPosition;
  const passengerUpdate = await findPhoneUpdate(context, ride.passenger.id, ride.startedAtMs);
  return selectPosition(
    driverPosition,
    { tracking: passengerUpdate, positionSource: 'passenger' },
    context.clock.getNowMs(),
  );
}

export async function findEmergencyPosition(
  context: AppContext,
  { ride, tracking }: RideSnapshot,
  userId: string,
  alertSample: LiveLink['alertSample'],
): Promise<SharedPosition> {
  const positionSource = userId === ride.passenger.id ? 'passenger' : 'driver';
  if (positionSource === 'driver' && tracking) return { tracking, positionSource };

  const phoneUpdate = await findPhoneUpdate(context, userId, alertSample?.ts ?? ride.requestedAtMs);
  const driverUpdate = tracking ?? (await findLastRideUpdate(context, ride));
  return selectPosition(
    { tracking: phoneUpdate ?? toTrackingUpdate(alertSample), positionSource },
    { tracking: driverUpdate, positionSource: 'driver' },
    context.clock.getNowMs(),
  );
}
