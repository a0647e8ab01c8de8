import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@/core/surface/geometry';

export interface MeasuredSize {
  /** Undefined until the first layout. It keeps its identity while the view only moves. */
  size: Size | undefined;
  /** The view's `onLayout`. */
  handleLayout: (event: LayoutChangeEvent) => void;
  /** As the view's `ref`, it gives the first size one frame before `onLayout` does. */
  viewRef: RefObject<View | null>;
}

export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState<Size>();
  const viewRef = useRef<View>(null);
  const updateSize = useCallback(({ width, height }: Size) => {
    // A covered screen can report an empty layout, which must not replace the last size.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height }
    );
  }, []);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => updateSize(event.nativeEvent.layout),
    [updateSize]
  );
  useLayoutEffect(() => {
    const rect = viewRef.current?.getBoundingClientRect?.();
    if (rect) updateSize(rect);
  }, [updateSize]);
  return { size, handleLayout, viewRef };
}
