import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {starterProfile, type ProfileForm} from '../../config/profiles';
import {useAdultLock, useGate} from '../../hooks/useAdultGate';
import {useAppStore, useProfile} from '../../hooks/useAppStore';
import {isLegalLevel} from '../../types/profile';
import {newId} from '../../utils/ids';
import {cleanName} from '../../utils/names';
import {Card} from '../common/Card';
import {FaultsContext, useFaultFinder} from '../common/faults';
import {Pill} from '../common/Pill';
import {TextField} from '../common/TextField';
import {Words} from '../common/Words';
import {Columns, useTwoColumns} from '../layout/Columns';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {UnsavedGuard} from '../layout/UnsavedGuard';
import {SceneChooser} from '../scenery/SceneChooser';
import {AvatarBuilder} from './AvatarBuilder';
import {DeleteProfile} from './DeleteProfile';
import {HelpFields} from './HelpFields';
import {LevelFields} from './LevelFields';
import {nameMessage} from './nameMessage';
import {TeamField} from './TeamField';

export function ProfileEditorScreen({
  route,
}: ScreenProps<'ProfileEditor'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const store = useAppStore();
  const gate = useGate();
  const locked = useAdultLock();
  const beside = useTwoColumns();
  const {faults, scrollRef, showFirstFault} = useFaultFinder();
  const stored = useProfile(route.params?.profileId);
  const [opened] = useState(
    () => stored ?? starterProfile(newId(), '', Math.random),
  );
  // Only what was touched, so an edit that syncs in meanwhile is not undone.
  const [changes, setChanges] = useState<Partial<ProfileForm>>({});
  const [stage, setStage] = useState<'editing' | 'refused' | 'done'>('editing');
  // The name and avatar do not wait for the long form below them to be drawn.
  const whole = useDeferredValue(true, false);
  const change = useCallback(
    (more: Partial<ProfileForm>) =>
      setChanges(before => ({...before, ...more})),
    [],
  );
  const changeAsAdult = useCallback(
    (more: Partial<ProfileForm>) => {
      gate.keepOpen();
      change(more);
    },
    [gate, change],
  );

  // After the render that lifts the unsaved guard.
  useEffect(() => {
    if (stage === 'done') {
      screens.popToTop();
    }
  }, [stage, screens]);

  const form = {...(stored ?? opened), ...changes};
  const nameError = nameMessage(t, form.name);
  const save = (): void => {
    if (locked && !isLegalLevel(form)) {
      // The fault is in the part that has locked since.
      gate.ask(() => {});
    } else if (nameError || !isLegalLevel(form)) {
      setStage('refused');
      showFirstFault();
    } else {
      store.saveProfile({...form, name: cleanName(form.name)});
      setStage('done');
    }
  };
  const remove = (): void => {
    store.deleteProfile(form.id);
    setStage('done');
  };

  const identity = (
    <Card paper>
      <TextField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        error={
          stage === 'refused' || cleanName(form.name) ? nameError : undefined
        }
        value={form.name}
        onChangeText={name => change({name})}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <AvatarBuilder avatar={form.avatar} onChange={change} />
    </Card>
  );
  const scenes = <SceneChooser scene={form.scene} onChange={change} />;
  const help = (
    <Card paper icon={LifeBuoy} title={t('profile.help.title')}>
      <HelpFields support={form} onChange={changeAsAdult} />
    </Card>
  );
  const adultsPart = locked ? (
    <Card paper icon={Lock} title={t('profile.level.title')}>
      <Words>{t('profile.level.locked')}</Words>
      <Pill
        label={t('profile.level.unlock')}
        onPress={() => gate.ask(() => {})}
      />
    </Card>
  ) : (
    <>
      <Card paper icon={Calculator} title={t('profile.level.title')}>
        <LevelFields level={form} onChange={changeAsAdult} />
      </Card>
      {!beside && help}
      <Card paper>
        <TeamField
          teamId={form.teamId}
          onChange={teamId => changeAsAdult({teamId})}
        />
      </Card>
    </>
  );

  return (
    <Page
      title={t(route.params ? 'profile.editTitle' : 'profile.newTitle')}
      scene={form.scene}
      scrollRef={scrollRef}
      footer={
        <Pill
          big
          tone="sun"
          icon={Check}
          label={t('common.save')}
          onPress={save}
        />
      }>
      <FaultsContext value={faults}>
        {/* The scenes and the help go wherever they even the columns out. */}
        <Columns
          first={
            <>
              {identity}
              {whole && !locked && (
                <>
                  {scenes}
                  {beside && help}
                </>
              )}
            </>
          }
          second={
            whole && (
              <>
                {locked && scenes}
                {adultsPart}
                {route.params && (
                  <DeleteProfile name={opened.name} onConfirm={remove} />
                )}
              </>
            )
          }
        />
      </FaultsContext>
      <UnsavedGuard
        unsaved={stage !== 'done' && Object.keys(changes).length > 0}
      />
    </Page>
  );
}
