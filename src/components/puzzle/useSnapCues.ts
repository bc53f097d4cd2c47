import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useCues} from '../../hooks/useCues';
import {SNAP_SOUNDS} from '../../services/device';

/** Each piece that lands, a teammate's too, sounds the next note of the scale. */
export function useSnapCues(placedCount: number): void {
  const {t} = useTranslation();
  const cues = useCues();
  const heard = useRef(placedCount);
  useEffect(() => {
    if (placedCount > heard.current) {
      cues.sound(SNAP_SOUNDS[placedCount - 1]);
      cues.haptic('snap');
      AccessibilityInfo.announceForAccessibility(
        t('puzzle.snapped', {count: placedCount}),
      );
    }
    heard.current = placedCount;
  }, [placedCount, cues, t]);
}
