import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasLiveDot?: boolean;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  hasLiveDot = false,
  accessibilityLabel,
}: PillProps) {
  const { fill, content } = tones[tone];

  // The outer row keeps the pill as wide as its text inside a column.
  return (
    <Row style={styles.shrinkable}>
      <Row gap={5} style={[styles.pill, styles.shrinkable, { backgroundColor: colors[fill] }]}>
        {hasLiveDot && <View style={styles.dot} />}
        {icon && <Icon name={icon} size={14} color={content} />}
        <AppText
          variant="pill"
          color={content}
          aria-label={accessibilityLabel}
          style={styles.shrinkable}
        >
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.tiny, borderRadius: radii.control },
  shrinkable: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accent },
});
