import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const ICONS = {
  offline: 'wifi-off',
  slow: 'timer-sand',
  unreachable: 'cloud-off-outline',
} as const;

export function ConnectionBanner({ connectivity }: { connectivity: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const message = t(`common.banner.${connectivity}`);
  useAnnouncement(message);

  return (
    <Row
      accessible
      role="alert"
      gap={spacing.small}
      style={[styles.banner, { paddingTop: insets.top + spacing.small }]}
    >
      <Icon name={ICONS[connectivity]} size={18} color="onWarningContainer" />
      <AppText variant="label" color="onWarningContainer" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.small,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
});
