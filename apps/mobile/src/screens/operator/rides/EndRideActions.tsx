import { apiRoutes, formatCents, type Ride } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/toasts';
import { useApiMutation } from '../../../hooks/apiHooks';
import { spacing } from '../../../themes';
import { DecisionSheet } from '../DecisionSheet';

type EndAction = 'cancel' | 'finish';

export function EndRideActions({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<EndAction | null>(null);
  const mutation = useApiMutation(apiRoutes.endRide, {
    invalidates: [apiRoutes.getRideReview, apiRoutes.listActiveRides],
  });

  async function endRide(action: EndAction, reason: string) {
    await mutation.mutateAsync({ params: { rideId: ride.id }, body: { action, reason } });
    showToast(t(`operator.rides.${action}.done`));
  }

  return (
    <Row gap={spacing.small}>
      <Button
        variant="dangerSecondary"
        size="small"
        icon="close"
        label={t('operator.rides.cancel.action')}
        style={styles.action}
        onPress={() => setSelectedAction('cancel')}
      />
      {ride.driver && (
        <Button
          variant="secondary"
          size="small"
          icon="flag-checkered"
          label={t('operator.rides.finish.action')}
          style={styles.action}
          onPress={() => setSelectedAction('finish')}
        />
      )}
      {selectedAction && (
        <DecisionSheet
          decision={`rides.${selectedAction}`}
          textValues={{ fare: formatCents(ride.estimatedFareCents) }}
          onSubmit={(reason) => endRide(selectedAction, reason)}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
