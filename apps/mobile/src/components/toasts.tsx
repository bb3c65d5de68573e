import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../api/apiError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, shadows, sizes, spacing } from '../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const APPEARANCES = {
  success: { color: 'primary', icon: 'check-circle', durationMs: 3_000 },
  info: { color: 'info', icon: 'information', durationMs: 5_000 },
  error: { color: 'error', icon: 'alert-circle', durationMs: 6_000 },
} as const;

type ToastType = keyof typeof APPEARANCES;

interface ToastCardProps {
  type: ToastType;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ type, text1: message, isVisible }: ToastCardProps) {
  const { color, icon } = APPEARANCES[type];
  useAnnouncement(isVisible ? message : null);
  if (!message) return null;

  return (
    <Row
      accessible
      role="alert"
      aria-hidden={!isVisible}
      gap={10}
      style={[styles.card, { borderLeftColor: colors[color] }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} type="success" />,
  info: (params) => <ToastCard {...params} type="info" />,
  error: (params) => <ToastCard {...params} type="error" />,
};

/** Shows toasts below the top bar, so that none hides the Emergency button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.topBar} swipeable={false} />;
}

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: APPEARANCES[type].durationMs });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.screen,
    padding: spacing.card,
    borderRadius: radii.input,
    borderLeftWidth: 5,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
