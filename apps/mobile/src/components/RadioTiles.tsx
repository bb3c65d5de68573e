import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../themes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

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

export function RadioTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'plain'}
            style={styles.tile}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={30} color="onPrimaryContainer" />}
            <View style={styles.text}>
              <AppText variant={option.icon ? 'title' : 'bodyStrong'}>{option.label}</AppText>
              {option.description ? (
                <AppText variant="caption" color="onSurfaceVariant">
                  {option.description}
                </AppText>
              ) : null}
            </View>
            {option.trailing ?? (
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'placeholder'}
              />
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
  tile: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
