import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../themes';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, tone = 'success', title, message, action }: EmptyStateProps) {
  return (
    <Card variant="dashed" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="titleLarge" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.card, padding: spacing.section },
  text: { alignSelf: 'stretch', gap: spacing.tiny },
});
