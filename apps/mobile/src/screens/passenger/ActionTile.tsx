import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon, type IconName } from '../../components/Icon';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { colors, radii, spacing, type ColorName } from '../../themes';

const ICON_SIZE = 22;

interface ActionTileProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  badgeCount?: number;
  isActive?: boolean;
  onPress: () => unknown;
}

export function ActionTile({
  icon,
  label,
  color = 'onSurface',
  badgeCount = 0,
  isActive = false,
  onPress,
}: ActionTileProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <Card
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-busy={isRunning}
      variant={isActive ? 'selected' : 'plain'}
      style={styles.tile}
      onPress={runAction}
    >
      {isRunning ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText variant="pill" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  spinner: { height: ICON_SIZE },
});
