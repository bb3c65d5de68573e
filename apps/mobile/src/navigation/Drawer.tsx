import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInLeft } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Overlay } from '../components/Overlay';
import { Wordmark } from '../components/Wordmark';
import { formatCity } from '../formatting/names';
import { useAppClient } from '../hooks/AppClientContext';
import { useUser } from '../hooks/UserContext';
import { colors, radii, spacing } from '../themes';
import { DrawerContext } from './DrawerContext';
import { DRAWER_ROWS } from './drawerRows';
import type { ScreenNameWithoutParams } from './types';
import { useOpenSection } from './useOpenSection';

function Drawer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const openSection = useOpenSection();
  const currentScreen = useContext(NavigationContainerRefContext)?.getCurrentRoute()?.name;

  function selectScreen(screen: ScreenNameWithoutParams) {
    onClose();
    openSection(screen);
  }

  return (
    <Overlay label={t('common.menu')} onDismiss={onClose}>
      <Animated.View
        entering={SlideInLeft.duration(220)}
        style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Wordmark size={26} />
            <ListRow
              leading={<Avatar user={user} variant="dark" />}
              title={user.name}
              subtitle={user.city ? formatCity(user.city) : t(`common.role.${user.role}`)}
            />
            <Divider />
          </View>
          {DRAWER_ROWS[user.role].map(({ screen, labelKey, icon }) => {
            const isCurrent = screen === currentScreen;
            const color = isCurrent ? 'onPrimaryContainer' : 'onSurface';
            return (
              <Pressable
                key={screen}
                role="button"
                aria-selected={isCurrent}
                onPress={() => selectScreen(screen)}
                style={({ pressed }) => [
                  styles.row,
                  isCurrent && styles.currentRow,
                  pressed && styles.pressedRow,
                ]}
              >
                <Icon name={icon} color={color} />
                <AppText variant="bodyStrong" color={color} style={styles.label}>
                  {t(`common.drawer.${labelKey}`)}
                </AppText>
              </Pressable>
            );
          })}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

export function DrawerProvider({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const openDrawer = useCallback(() => setIsOpen(true), []);
  const { store } = useAppClient();

  // A driver has only seconds to answer an offer, so the drawer must not cover a new one.
  useEffect(
    () =>
      store.subscribe(({ offer }, previousState) => {
        if (offer && !previousState.offer) setIsOpen(false);
      }),
    [store],
  );

  return (
    <DrawerContext value={openDrawer}>
      {children}
      {isOpen && <Drawer onClose={() => setIsOpen(false)} />}
    </DrawerContext>
  );
}

const styles = StyleSheet.create({
  panel: { width: 270, height: '100%', backgroundColor: colors.background },
  content: { gap: 2, padding: spacing.gap },
  header: { gap: spacing.screen, padding: 10 },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  currentRow: { backgroundColor: colors.primaryContainer },
  pressedRow: { backgroundColor: colors.outline },
  label: { flex: 1 },
});
