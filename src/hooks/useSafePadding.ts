import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Padding that keeps a full-screen view clear of notches and system bars, by a margin. */
export function useSafePadding({x, y} = {x: 0, y: 0}): ViewStyle {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return {
    paddingTop: top + y,
    paddingRight: right + x,
    paddingBottom: bottom + y,
    paddingLeft: left + x,
  };
}
