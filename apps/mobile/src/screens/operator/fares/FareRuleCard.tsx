import type { Category, FareRule } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { CATEGORY_ICONS } from '../../../components/rideIcons';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { colors, radii, spacing } from '../../../themes';
import { formatAmountText, RATE_NAMES } from './fareForm';

interface FareRuleCardProps {
  category: Category;
  rule: FareRule | undefined;
  onPress: () => void;
}

function RuleStatePill({ rule }: Pick<FareRuleCardProps, 'rule'>) {
  const { t } = useTranslation();
  if (!rule) return <Pill tone="warning" label={t('operator.fares.state.missing')} />;
  if (!rule.active) return <Pill label={t('operator.fares.state.inactive')} />;
  return <Pill tone="success" label={t('operator.fares.state.active')} />;
}

export function FareRuleCard({ category, rule, onPress }: FareRuleCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Card onPress={onPress}>
      <ListRow
        icon={CATEGORY_ICONS[category]}
        tone={rule?.active ? 'success' : 'neutral'}
        title={t(`common.category.${category}`)}
        subtitle={
          rule
            ? t('operator.fares.searchRadiusValue', { radiusKm: rule.searchRadiusKm })
            : t('operator.fares.missingHint')
        }
        trailing={<RuleStatePill rule={rule} />}
      />
      {rule && (
        <View style={styles.rates}>
          {RATE_NAMES.map((name) => (
            <View key={name} style={{ minWidth: hasLargeText ? '48%' : '23%' }}>
              <AppText variant="caption" color="onSurfaceVariant">
                {t(`operator.fares.${name}.short`)}
              </AppText>
              <AppText
                variant="figureSmall"
                color={rule.active ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              >
                <AppText variant="pill" color="onSurfaceVariant">
                  {'R$ '}
                </AppText>
                {formatAmountText(rule[name])}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
