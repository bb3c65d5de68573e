import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { getInitials } from '../formatting/names';
import { usePhotoSource } from '../hooks/usePhotoSource';
import { colors, fonts, radii } from '../themes';
import { Icon } from './Icon';

const APPEARANCES = {
  green: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  white: { fill: 'surface', content: 'onPrimaryContainer' },
  dark: { fill: 'onSurface', content: 'inverseOnSurface' },
  grey: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
} as const;

interface AvatarProps {
  /** `name` is null for a deleted user. */
  user: { name: string | null; photoUrl: string | null };
  size?: number;
  variant?: keyof typeof APPEARANCES;
}

/** The initials show until the photo loads, and when there is none. */
export function Avatar({ user: { name, photoUrl }, size = 44, variant = 'green' }: AvatarProps) {
  const source = usePhotoSource(photoUrl);
  const { fill, content } = APPEARANCES[name === null ? 'grey' : variant];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {name === null ? (
        <Icon name="account-off-outline" size={size / 2} color={content} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fonts.extraBold, fontSize: size * 0.34, color: colors[content] }}
        >
          {getInitials(name)}
        </Text>
      )}
      {source && <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
