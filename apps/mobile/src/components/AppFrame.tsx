import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../hooks/useAppState';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { selectConnectivity } from '../store/statusSelectors';
import { colors } from '../themes';
import { ConnectionBanner } from './ConnectionBanner';
import { ToastHost } from './toasts';

/**
 * Fits every screen and overlay between the connection banner and the keyboard, and removes the
 * safe-area insets that those two already cover. An edge-to-edge Android window does not resize for
 * the keyboard, so both platforms use padding.
 */
export function AppFrame({ children }: { children: ReactNode }) {
  const connectivity = useAppState(selectConnectivity);
  const isKeyboardVisible = useIsKeyboardVisible();
  const windowInsets = useSafeAreaInsets();
  const hasBanner = connectivity !== 'online';
  const insets = useMemo(
    () => ({
      ...windowInsets,
      top: hasBanner ? 0 : windowInsets.top,
      bottom: isKeyboardVisible ? 0 : windowInsets.bottom,
    }),
    [windowInsets, hasBanner, isKeyboardVisible],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {hasBanner && <ConnectionBanner connectivity={connectivity} />}
      <SafeAreaInsetsContext value={insets}>
        <View style={styles.content}>
          {children}
          <ToastHost />
        </View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, overflow: 'hidden' },
});
