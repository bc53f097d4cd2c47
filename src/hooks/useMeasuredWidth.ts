import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/**
 * A view's width and the `onLayout` that measures it. For a grid, whose height
 * follows from its width, hearing the height too would cost another render.
 */
export function useMeasuredWidth(
  guess = 0,
): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(guess);
  const measure = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen beneath another measures zero.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return [width, measure];
}
