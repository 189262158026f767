import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and its `onLayout`. The first frame is drawn with `estimatedSize`. */
export function useLayoutSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another reports an empty layout.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, handleLayout];
}
