import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isComplete,
  prepareGame,
  rowsForAnswer,
  type AttemptGame,
} from '../../../classroom/attempts';
import {
  attemptRow,
  type Attempt,
  type AttemptKey,
} from '../../../classroom/rows';
import {useStored} from '../../../hooks/useAppStore';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {useLocalMatch} from '../../../hooks/useLocalMatch';
import {useStoreRead} from '../../../hooks/useStoreRead';
import {activitySettings} from '../../../questions';
import type {Assignment} from '../../game/assignment';
import {GameScreen} from '../../game/GameScreen';
import {GameTable} from '../../game/GameTable';
import {MatchSummary} from '../../game/MatchSummary';
import {NotLoaded} from '../../game/NotLoaded';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Notice} from '../../common/Notice';
import {attemptProgress} from '../wording';
import {NextPupil} from './NextPupil';

function useAssignment(attempt: Attempt, profileId: string): Assignment {
  const {t} = useTranslation();
  const mcOnly = useStored(({profiles}) =>
    profiles.some(profile => profile.id === profileId && profile.mcOnly),
  );
  const [settings] = useState(() => activitySettings(attempt, {mcOnly}));
  return useMemo(
    () => ({
      settings,
      progressLabel: attemptProgress(t, attempt),
      over: isComplete(attempt),
      onAnswer: log => rowsForAnswer(attempt, log),
    }),
    [settings, attempt, t],
  );
}

interface AttemptTableProps {
  attemptKey: AttemptKey;
  attempt: Attempt;
  game: AttemptGame;
}

function AttemptTable({
  attemptKey,
  attempt,
  game,
}: AttemptTableProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const opened = useLocalMatch(game);
  const assignment = useAssignment(attempt, attemptKey.profileId);
  const [solved, setSolved] = useState(false);
  const goHome = (): void => screens.popToTop();
  const match = opened.value;

  if (!match) {
    return <NotLoaded game={opened} />;
  }
  if (solved) {
    const {correct: count, answered} = attempt;
    return (
      <MatchSummary
        match={match}
        notice={
          <Notice
            kind="good"
            icon={CircleCheck}
            message={t('adults.activity.complete', {count, answered})}
          />
        }
        actions={<NextPupil activityId={attempt.id} />}
        onHome={goHome}
      />
    );
  }
  return (
    <GameTable
      match={match}
      assignment={assignment}
      onLeave={
        assignment.over
          ? () => screens.replace('AttemptDone', attemptKey)
          : goHome
      }
      onDone={
        assignment.over
          ? () => setSolved(true)
          : () => screens.replace('ActivityGame', attemptKey)
      }
    />
  );
}

/** One puzzle of an attempt. If it is solved early, another takes its place. */
export function ActivityGameScreen({
  route: {params},
}: ScreenProps<'ActivityGame'>): ReactElement {
  const attempt = useDeviceRow(attemptRow(params)).value;
  const game = useStoreRead(
    useCallback(store => prepareGame(store, params), [params]),
  );
  if (!game.value) {
    return <NotLoaded game={game} />;
  }
  return attempt ? (
    <AttemptTable attemptKey={params} attempt={attempt} game={game.value} />
  ) : (
    // An adult has removed the activity, and its puzzle goes on as any other.
    <GameScreen route={{params: game.value}} />
  );
}
