import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Padding that keeps a full-screen view clear of notches and system bars. */
export function useSafePadding(): ViewStyle {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
}
