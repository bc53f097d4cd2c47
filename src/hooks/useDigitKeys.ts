import {useEffect, useRef, type RefObject} from 'react';
import type {View, ViewProps} from 'react-native';

interface KeyPress {
  nativeEvent: {key: string; repeat?: boolean};
  isDefaultPrevented(): boolean;
}

/**
 * Props for a view that hears a hardware keyboard's digits, Backspace and
 * Enter. It takes the focus whenever `focusOn` changes to something truthy.
 */
export function useDigitKeys(
  onKey: (key: string) => void,
  focusOn: unknown,
): ViewProps & {ref: RefObject<View | null>} {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (focusOn) {
      ref.current?.focus();
    }
  }, [focusOn]);
  // React Native has this prop, but its TypeScript types do not list it.
  const keyboard: object = {
    onKeyDown(event: KeyPress) {
      const {key, repeat} = event.nativeEvent;
      // Enter on a focused button has already pressed that button.
      if (
        /^(\d|Backspace|Enter)$/.test(key) &&
        !repeat &&
        !event.isDefaultPrevented()
      ) {
        ref.current?.focus();
        onKey(key);
      }
    },
  };
  return {ref, tabIndex: -1, ...keyboard};
}
