import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../themes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { RadioGroupProps } from './RadioTiles';

/** A row of short options, such as the payment methods. It wraps when they do not fit. */
export function RadioChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'inverseOnSurface' : 'onSurface';
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'dark' : 'plain'}
            style={styles.chip}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    flexGrow: 1,
    minWidth: 92,
    minHeight: sizes.minPressable,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.small,
    borderRadius: radii.control,
  },
});
