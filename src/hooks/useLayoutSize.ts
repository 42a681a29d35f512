import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `onLayout`. The size is 0 until the first layout. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
