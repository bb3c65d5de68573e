import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, type ColorName } from '../themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Screen readers skip it, so the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
