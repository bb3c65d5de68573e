import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { colors, radii, shadows, spacing } from '../themes';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScreenOverlay } from './ScreenOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If a returned promise rejects, the dialog stays open and a toast shows the error. */
  onConfirm: () => unknown;
  /** Called on cancellation, and after `onConfirm` succeeds. */
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { runAction, isRunning } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  function closeUnlessRunning() {
    if (!isRunning) onClose();
  }

  return (
    <ScreenOverlay label={title} onDismiss={closeUnlessRunning}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View entering={FadeIn.duration(180)} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'success'} size={52} />}
            <AppText variant="heading">{title}</AppText>
            <AppText color="onSurfaceVariant">{message}</AppText>
            {children}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isRunning}
            onPress={runAction}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            isDisabled={isRunning}
            onPress={onClose}
          />
        </Animated.View>
      </View>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: spacing.small,
    padding: 20,
    paddingBottom: spacing.gap,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  content: { gap: 10, paddingBottom: spacing.gap },
});
