import {StackActions} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {useProfile} from '../../hooks/useAppStore';
import {usePlayer} from '../../hooks/usePlayer';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {FigureArt} from '../puzzle/FigureArt';
import {isOnNetwork} from './useStartGame';

/** The height that the rest of the page takes, at the largest text size. */
const WORDS_AND_BUTTONS = 490;

export function ResumeScreen({route}: ScreenProps<'Resume'>): ReactElement {
  const {askedIds, start} = route.params;
  const [profileId, ...others] = askedIds;
  const {t} = useTranslation();
  const screens = useScreens();
  const {height} = useScreenSize();
  const profile = useProfile(profileId);
  const player = usePlayer(profileId);
  const record =
    player.status === 'ready' ? player.value?.unfinished : undefined;
  const tangram = record && findTangram(record.game.tangramId);
  const activityId = record?.game.activityId;
  const resume = (): void =>
    activityId
      ? screens.replace('ActivityGame', {activityId, profileId})
      : screens.replace('Game', {resumeFor: profileId});
  const startNew = (): void => {
    if (others.length > 0) {
      screens.replace('Resume', {askedIds: others, start});
    } else if (screens.isFocused()) {
      screens.dispatch(StackActions.replace(start.name, start.params));
    }
  };
  const newOne = isOnNetwork(start) ? 'newGame' : 'newPuzzle';
  return (
    <Page
      narrow
      title={t('home.resume.title')}
      scene={profile?.scene}
      footer={
        <>
          {tangram && (
            <Pill
              big
              tone="sun"
              icon={Play}
              label={t('home.resume.keepGoing')}
              onPress={resume}
            />
          )}
          <Pill
            icon={Shapes}
            label={t(`home.resume.${newOne}`)}
            onPress={startNew}
          />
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
            filled={record.placed}
            size={Math.max(
              96,
              Math.min(height * 0.34, height - WORDS_AND_BUTTONS),
            )}
          />
          <Words variant="strong" centered>
            {t('home.resume.placed', {placed: record.placed.length})}
          </Words>
          <Words variant="caption" soft centered>
            {t('home.resume.ifNew')}
          </Words>
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', marginVertical: 'auto'},
});
