import { getCurrentLeg } from '@pertinho/shared';
import { useAppState } from '../../hooks/useAppState';
import { selectRide } from '../../store/rideSelectors';
import { RideSummary } from '../history/RideSummary';
import { BookingHome } from './BookingHome';
import { LiveRide } from './LiveRide';
import { SearchingRide } from './SearchingRide';
import { UnservedRide } from './UnservedRide';

/** Shows the home map, or the stage that the current ride has reached. */
export function PassengerHomeScreen() {
  const ride = useAppState(selectRide);
  if (!ride?.pickup || !ride.destination || ride.cancelledBy === 'passenger') {
    return <BookingHome />;
  }

  const endpoints = { pickup: ride.pickup, destination: ride.destination };
  const leg = getCurrentLeg(ride.status);
  if (leg) return <LiveRide ride={ride} leg={leg} target={endpoints[leg]} />;
  if (ride.status === 'requested') return <SearchingRide ride={ride} {...endpoints} />;
  if (ride.status === 'completed') return <RideSummary ride={ride} />;
  return <UnservedRide ride={ride} {...endpoints} />;
}
