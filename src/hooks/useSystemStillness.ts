import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** The system's reduced-motion setting. Reanimated reads it only at launch. */
export function useSystemStillness(): boolean {
  const [still, setStill] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setStill,
    );
    return () => subscription.remove();
  }, []);
  return still;
}
