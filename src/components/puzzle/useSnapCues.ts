import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useCues} from '../../hooks/useCues';

const NOTES = [
  'snap1',
  'snap2',
  'snap3',
  'snap4',
  'snap5',
  'snap6',
  'snap7',
] as const;

/** Each piece that lands, a teammate's too, sounds the next note of the scale. */
export function useSnapCues(placedCount: number): void {
  const {t} = useTranslation();
  const cues = useCues();
  const heard = useRef(placedCount);
  useEffect(() => {
    if (placedCount > heard.current) {
      cues.sound(NOTES[placedCount - 1]);
      cues.haptic('snap');
      AccessibilityInfo.announceForAccessibility(
        t('puzzle.snapped', {count: placedCount}),
      );
    }
    heard.current = placedCount;
  }, [placedCount, cues, t]);
}
