import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, 0 until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a covered screen can report an empty layout.
    if (layout.width > 0) setHeight(Math.ceil(layout.height));
  }

  return [height, handleLayout] as const;
}
