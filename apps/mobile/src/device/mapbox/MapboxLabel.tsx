import { MAP_LABEL_BOX, MAP_LABEL_STYLES, toCoordinate, type MapLabel } from '@pertinho/shared';
import { MarkerView } from '@rnmapbox/maps';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, radii } from '../../themes';

const ANCHORS = { pin: { x: 0.5, y: 1 }, age: { x: 0.5, y: 0 } };
// The camera reserves the label's size, so its text may grow only a little.
const MAX_FONT_SCALE = 1.3;

export function MapboxLabel({ label: { variant, position, text } }: { label: MapLabel }) {
  const { color, backgroundColor, borderColor } = MAP_LABEL_STYLES[variant];
  const isPin = variant === 'pin';
  return (
    <MarkerView
      coordinate={toCoordinate(position)}
      anchor={ANCHORS[variant]}
      allowOverlap
      pointerEvents="none"
    >
      <View style={styles[variant]}>
        <View style={[styles.box, { backgroundColor, borderColor }, !isPin && styles.pill]}>
          <Text
            style={[styles.text, { color }]}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {text}
          </Text>
        </View>
        {isPin && <View style={[styles.stem, { backgroundColor }]} />}
      </View>
    </MarkerView>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', paddingBottom: MAP_LABEL_STYLES.pin.gap - MAP_LABEL_BOX.stemHeight },
  age: { paddingTop: MAP_LABEL_STYLES.age.gap },
  box: {
    minHeight: MAP_LABEL_BOX.height,
    maxWidth: MAP_LABEL_BOX.maxWidth,
    paddingHorizontal: MAP_LABEL_BOX.paddingX,
    borderRadius: MAP_LABEL_BOX.borderRadius,
    borderWidth: 1,
    justifyContent: 'center',
  },
  pill: { borderRadius: radii.full },
  text: { fontFamily: fonts.bold, fontSize: MAP_LABEL_BOX.fontSize },
  stem: { width: 2, height: MAP_LABEL_BOX.stemHeight },
});
