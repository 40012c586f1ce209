import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that takes `onLayout`; 0 by 0 until its first layout. */
export function useLayoutSize() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout);
  return { width, height, onLayout };
}
