import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size once it is laid out, and the `onLayout` that measures it. */
export function useMeasuredSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const measure = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A screen beneath another measures zero, and keeps the size it had.
    if (width > 0 && height > 0) {
      setSize(old =>
        old?.width === width && old.height === height ? old : {width, height},
      );
    }
  }, []);
  return [size, measure];
}
