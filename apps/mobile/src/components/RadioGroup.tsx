import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';

export interface RadioOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces the radio mark, as a price does. */
  trailing?: ReactNode;
}

export interface RadioGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface RadioAppearance<Value extends string> {
  style: ViewStyle;
  optionStyle: ViewStyle;
  selectedVariant: ComponentProps<typeof Card>['variant'];
  renderOption: (option: RadioOption<Value>, isSelected: boolean) => ReactNode;
}

/** The selection and accessibility of `RadioTiles` and `RadioChips`. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  selectedVariant,
  renderOption,
}: RadioGroupProps<Value> & RadioAppearance<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? selectedVariant : 'plain'}
            style={optionStyle}
            onPress={() => onChange(option.value)}
          >
            {renderOption(option, isSelected)}
          </Card>
        );
      })}
    </View>
  );
}
