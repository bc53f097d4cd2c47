import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {shallow} from 'zustand/shallow';
import type {Profile} from '../types/profile';
import {useStored} from './useAppStore';

function sameButForScores(
  before: readonly Profile[],
  after: readonly Profile[],
): boolean {
  return (
    before.length === after.length &&
    after.every(
      (profile, index) =>
        profile === before[index] ||
        shallow(profile, {...before[index], totalScore: profile.totalScore}),
    )
  );
}

/**
 * Alphabetical, so a pupil is in the same place on every tablet. `totalScore`
 * may be behind, or the lists beneath a game would render on every answer.
 */
export function useProfilesByName(): Profile[] {
  const {language} = useTranslation().i18n;
  const kept = useRef<readonly Profile[]>([]);
  const profiles = useStored(state => {
    if (!sameButForScores(kept.current, state.profiles)) {
      kept.current = state.profiles;
    }
    return kept.current;
  });
  const collator = useMemo(() => new Intl.Collator(language), [language]);
  return useMemo(
    () =>
      [...profiles].sort((one, other) =>
        collator.compare(one.name, other.name),
      ),
    [profiles, collator],
  );
}
