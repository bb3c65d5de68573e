import { Pressable, StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { colors, radii, sizes, spacing } from '../themes';
import { AppText } from './AppText';

interface SegmentedFilterProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedFilter<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedFilterProps<Value>) {
  const hasLargeText = useHasLargeText();
  // With larger text, three segments fit one row only if each count is under its label.
  const isStacked = hasLargeText && options.length > 2;

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isStacked && styles.stacked,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="pill" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
                {option.count}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.control,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: spacing.tiny },
  pressed: { backgroundColor: colors.outline },
  selected: { backgroundColor: colors.surface },
});
