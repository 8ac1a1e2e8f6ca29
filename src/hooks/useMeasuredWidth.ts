import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until measured, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A view in a hidden screen measures 0; keeping the last width avoids a redraw on return.
  return [
    width,
    ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
  ];
}
