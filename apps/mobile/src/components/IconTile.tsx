import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../themes';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
  const { fill, content } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.31 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
