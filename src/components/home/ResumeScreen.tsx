import Play from 'lucide-react-native/icons/play';
import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {SPACE} from '../../config/tokens';
import {useProfile} from '../../hooks/useAppStore';
import {usePlayer} from '../../hooks/usePlayer';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {FigureArt} from '../puzzle/FigureArt';

export function ResumeScreen({route}: ScreenProps<'Resume'>): ReactElement {
  const {profileId} = route.params;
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
            label={t('home.resume.newPuzzle')}
            onPress={() => screens.replace('Picker', {profileIds: [profileId]})}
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
            size={height * 0.34}
          />
          <Words soft centered>
            {t('home.resume.placed', {placed: record.placed.length})}
          </Words>
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', marginVertical: 'auto', padding: SPACE.xl},
});
