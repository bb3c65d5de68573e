import { formatCents, type Ride, type RideParty } from '@pertinho/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatPartyName } from '../formatting/names';
import { spacing } from '../themes';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Divider } from './Divider';
import { IconTile } from './IconTile';
import { MonoStrip } from './MonoStrip';
import { CATEGORY_ICONS } from './rideIcons';
import { RideStatusPill } from './RideStatusPill';
import { RouteEndpoints } from './RouteEndpoints';
import { Row } from './Row';

interface RideCardProps {
  ride: Ride;
  /** Null, for a ride that has no driver, shows the category. */
  party: RideParty | null;
  subtitle?: string;
  stripItems: ComponentProps<typeof MonoStrip>['items'];
  fareCents?: number | null;
  /** A button or a pill beside the fare. */
  action?: ReactNode;
  onPress: () => void;
}

export function RideCard({
  ride,
  party,
  subtitle,
  stripItems,
  fareCents,
  action,
  onPress,
}: RideCardProps) {
  const { t } = useTranslation();
  const title = party ? formatPartyName(party.name) : t(`common.category.${ride.category}`);

  // The footer is outside the pressable area, because a screen reader cannot reach a nested button.
  return (
    <Card>
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <Row gap={10}>
          {party ? (
            <Avatar user={party} />
          ) : (
            <IconTile icon={CATEGORY_ICONS[ride.category]} size={44} />
          )}
          <View style={styles.fill}>
            <AppText variant="title" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <RideStatusPill status={ride.status} />
        </Row>
        <MonoStrip items={stripItems} />
        <RouteEndpoints pickup={ride.pickup?.label} destination={ride.destination?.label} />
      </Pressable>
      {fareCents != null || action ? (
        <>
          <Divider />
          <Row>
            <AppText variant="figure" color="onPrimaryContainer" style={styles.fare}>
              {fareCents != null && formatCents(fareCents)}
            </AppText>
            {action}
          </Row>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.gap },
  pressed: { opacity: 0.6 },
  fill: { flex: 1 },
  fare: { flexGrow: 1 },
});
