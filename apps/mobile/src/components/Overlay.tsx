import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { colors } from '../themes';

/** The open overlays, bottom first. Screen readers reach only the last one. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws every `Overlay` above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const isCovered = useOverlayStack(({ ids }) => ids.length > 0);

  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </View>
  );
}

interface OverlayProps {
  label: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal layer in the app's own window. React Native's `Modal` would cover the connection banner
 * and the toasts, and iOS presents no picker or second `Modal` while one is closing. `children`
 * see the contexts of `OverlayHost`, not those of the screen.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const { t } = useTranslation();
  const id = useId();
  const isTopmost = useOverlayStack(({ ids }) => ids.at(-1) === id);
  useBackButton(onDismiss);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
    };
  }, [id]);

  return (
    <Portal name={id}>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        <Animated.View entering={FadeIn.duration(180)} style={styles.backdrop}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.fill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
