import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../themes';

/** Returns the insets of a map between a floating top bar and a sheet that reports its height. */
export function useMapInsets() {
  const [sheetHeight, setSheetHeight] = useState(0);
  const insets = { top: useSafeAreaInsets().top + sizes.topBar, bottom: sheetHeight };
  return { insets, setSheetHeight };
}
