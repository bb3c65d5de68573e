import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioGroup, type RadioGroupProps, type RadioOption } from './RadioGroup';

function renderTile(option: RadioOption<string>, isSelected: boolean) {
  return (
    <>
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
    </>
  );
}

export function RadioTiles<Value extends string>(props: RadioGroupProps<Value>) {
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      optionStyle={styles.tile}
      selectedVariant="selected"
      renderOption={renderTile}
    />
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
