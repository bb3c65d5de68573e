import type { RideStatus } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../themes';
import { Pill } from './Pill';

const STATUS_TONES: Record<RideStatus, Tone> = {
  requested: 'warning',
  accepted: 'success',
  driver_arrived: 'success',
  in_progress: 'success',
  completed: 'neutral',
  cancelled: 'error',
  no_driver: 'warning',
};

export function RideStatusPill({ status }: { status: RideStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.rideStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
