import { formatCents, type FareRule } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { spacing } from '../../../themes';
import {
  calculateExampleFareCents,
  formatExampleRide,
  isFareUnusual,
  EXAMPLE_RIDES,
} from './exampleFares';

interface FareConfirmationProps {
  cityName: string;
  rule: FareRule;
  previousRule: FareRule | undefined;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Shows what passengers would pay under `rule` before it is saved. */
export function FareConfirmation({
  cityName,
  rule,
  previousRule,
  ...dialogProps
}: FareConfirmationProps) {
  const { t } = useTranslation();
  const isUnusual = isFareUnusual(rule, previousRule);
  const category = t(`common.category.${rule.category}`);

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('operator.fares.confirmTitle')}
      message={t('operator.fares.confirmMessage', { category, city: cityName })}
      confirmLabel={t(isUnusual ? 'operator.fares.submitUnusual' : 'operator.fares.submit')}
      cancelLabel={t('operator.fares.edit')}
      isDestructive={isUnusual}
    >
      {isUnusual && <Notice message={t('operator.fares.unusual')} />}
      {!rule.active && (
        <Notice tone="neutral" icon="eye-off-outline" message={t('operator.fares.inactiveHint')} />
      )}
      <Card style={styles.examples}>
        {EXAMPLE_RIDES.map((ride) => {
          const fareCents = calculateExampleFareCents(rule, ride);
          const previousFareCents = calculateExampleFareCents(previousRule ?? rule, ride);
          return (
            <Row key={ride.distanceM} accessible>
              <AppText variant="label" style={styles.ride}>
                {formatExampleRide(ride)}
              </AppText>
              <View style={styles.fares}>
                <AppText variant="figure" color={isUnusual ? 'error' : 'onPrimaryContainer'}>
                  {formatCents(fareCents)}
                </AppText>
                {previousFareCents !== fareCents && (
                  <AppText variant="mono" color="onSurfaceVariant">
                    {t('operator.fares.previousFare', { fare: formatCents(previousFareCents) })}
                  </AppText>
                )}
              </View>
            </Row>
          );
        })}
      </Card>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  examples: { gap: spacing.small },
  ride: { flex: 1 },
  fares: { alignItems: 'flex-end' },
});
