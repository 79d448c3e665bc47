import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A view on a covered screen can report no width; its last size still holds.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);

  return [size, handleLayout];
}
