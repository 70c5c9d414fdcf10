import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/geometry/shapes';

/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout; its content keeps the previous size.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height ? previous : { width, height },
      );
    }
  }, []);
  return [size, onLayout];
}
