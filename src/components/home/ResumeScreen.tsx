import {StackActions} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {useProfile} from '../../hooks/useAppStore';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {FigureArt} from '../puzzle/FigureArt';
import type {GameStart} from './useStartGame';

/** The height that the rest of the page takes, at the largest text size. */
const WORDS_AND_BUTTONS = 490;

const START_LABELS = {
  Picker: 'newPuzzle',
  Game: 'newPuzzle',
  Host: 'newGame',
  Guest: 'newGame',
  ActivityGame: 'startActivity',
} as const satisfies Record<GameStart['name'], string>;

export function ResumeScreen({route}: ScreenProps<'Resume'>): ReactElement {
  const {offered, start} = route.params;
  const [{game, participant, placed}, ...others] = offered;
  const {profileId} = participant;
  const {t} = useTranslation();
  const screens = useScreens();
  const {height} = useScreenSize();
  const profile = useProfile(profileId);
  const tangram = findTangram(game.tangramId);
  const isAssigned = start.name === 'ActivityGame';
  const resume = {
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
      title={t('home.resume.title')}
      scene={profile?.scene}
      footer={
        <>
          <Pill big tone="sun" icon={Play} {...main} />
          <Pill icon={Shapes} {...other} />
        </>
      }>
      {tangram && profile && (
        <Card paper style={styles.card}>
          <Words variant="heading" centered>
            {t('home.resume.waiting', {name: profile.name})}
          </Words>
          <FigureArt
            placements={tangram.targets}
            look="silhouette"
            filled={placed}
            size={Math.max(
              96,
              Math.min(height * 0.34, height - WORDS_AND_BUTTONS),
            )}
          />
          <Words variant="strong" centered>
            {t('home.resume.placed', {placed: placed.length})}
          </Words>
          <Words variant="caption" soft centered>
            {t(isAssigned ? 'home.resume.ifActivity' : 'home.resume.ifNew')}
          </Words>
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', marginVertical: 'auto'},
});
