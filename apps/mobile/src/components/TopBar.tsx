import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenDrawer } from '../navigation/DrawerContext';
import { colors, sizes, spacing } from '../themes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Wordmark } from './Wordmark';

const VERTICAL_PADDING = (sizes.topBar - sizes.minTouchTarget) / 2;

const LEADING_ICONS = { back: 'chevron-left', close: 'close', menu: 'menu' } as const;

interface TopBarProps {
  /** `gradient` is for landing screens, `flat` for forms and lists, `floating` overlays a map. */
  variant?: 'gradient' | 'flat' | 'floating';
  /** Replaces the wordmark. A floating bar shows neither. */
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_ICONS | 'none';
  /** Replaces the default action, which is to open the drawer or to go back. */
  onLeadingPress?: () => unknown;
  trailing?: ReactNode;
}

export function TopBar({
  variant = 'flat',
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  trailing,
}: TopBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openDrawer = useOpenDrawer();
  const isFloating = variant === 'floating';

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + VERTICAL_PADDING },
        isFloating && styles.floating,
      ]}
    >
      {variant === 'gradient' && (
        <LinearGradient
          colors={[colors.headerGradient, colors.background]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            variant={isFloating ? 'floating' : 'outlined'}
            onPress={onLeadingPress ?? (leading === 'menu' ? openDrawer : navigation.goBack)}
          />
        )}
      </View>
      {!isFloating && (
        <View style={styles.center}>
          {title ? (
            <AppText role="heading" variant="title" align="center" numberOfLines={2}>
              {title}
            </AppText>
          ) : (
            <Wordmark />
          )}
          {subtitle ? (
            <AppText variant="captionStrong" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      )}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingBottom: VERTICAL_PADDING,
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  side: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
  },
  center: { flex: 1, alignItems: 'center' },
});
