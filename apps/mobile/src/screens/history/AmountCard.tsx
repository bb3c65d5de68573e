import { formatCents } from '@pertinho/shared';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../themes';

interface AmountCardProps {
  title: string;
  amountCents: number;
  icon: IconName;
  description: string;
  note?: string;
}

/** The dark card with a screen's main amount, which is announced when it changes. */
export function AmountCard({ title, amountCents, icon, description, note }: AmountCardProps) {
  const amount = formatCents(amountCents);
  useAnnouncement(`${title}: ${amount}`);

  return (
    <Card variant="dark" style={styles.card}>
      <AppText role="heading" variant="overline" color="primaryContainer">
        {title}
      </AppText>
      <AppText variant="figureHero" color="inverseOnSurface" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
      <Row gap={spacing.small}>
        <Icon name={icon} size={18} color="inverseOnSurface" />
        <AppText variant="bodyStrong" color="inverseOnSurface" style={styles.description}>
          {description}
        </AppText>
      </Row>
      {note ? (
        <AppText variant="caption" color="inverseOnSurfaceVariant">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.screen },
  description: { flex: 1 },
});
