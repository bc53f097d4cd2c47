import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOver, type Match} from '../../game';
import {useMatchState} from '../../hooks/useMatchState';
import {Notice} from '../common/Notice';
import {GameTable} from '../game/GameTable';
import {MatchSummary} from '../game/MatchSummary';
import {RivalStrip} from './RivalStrip';
import type {Trouble} from './useTrouble';

interface NetworkGameProps {
  match: Match;
  paused: boolean;
  trouble?: Trouble;
  /** The summary's buttons. */
  actions: ReactNode;
  onLeave(): void;
}

/** The table with its rivals, and the summary once this device has finished. */
export function NetworkGame({
  match,
  paused,
  trouble,
  actions,
  onLeave,
}: NetworkGameProps): ReactElement {
  const {t} = useTranslation();
  const over = useMatchState(match, isOver);
  const [done, setDone] = useState(match.profileIds.length === 0);

  return done ? (
    <MatchSummary
      inRoom
      match={match}
      notice={
        trouble?.notice ??
        (!over && (
          <>
            <Notice
              icon={Hourglass}
              message={t('together.game.othersPlaying')}
            />
            <RivalStrip match={match} />
          </>
        ))
      }
      actions={actions}
      onHome={onLeave}
    />
  ) : (
    <GameTable
      match={match}
      strip={<RivalStrip match={match} trouble={trouble?.brief} />}
      paused={paused}
      onLeave={onLeave}
      onDone={() => setDone(true)}
    />
  );
}
