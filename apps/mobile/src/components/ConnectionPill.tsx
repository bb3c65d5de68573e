import type { ConnectionState } from '@pertinho/shared';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const APPEARANCES: Record<ConnectionState, Omit<ComponentProps<typeof Pill>, 'label'>> = {
  connected: { tone: 'success', hasLiveDot: true },
  lowAccuracy: { tone: 'warning', icon: 'crosshairs-question' },
  stale: { tone: 'neutral', icon: 'sync' },
  locationTimeout: { tone: 'warning', icon: 'signal-off' },
  clientDisconnected: { tone: 'warning', icon: 'wifi-off' },
};

export function ConnectionPill({ state }: { state: ConnectionState }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.connectionState.${state}`)} {...APPEARANCES[state]} />;
}
