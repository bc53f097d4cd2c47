import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../../hooks/useAppStore';
import type {Profile} from '../../../types/profile';
import {Chip} from '../../common/Chip';
import {ChipGroup} from '../../common/ChipGroup';

interface QuickPicksProps {
  profiles: readonly Profile[];
  chosenIds: readonly string[];
  onChange(chosenIds: string[]): void;
}

/** Chooses the whole class, or a whole team, in one tap. */
export function QuickPicks({
  profiles,
  chosenIds,
  onChange,
}: QuickPicksProps): ReactElement {
  const {t} = useTranslation();
  const teams = useStored(state => state.teams);
  const groups = [{id: undefined, name: t('adults.pupils.everyone')}, ...teams];
  const count = chosenIds.length;
  return (
    <ChipGroup
      role="group"
      label={
        count > 0
          ? t('adults.pupils.chosen', {count})
          : t('adults.pupils.choose')
      }>
      {groups.map(group => {
        const members = profiles.flatMap(({id, teamId}) =>
          group.id === undefined || group.id === teamId ? id : [],
        );
        const chosen = members.every(id => chosenIds.includes(id));
        const others = chosenIds.filter(id => !members.includes(id));
        return (
          members.length > 0 && (
            <Chip
              key={group.id ?? 'everyone'}
              role="checkbox"
              label={group.name}
              chosen={chosen}
              onPress={() =>
                onChange(chosen ? others : [...others, ...members])
              }
            />
          )
        );
      })}
    </ChipGroup>
  );
}
