import { useWindowDimensions } from 'react-native';

/** Returns whether the phone's text size is above its default. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1;
}
