import { useAppState } from '../../hooks/useAppState';
import { useUser } from '../../hooks/UserContext';
import { isRideOpen, selectRide } from '../../store/rideSelectors';

export function useHasOpenRide(): boolean {
  const { role } = useUser();
  return useAppState((state) => {
    const ride = selectRide(state);
    return ride !== null && isRideOpen(ride, role);
  });
}
