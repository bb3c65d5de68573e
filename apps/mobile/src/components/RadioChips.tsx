import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioGroup, type RadioGroupProps, type RadioOption } from './RadioGroup';

function renderChip(option: RadioOption<string>, isSelected: boolean) {
  const color = isSelected ? 'inverseOnSurface' : 'onSurface';
  return (
    <>
      {option.icon && <Icon name={option.icon} size={18} color={color} />}
      <AppText variant="label" color={color}>
        {option.label}
      </AppText>
    </>
  );
}

/** A row of short options, such as the payment methods. It wraps when they do not fit. */
export function RadioChips<Value extends string>(props: RadioGroupProps<Value>) {
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      optionStyle={styles.chip}
      selectedVariant="dark"
      renderOption={renderChip}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    flexGrow: 1,
    minWidth: 92,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.small,
    borderRadius: radii.control,
  },
});
