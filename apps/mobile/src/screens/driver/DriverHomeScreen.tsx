import { useEffect } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppState } from '../../hooks/useAppState';
import { selectRide } from '../../store/rideSelectors';
import { useHasOpenRide } from '../common/useHasOpenRide';
import { RideSummary } from '../history/RideSummary';
import { ActiveRide } from './ActiveRide';
import { Onboarding } from './application/Onboarding';
import { ApprovalStatus } from './ApprovalStatus';
import { CancelledRide } from './CancelledRide';
import { Dashboard } from './Dashboard';
import { PaymentCollection } from './PaymentCollection';
import { useRideFocus } from './useRideFocus';

/** Selects the view from the state alone, so a restarted app opens where the driver was. */
export function DriverHomeScreen() {
  const { keepScreenAwake } = useDeviceServices();
  const profile = useAppState((state) => state.driverProfile);
  const ride = useAppState(selectRide);
  const hasOpenRide = useHasOpenRide();
  const { wasEndedByOthers } = useRideFocus();

  useEffect(() => (hasOpenRide ? keepScreenAwake() : undefined), [hasOpenRide, keepScreenAwake]);

  switch (ride?.status) {
    case 'accepted':
    case 'driver_arrived':
    case 'in_progress':
      return <ActiveRide key={ride.id} ride={ride} status={ride.status} />;
    case 'completed':
      if (!hasOpenRide) return <RideSummary ride={ride} />;
      return <PaymentCollection ride={ride} wasEndedByOthers={wasEndedByOthers} />;
    case 'cancelled':
      return <CancelledRide ride={ride} />;
  }

  if (!profile) return <Onboarding />;
  if (profile.approval === 'approved') return <Dashboard profile={profile} />;
  return <ApprovalStatus approval={profile.approval} vehicle={profile.vehicle} />;
}
