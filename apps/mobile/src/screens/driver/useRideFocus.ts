import { useEffect, useState } from 'react';
import { useAppClient } from '../../hooks/AppClientContext';
import { useOpenSection } from '../../navigation/useOpenSection';
import { describeStatusChange } from '../../services/rideNotifications';
import { selectRide } from '../../store/rideSelectors';

/**
 * Returns to the home screen when a ride begins and when someone other than the driver ends it.
 * `wasEndedByOthers` is true from the second case until the next ride.
 */
export function useRideFocus() {
  const { store } = useAppClient();
  const openSection = useOpenSection();
  const [wasEndedByOthers, setWasEndedByOthers] = useState(false);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const ride = selectRide(state);
        const previousRide = selectRide(previousState);
        const isNewRide = ride?.id !== previousRide?.id;
        if (!ride || (!isNewRide && ride.status === previousRide?.status)) return;

        const isEndedByOthers = describeStatusChange(ride, 'driver') !== null;
        setWasEndedByOthers(isEndedByOthers);
        if (isNewRide || isEndedByOthers) openSection('Home');
      }),
    [store, openSection],
  );

  return { wasEndedByOthers };
}
