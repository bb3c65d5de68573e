import { apiRoutes, getDistanceM, type Address, type Position, type Ride } from '@pertinho/shared';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatVehicle } from '../../formatting/names';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAppState } from '../../hooks/useAppState';
import { useUser } from '../../hooks/UserContext';
import type { AppState } from '../../store/appStore';
import { selectIsDisconnected } from '../../store/statusSelectors';

const MAX_ADDRESS_DISTANCE_M = 50;

/** Returns the newer of the phone's own sample and the vehicle's last known position. */
function selectLastPosition({ lastSample, snapshot }: AppState): Position | undefined {
  const tracking = snapshot?.tracking;
  const newest = tracking && tracking.ts > (lastSample?.ts ?? 0) ? tracking : lastSample;
  return newest ? { lat: newest.lat, lng: newest.lng } : undefined;
}

function keepNearbyAddress(address?: Address, position?: Position): Address | undefined {
  if (!address || !position) return undefined;
  return getDistanceM(address, position) <= MAX_ADDRESS_DISTANCE_M ? address : undefined;
}

/** Returns what to tell the police: as lines for the screen, and as the text of an SMS. */
export function usePoliceDetails(ride: Ride) {
  const { t } = useTranslation();
  const otherRole = useUser().role === 'driver' ? 'passenger' : 'driver';
  const position = useAppState(selectLastPosition);
  const isDisconnected = useAppState(selectIsDisconnected);
  const { data: address } = useApiQuery(apiRoutes.reverseGeocode, position && { query: position }, {
    enabled: position !== undefined && !isDisconnected,
    // Offline, the name of a distant, earlier position would stay on the screen and mislead.
    placeholderData: isDisconnected
      ? (previous) => keepNearbyAddress(previous, position)
      : keepPreviousData,
  });

  const coordinates = position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
  const location = address
    ? [address.label, address.detail].filter(Boolean).join(', ')
    : coordinates;
  const name = ride[otherRole]?.name;
  const vehicle =
    ride.vehicle && `${formatVehicle(ride.vehicle)} ${ride.vehicle.colour.toLowerCase()}`;
  const lines = [
    location && t('ride.emergency.lastLocation', { location }),
    ride.destination && t('ride.emergency.destination', { address: ride.destination.label }),
    name && t('ride.emergency.party', { role: t(`common.role.${otherRole}`), name }),
  ].filter(Boolean);

  const smsLines = [
    t('ride.emergency.sms'),
    vehicle && `${vehicle}, ${ride.vehicle?.plate}`,
    ...lines,
    address && coordinates,
  ];
  return { vehicle, lines, smsText: smsLines.filter(Boolean).join('\n') };
}
