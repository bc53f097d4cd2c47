import {useState, type ReactElement} from 'react';
import type {Match} from '../../game';
import {useLocalMatch} from '../../hooks/useLocalMatch';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {GameTable} from './GameTable';
import {LeaveDialog} from './LeaveDialog';
import {NotLoaded} from './NotLoaded';

interface LocalGameProps {
  match: Match;
}

function LocalGame({match}: LocalGameProps): ReactElement {
  const screens = useScreens();
  const [leaving, setLeaving] = useState(false);
  const goHome = (): void => screens.popToTop();
  const showSummary = (): void =>
    screens.replace('Summary', {
      gameId: match.getState().game.id,
      profileIds: [...match.profileIds],
      justPlayed: true,
    });
  return (
    <>
      <GameTable
        match={match}
        paused={leaving}
        // Nothing is lost by leaving, so only a game that is shared asks first.
        onLeave={match.profileIds.length > 1 ? () => setLeaving(true) : goHome}
        onDone={showSummary}
      />
      {leaving && (
        <LeaveDialog
          match={match}
          onStay={() => setLeaving(false)}
          onLeave={goHome}
        />
      )}
    </>
  );
}

/** A solo or split-screen game, new or resumed. */
export function GameScreen({route}: ScreenProps<'Game'>): ReactElement {
  const opened = useLocalMatch(route.params);
  const match = opened.value;
  return match ? (
    <LocalGame key={match.getState().game.id} match={match} />
  ) : (
    <NotLoaded game={opened} />
  );
}
