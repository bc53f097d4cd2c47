import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DEFAULT_LEVEL} from '../../../config/presets';
import {useAppStore} from '../../../hooks/useAppStore';
import {useProfilesByName} from '../../../hooks/useProfilesByName';
import {isLegalLevel, type Level, type Profile} from '../../../types/profile';
import {Card} from '../../common/Card';
import {FaultsContext, useFaultFinder} from '../../common/faults';
import {Pill} from '../../common/Pill';
import {Columns} from '../../layout/Columns';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {LevelFields} from '../../profile/LevelFields';
import {TeamField} from '../../profile/TeamField';
import {ChosenPupils} from './ChosenPupils';

function useGroup(profileIds: readonly string[]): Profile[] {
  return useProfilesByName().filter(({id}) => profileIds.includes(id));
}

interface GroupFormProps {
  changed: 'level' | 'team';
  pupils: readonly Profile[];
  /** What each of them gets. Absent while the form has an error. */
  change: Partial<Profile> | undefined;
  children: ReactNode;
}

function GroupForm({
  changed,
  pupils,
  change,
  children,
}: GroupFormProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const store = useAppStore();
  const {faults, scrollRef, showFirstFault} = useFaultFinder();
  const count = pupils.length;
  const save = (): void => {
    store.saveProfiles(pupils.map(pupil => ({...pupil, ...change})));
    screens.popTo('Pupils', {changed, count});
  };
  return (
    <Page
      title={t(
        changed === 'level'
          ? 'adults.pupils.setLevel'
          : 'adults.pupils.setTeam',
      )}
      scrollRef={scrollRef}
      footer={
        <Pill
          big
          tone="sun"
          icon={Check}
          label={t('adults.pupils.save', {count})}
          onPress={change ? save : showFirstFault}
        />
      }>
      <FaultsContext value={faults}>
        <Columns
          short={changed === 'team'}
          first={<Card paper>{children}</Card>}
          second={<ChosenPupils pupils={pupils} />}
        />
      </FaultsContext>
    </Page>
  );
}

export function GroupLevelScreen({
  route,
}: ScreenProps<'GroupLevel'>): ReactElement {
  const pupils = useGroup(route.params.profileIds);
  const [touched, setTouched] = useState<Partial<Level>>({});
  const {skills, difficulty, rangeMin, rangeMax, tables} =
    pupils[0] ?? DEFAULT_LEVEL;
  // Each pupil keeps their own multiple-choice lock unless its switch is used.
  const change = {skills, difficulty, rangeMin, rangeMax, tables, ...touched};
  const level = {mcOnly: pupils.every(({mcOnly}) => mcOnly), ...change};
  return (
    <GroupForm
      changed="level"
      pupils={pupils}
      change={isLegalLevel(level) ? change : undefined}>
      <LevelFields
        level={level}
        onChange={more => setTouched(before => ({...before, ...more}))}
      />
    </GroupForm>
  );
}

export function GroupTeamScreen({
  route,
}: ScreenProps<'GroupTeam'>): ReactElement {
  const pupils = useGroup(route.params.profileIds);
  const [teamId, setTeamId] = useState(pupils.at(0)?.teamId);
  return (
    <GroupForm changed="team" pupils={pupils} change={{teamId}}>
      <TeamField teamId={teamId} onChange={setTeamId} />
    </GroupForm>
  );
}
