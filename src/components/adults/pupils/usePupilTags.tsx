import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../../hooks/useAppStore';
import {gradeOf} from '../../../questions';
import {SKILLS, type Profile} from '../../../types/profile';
import {Swatch} from '../../profile/Swatch';
import type {Tag} from '../../profile/TileTag';

/** A pupil's level, as a grade or as signs and a range, and their team. */
export function usePupilTags(): (profile: Profile) => Tag[] {
  const {t} = useTranslation();
  const teams = useStored(state => state.teams);
  return useCallback(
    profile => {
      const grade = gradeOf(profile);
      const signs = SKILLS.filter(skill => profile.skills.includes(skill))
        .map(skill => t(`common.signs.${skill}`))
        .join('');
      const level = grade
        ? t(`profile.level.grades.${grade}`)
        : `${signs} ${profile.rangeMin}–${profile.rangeMax}`;
      const team = teams
        .filter(({id}) => id === profile.teamId)
        .map(({name, color}) => ({
          text: name,
          mark: <Swatch color={color} size={12} />,
        }));
      return [{text: level}, ...team];
    },
    [t, teams],
  );
}
