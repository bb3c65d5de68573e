import {
  formatCents,
  paymentMethodSchema,
  type Category,
  type PaymentMethod,
  type Quote,
} from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MapSheet } from '../../components/MapSheet';
import { RadioChips } from '../../components/RadioChips';
import { RadioTiles } from '../../components/RadioTiles';
import { CATEGORY_ICONS, PAYMENT_METHOD_ICONS } from '../../components/rideIcons';
import { RouteEndpoints } from '../../components/RouteEndpoints';
import { SectionLabel } from '../../components/SectionLabel';
import { formatDistance, formatDuration } from '../../formatting/quantities';
import { useAppState } from '../../hooks/useAppState';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../themes';

interface QuoteSheetProps {
  quote: Quote;
  canRequest: boolean;
  onRequest: (quoteId: string, category: Category, paymentMethod: PaymentMethod) => Promise<void>;
  onChangeAddresses: () => void;
  onHeightChange: (height: number) => void;
}

export function QuoteSheet({
  quote,
  canRequest,
  onRequest,
  onChangeAddresses,
  onHeightChange,
}: QuoteSheetProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const lastRide = useAppState((state) => state.snapshot?.ride);
  const [category, setCategory] = useState(lastRide?.category ?? 'car');
  const [paymentMethod, setPaymentMethod] = useState(lastRide?.paymentMethod ?? 'pix');
  const selectedOption =
    quote.options.find((option) => option.category === category) ?? quote.options[0];

  const categoryOptions = quote.options.map(
    ({ category: value, pickupEtaS, estimatedFareCents }) => ({
      value,
      label: t(`common.category.${value}`),
      icon: CATEGORY_ICONS[value],
      description:
        pickupEtaS === null
          ? t('passenger.quote.noDriverNearby')
          : t('passenger.quote.pickupEta', { duration: formatDuration(pickupEtaS) }),
      trailing: (
        <AppText variant="figure" color="onPrimaryContainer">
          {formatCents(estimatedFareCents)}
        </AppText>
      ),
    }),
  );
  const paymentOptions = paymentMethodSchema.options.map((value) => ({
    value,
    label: t(`common.paymentMethod.${value}`),
    // With icons, large labels wrap to a second row, which covers the categories.
    icon: hasLargeText ? undefined : PAYMENT_METHOD_ICONS[value],
  }));

  const footer = selectedOption && (
    <>
      <SectionLabel>{t('passenger.quote.payDirectly')}</SectionLabel>
      <RadioChips
        label={t('passenger.quote.payDirectly')}
        options={paymentOptions}
        value={paymentMethod}
        onChange={setPaymentMethod}
      />
      <Button
        label={t('passenger.quote.request', {
          category: t(`common.category.${selectedOption.category}`),
        })}
        isDisabled={!canRequest}
        style={styles.requestButton}
        onPress={() => onRequest(quote.id, selectedOption.category, paymentMethod)}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('passenger.quote.maxFare', {
          estimate: formatCents(selectedOption.estimatedFareCents),
          amount: formatCents(selectedOption.maxFareCents),
        })}
      </AppText>
    </>
  );

  return (
    <MapSheet footer={footer} onHeightChange={onHeightChange}>
      <Pressable
        role="button"
        accessibilityHint={t('passenger.quote.changeAddresses')}
        style={({ pressed }) => [styles.route, pressed && styles.pressed]}
        onPress={onChangeAddresses}
      >
        <View style={styles.endpoints}>
          <RouteEndpoints pickup={quote.pickup.label} destination={quote.destination.label} />
        </View>
        <View style={styles.figures}>
          <AppText variant="mono" color="onSurfaceVariant">
            {formatDistance(quote.distanceM)}
          </AppText>
          <AppText variant="mono" color="onSurfaceVariant">
            {formatDuration(quote.durationS)}
          </AppText>
        </View>
      </Pressable>
      <RadioTiles
        label={t('passenger.quote.category')}
        options={categoryOptions}
        value={selectedOption?.category}
        onChange={setCategory}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', gap: spacing.gap },
  pressed: { opacity: 0.55 },
  endpoints: { flex: 1 },
  figures: { alignItems: 'flex-end', justifyContent: 'space-around' },
  requestButton: { marginTop: spacing.tiny },
});
