import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../types/profile';
import {useStored} from './useAppStore';

/** Alphabetical, so a pupil is in the same place on every tablet. */
export function useProfilesByName(): Profile[] {
  const {language} = useTranslation().i18n;
  const profiles = useStored(state => state.profiles);
  const collator = useMemo(() => new Intl.Collator(language), [language]);
  return useMemo(
    () =>
      [...profiles].sort((one, other) =>
        collator.compare(one.name, other.name),
      ),
    [profiles, collator],
  );
}
