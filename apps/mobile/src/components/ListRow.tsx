import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { sizes, spacing, type Tone } from '../themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon. `error` also colours the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  role = 'button',
  onPress,
}: ListRowProps) {
  const { runAction } = useAsyncAction(() => onPress?.());
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={tone === 'error' ? 'error' : 'onSurface'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && (
          <Icon
            name={role === 'link' ? 'open-in-new' : 'chevron-right'}
            size={20}
            color="inactive"
          />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role={role}
      onPress={runAction}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: { flex: 1 },
  pressed: { opacity: 0.55 },
});
