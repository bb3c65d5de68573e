import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing, tones, type Tone } from '../themes';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const APPEARANCES: Record<Tone, { borderColor: string; defaultIcon: IconName }> = {
  neutral: { borderColor: colors.outline, defaultIcon: 'information-outline' },
  success: { borderColor: colors.headerGradient, defaultIcon: 'check-circle-outline' },
  warning: { borderColor: colors.warning, defaultIcon: 'alert-outline' },
  error: { borderColor: colors.error, defaultIcon: 'alert-circle-outline' },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, title, tone = 'warning', icon, action }: NoticeProps) {
  const { fill, content } = tones[tone];
  const { borderColor, defaultIcon } = APPEARANCES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { borderColor, backgroundColor: colors[fill] }]}>
      <Row accessible role="alert" gap={10}>
        <Icon name={icon ?? defaultIcon} color={content} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="label" color={content}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'caption' : 'label'} color={content}>
            {message}
          </AppText>
        </View>
      </Row>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: spacing.gap, borderRadius: radii.input, borderWidth: 1 },
  text: { flex: 1 },
});
