import { Text } from 'react-native';
import { colors, fonts } from '../themes';

export function Wordmark({ size = 22 }: { size?: number }) {
  const style = {
    fontFamily: fonts.extraBold,
    fontSize: size,
    lineHeight: size * 1.25,
    letterSpacing: size * -0.02,
    color: colors.onPrimaryContainer,
  };

  return (
    <Text aria-label="Pertinho" allowFontScaling={false} style={style}>
      pertinho<Text style={{ color: colors.accent }}>.</Text>
    </Text>
  );
}
