import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../themes';
import { AppText } from './AppText';

interface EndpointProps {
  kind: 'pickup' | 'destination';
  address: string | undefined;
  detail: string | undefined;
}

function Endpoint({ kind, address, detail }: EndpointProps) {
  const { t } = useTranslation();
  const isPickup = kind === 'pickup';
  const text = address ?? t('common.addressRemoved');

  return (
    <View style={styles.endpoint}>
      <View style={styles.rail}>
        <View style={[styles.dot, isPickup && styles.pickupDot]} />
        {isPickup && <View style={styles.line} />}
      </View>
      <View style={[styles.text, isPickup && styles.pickupText]}>
        <AppText
          variant="bodyStrong"
          color={address ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          aria-label={`${t(`common.${kind}`)}: ${text}`}
        >
          {text}
        </AppText>
        {detail ? (
          <AppText variant="mono" color="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

interface RouteEndpointsProps {
  /** An address is undefined once the passenger's account is deleted. */
  pickup: string | undefined;
  destination: string | undefined;
  pickupDetail?: string;
  destinationDetail?: string;
}

export function RouteEndpoints({
  pickup,
  destination,
  pickupDetail,
  destinationDetail,
}: RouteEndpointsProps) {
  return (
    <View>
      <Endpoint kind="pickup" address={pickup} detail={pickupDetail} />
      <Endpoint kind="destination" address={destination} detail={destinationDetail} />
    </View>
  );
}

const styles = StyleSheet.create({
  endpoint: { flexDirection: 'row', gap: 10 },
  rail: { width: 14, alignItems: 'center', gap: 3, paddingTop: 6 },
  dot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.primary },
  pickupDot: { backgroundColor: colors.placeholder },
  line: { flex: 1, width: 2, marginBottom: -3, backgroundColor: colors.primary },
  text: { flex: 1 },
  pickupText: { paddingBottom: spacing.small },
});
