import { formatCents, type Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { PAYMENT_METHOD_ICONS } from '../../components/rideIcons';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { getDifferingCollectedCents, getPaymentState } from './endedRide';

interface FareRowProps {
  label: string;
  /** Null hides the row. */
  fareCents: number | null;
  isEmphasized?: boolean;
}

function FareRow({ label, fareCents, isEmphasized = false }: FareRowProps) {
  if (fareCents === null) return null;

  return (
    <Row accessible>
      <AppText
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'figure' : 'figureSmall'}
        color={isEmphasized ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      >
        {formatCents(fareCents)}
      </AppText>
    </Row>
  );
}

export function PaymentDetails({ ride }: { ride: Ride }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t('history.payment.title')}</SectionLabel>
      <Card>
        <ListRow
          icon={PAYMENT_METHOD_ICONS[ride.paymentMethod]}
          tone={ride.paymentConfirmed ? 'success' : 'warning'}
          title={t(`common.paymentMethod.${ride.paymentMethod}`)}
          subtitle={t(`history.payment.${getPaymentState(ride)}`)}
        />
        <Divider />
        <FareRow label={t('history.payment.estimatedFare')} fareCents={ride.estimatedFareCents} />
        <FareRow
          label={t('history.payment.finalFare')}
          fareCents={ride.finalFareCents}
          isEmphasized
        />
        <FareRow
          label={t('history.payment.collectedFare')}
          fareCents={getDifferingCollectedCents(ride)}
          isEmphasized
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
