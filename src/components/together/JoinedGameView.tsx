import House from 'lucide-react-native/icons/house';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasSolved, isOver, type Match} from '../../game';
import {useMatchState} from '../../hooks/useMatchState';
import type {GuestView} from '../../network/guest';
import {Pill} from '../common/Pill';
import {useScreens} from '../layout/navigation';
import {NetworkGame} from './NetworkGame';
import {QuitDialog} from './QuitDialog';
import {useTrouble} from './useTrouble';

interface JoinedGameViewProps extends Pick<
  GuestView,
  'connection' | 'parting'
> {
  match: Match;
  onPlayAgain(): void;
}

/** One game as a guest sees it. */
export function JoinedGameView({
  match,
  onPlayAgain,
  ...status
}: JoinedGameViewProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const trouble = useTrouble(status);
  const over = useMatchState(match, isOver);
  const solved = useMatchState(match, state =>
    match.profileIds.every(id => hasSolved(state, id)),
  );
  const [asked, setAsked] = useState(false);
  const building = !over && !solved;
  const leaving = asked && building;
  const goHome = () => screens.popToTop();

  const actions = trouble ? (
    <Pill
      big
      tone="sun"
      icon={House}
      label={t('common.home')}
      onPress={goHome}
    />
  ) : (
    over && (
      <Pill
        big
        tone="sun"
        icon={RotateCcw}
        label={t('together.game.playAgain')}
        onPress={onPlayAgain}
      />
    )
  );
  return (
    <>
      <NetworkGame
        match={match}
        paused={leaving}
        trouble={trouble}
        actions={actions}
        onLeave={building ? () => setAsked(true) : goHome}
      />
      {leaving && (
        <QuitDialog
          kind="leave"
          onStay={() => setAsked(false)}
          onQuit={goHome}
        />
      )}
    </>
  );
}
