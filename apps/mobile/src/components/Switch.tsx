import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { colors, radii, sizes } from '../themes';

const TRACK_WIDTH = 62;
const TRACK_HEIGHT = 38;
const TRACK_PADDING = 4;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  /** A returned promise blocks further taps. A rejection becomes a toast. */
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** Larger than the platform's switch, because a driver taps it on a mounted phone. */
export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps) {
  const { runAction, isRunning } = useAsyncAction(() => onChange(!value));
  const thumbOffset = value ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled || isRunning}
      hitSlop={(sizes.minTouchTarget - TRACK_HEIGHT) / 2}
      onPress={runAction}
      style={({ pressed }) => [
        styles.track,
        value && styles.checked,
        (pressed || isDisabled || isRunning) && styles.dimmed,
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.inactive,
  },
  checked: { backgroundColor: colors.accent },
  dimmed: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
