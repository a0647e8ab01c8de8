import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/surface/geometry';

export interface MeasuredSize {
  /** Undefined until the first layout. It keeps its identity while the view only moves. */
  size: Size | undefined;
  /** The view's `onLayout`. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout, which must not replace the last size.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height }
    );
  }, []);
  return { size, handleLayout };
}
