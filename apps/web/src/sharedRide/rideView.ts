import {
  estimateRemainingS,
  getConnectionState,
  getDisplayedMinutes,
  getRouteProgress,
  isPositionUnknown,
  isRideActive,
  type ConnectionState,
  type Language,
  type LiveSharedRide,
} from '@pertinho/shared';
import { TEXTS, type SharedRideTexts } from './texts';

interface ViewerState {
  language: Language;
  /** On the server's clock. */
  nowMs: number;
  isClientConnected: boolean;
}

/** What the page says about a live ride at one instant. */
export interface RideView {
  ride: LiveSharedRide;
  connectionState: ConnectionState;
  connectionLabel: string;
  title: string;
  subtitle: string;
  ageLabel: string | undefined;
  minutes: number | null;
  /** The share of the current route that is behind the vehicle, or null off the route. */
  progress: number | null;
}

function formatDuration(durationMs: number): string {
  const durationS = Math.max(0, Math.floor(durationMs / 1000));
  return durationS < 60 ? `${durationS} s` : `${Math.floor(durationS / 60)} min`;
}

function formatTitle(ride: LiveSharedRide, texts: SharedRideTexts): string {
  const driverName = ride.driverFirstName ?? texts.driver;
  if (ride.emergency) return texts.formatEmergency(ride.emergency.firstName);
  if (ride.status === 'accepted') return texts.formatOnTheWay(driverName);
  if (ride.status === 'driver_arrived') return texts.formatArrived(driverName);
  return ride.status === 'requested' ? texts.searching : texts.inProgress;
}

function formatEstimate(
  ride: LiveSharedRide,
  remainingS: number,
  { language, nowMs }: ViewerState,
) {
  const arrivalTime = new Date(nowMs + remainingS * 1000).toLocaleTimeString(language, {
    timeStyle: 'short',
  });
  const arrival = TEXTS[language].formatArrival(arrivalTime);
  const progress = getRouteProgress(ride);
  if (!progress) return arrival;
  const oneDecimal = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return `${(progress.remainingM / 1000).toLocaleString(language, oneDecimal)} km · ${arrival}`;
}

/** Says what is known when there is no estimate. `lastPositionAge` is set if the position is old. */
function formatSituation(ride: LiveSharedRide, texts: SharedRideTexts, lastPositionAge?: string) {
  const hasSeveralSources = ride.emergency || ride.positionSource === 'passenger';
  const sentences = [
    !isRideActive(ride.status) && texts.rideEnded,
    !ride.tracking && texts.noPosition,
    ride.tracking && hasSeveralSources && texts.positionSources[ride.positionSource],
    lastPositionAge && texts.formatLastPosition(lastPositionAge),
  ].filter(Boolean);
  const isWaiting = sentences.length === 0 && ride.status === 'driver_arrived';
  return isWaiting ? texts.waitingAtPickup : sentences.join(' ');
}

export function createRideView(
  ride: LiveSharedRide,
  viewer: ViewerState,
  previousView?: RideView,
): RideView {
  const { tracking, status } = ride;
  const { nowMs, isClientConnected } = viewer;
  const texts = TEXTS[viewer.language];
  const connectionState =
    status === 'requested' && isClientConnected && !tracking
      ? 'connected'
      : getConnectionState({ update: tracking, isClientConnected }, nowMs);
  const isPassengerLost =
    connectionState === 'locationTimeout' && ride.positionSource === 'passenger';
  const isUnknown = isPositionUnknown(connectionState);
  const ageLabel =
    tracking && isUnknown ? texts.formatAge(formatDuration(nowMs - tracking.ts)) : undefined;

  const hasEstimate = tracking && !isUnknown && !ride.emergency && status !== 'driver_arrived';
  const remainingS = hasEstimate ? estimateRemainingS(tracking, nowMs) : null;
  const previousMinutes = previousView?.ride.status === status ? previousView.minutes : null;
  return {
    ride,
    connectionState,
    connectionLabel: isPassengerLost ? texts.phoneLost : texts.connection[connectionState],
    title: formatTitle(ride, texts),
    subtitle:
      remainingS === null
        ? formatSituation(ride, texts, ageLabel)
        : formatEstimate(ride, remainingS, viewer),
    ageLabel,
    minutes: remainingS === null ? null : getDisplayedMinutes(remainingS, previousMinutes),
    progress: getRouteProgress(ride)?.fraction ?? null,
  };
}
