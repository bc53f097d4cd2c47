import {
  createContext,
  useEffect,
  useReducer,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {ScrollView, View} from 'react-native';
import {SPACE} from '../../config/tokens';

/** The fields of a form that show an error. */
export const FaultsContext = createContext(new Set<View>());

interface FaultFinder {
  faults: Set<View>;
  scrollRef: RefObject<ScrollView | null>;
  showFirstFault(): void;
}

/** Scrolls a long form to its first error, which may be far from the Save button. */
export function useFaultFinder(): FaultFinder {
  const [faults] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);
  const [requests, showFirstFault] = useReducer(
    (count: number) => count + 1,
    0,
  );
  useEffect(() => {
    const scroller = scrollRef.current;
    if (requests === 0 || !scroller) {
      return;
    }
    const content = (
      scroller as ScrollView & {getInnerViewRef(): View}
    ).getInnerViewRef();
    let first = Infinity;
    for (const field of faults) {
      field.measureLayout(content, (_, top) => {
        first = Math.min(first, top);
        scroller.scrollTo({y: Math.max(0, first - SPACE.xxl)});
      });
    }
  }, [requests, faults]);
  return {faults, scrollRef, showFirstFault};
}
