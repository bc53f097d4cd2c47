import Shapes from 'lucide-react-native/icons/shapes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {attemptRow} from '../../../classroom/rows';
import {useProfile} from '../../../hooks/useAppStore';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {usePlayer} from '../../../hooks/usePlayer';
import {Card} from '../../common/Card';
import {EmptyState} from '../../common/EmptyState';
import {Pill} from '../../common/Pill';
import {NotLoaded} from '../../game/NotLoaded';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {ActivityHeading} from '../ActivityHeading';
import {Figures} from '../Figures';
import {NextPupil} from './NextPupil';

/** For a pupil who has answered every question, whether or not the puzzle is solved. */
export function AttemptDoneScreen({
  route: {params},
}: ScreenProps<'AttemptDone'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const profile = useProfile(params.profileId);
  const unfinished = usePlayer(params.profileId).value?.unfinished;
  const read = useDeviceRow(attemptRow(params));
  const attempt = read.value;
  if (!attempt || !profile) {
    return <NotLoaded game={read} />;
  }
  return (
    <Page
      title={t('adults.activity.done')}
      scene={profile.scene}
      footer={
        <>
          <NextPupil activityId={attempt.id} />
          {unfinished?.game.activityId === attempt.id && (
            <Pill
              tone="mint"
              icon={Shapes}
              label={t('adults.activity.finishPuzzle')}
              onPress={() => screens.replace('ActivityGame', params)}
            />
          )}
        </>
      }>
      <EmptyState
        compact
        pose="cheer"
        title={t('adults.activity.wellDone', {name: profile.name})}>
        <Card paper>
          <ActivityHeading activity={attempt} />
          <Figures
            figures={[
              {
                label: t('adults.activity.rightAnswers'),
                value: t('adults.share', {
                  part: attempt.correct,
                  whole: attempt.answered,
                }),
              },
              {
                label: t('adults.activity.points', {count: attempt.score}),
                value: String(attempt.score),
              },
            ]}
          />
        </Card>
      </EmptyState>
    </Page>
  );
}
