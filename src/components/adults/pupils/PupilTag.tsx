import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../../hooks/useAppStore';
import {gradeOf} from '../../../questions';
import {SKILLS, type Profile} from '../../../types/profile';
import {Swatch} from '../../profile/Swatch';
import {TileTag} from '../TileTag';

interface PupilTagProps {
  profile: Profile;
}

/** A pupil's level, as a grade or as signs and a range, and their team. */
export function PupilTag({profile}: PupilTagProps): ReactElement {
  const {t} = useTranslation();
  const team = useStored(({teams}) =>
    teams.find(({id}) => id === profile.teamId),
  );
  const grade = gradeOf(profile);
  const signs = SKILLS.filter(skill => profile.skills.includes(skill))
    .map(skill => t(`common.signs.${skill}`))
    .join('');
  return (
    <>
      <TileTag
        text={
          grade
            ? t(`profile.level.grades.${grade}`)
            : `${signs} ${profile.rangeMin}–${profile.rangeMax}`
        }
      />
      {team && (
        <TileTag
          text={team.name}
          mark={<Swatch color={team.color} size={12} />}
        />
      )}
    </>
  );
}
