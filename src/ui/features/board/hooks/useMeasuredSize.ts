import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null until it is laid out, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports zero, and Android rejects a font size of zero.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height ? previous : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
