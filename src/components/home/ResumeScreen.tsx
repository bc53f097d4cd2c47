import {StackActions} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAppStore';
import {useBackButton} from '../../hooks/useBackButton';
import {Pill} from '../common/Pill';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import type {GameStart} from './useStartGame';
import {WaitingCard} from './WaitingCard';

const START_LABELS = {
  Picker: 'newPuzzle',
  Game: 'newPuzzle',
  Host: 'newGame',
  Guest: 'newGame',
  ActivityGame: 'startActivity',
} as const satisfies Record<GameStart['name'], string>;

export function ResumeScreen({route}: ScreenProps<'Resume'>): ReactElement {
  const {offered, start} = route.params;
  const [record, ...others] = offered;
  const {game} = record;
  const {profileId} = record.participant;
  const {t} = useTranslation();
  const screens = useScreens();
  const profile = useProfile(profileId);
  const isAssigned = start.name === 'ActivityGame';
  // The offer has taken the place of the activity's list of names.
  const goBack = (): void =>
    isAssigned
      ? screens.replace('Activity', {code: start.params.activityId})
      : screens.goBack();
  useBackButton(goBack);
  const resume = {
    icon: Play,
    label: t(
      isAssigned ? 'adults.activity.finishPuzzle' : 'home.resume.keepGoing',
    ),
    onPress: () =>
      game.activityId
        ? screens.replace('ActivityGame', {
            activityId: game.activityId,
            profileId,
          })
        : screens.replace('Game', {resumeFor: profileId, gameId: game.id}),
  };
  const startNew = {
    icon: isAssigned ? Ticket : Shapes,
    label: t(`home.resume.${START_LABELS[start.name]}`),
    onPress: () =>
      others.length > 0
        ? screens.replace('Resume', {offered: others, start})
        : screens.dispatch(StackActions.replace(start.name, start.params)),
  };
  const [main, other] = isAssigned ? [startNew, resume] : [resume, startNew];
  return (
    <Page
      narrow
      title={t(isAssigned ? 'home.resume.beforeActivity' : 'home.resume.title')}
      onBack={goBack}
      scene={profile?.scene}
      footer={
        <>
          <Pill big tone="sun" {...main} />
          <Pill {...other} />
        </>
      }>
      {profile && (
        <WaitingCard
          record={record}
          name={profile.name}
          warning={t(
            isAssigned ? 'home.resume.ifActivity' : 'home.resume.ifNew',
          )}
        />
      )}
    </Page>
  );
}
