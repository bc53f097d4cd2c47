import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOver, type Match} from '../../game';
import {useMatchState} from '../../hooks/useMatchState';
import type {Host} from '../../network/host';
import {figureAfter} from '../../progress/nextFigure';
import {Pill} from '../common/Pill';
import {HostMenu} from './HostMenu';
import {NetworkGame} from './NetworkGame';
import {WatchPage} from './WatchPage';

interface HostedGameViewProps {
  host: Host;
  match: Match;
  /** Asks before it closes the room. */
  onLeave(): void;
  onCloseRoom(): void;
}

/** One game as its host sees it, playing or watching. */
export function HostedGameView({
  host,
  match,
  onLeave,
  onCloseRoom,
}: HostedGameViewProps): ReactElement {
  const {t} = useTranslation();
  const over = useMatchState(match, isOver);
  const [menuOpen, setMenuOpen] = useState(false);
  const openMenu = () => setMenuOpen(true);
  const managing = menuOpen && !over;

  function playAgain(): void {
    host.choose({
      tangramId: figureAfter(match.getState().game.tangramId, []).id,
    });
    host.playAgain();
  }

  const action = over ? (
    <Pill
      big
      tone="sun"
      icon={RotateCcw}
      label={t('together.game.playAgain')}
      onPress={playAgain}
    />
  ) : (
    <Pill
      tone="coral"
      icon={Flag}
      label={t('together.game.end')}
      onPress={() => match.send({type: 'end'})}
    />
  );

  return (
    <>
      {match.profileIds.length === 0 && !over ? (
        <WatchPage match={match} footer={action} onManage={openMenu} />
      ) : (
        <NetworkGame
          match={match}
          paused={managing}
          actions={action}
          onLeave={over ? onLeave : openMenu}
        />
      )}
      {managing && (
        <HostMenu
          host={host}
          onStay={() => setMenuOpen(false)}
          onCloseRoom={onCloseRoom}>
          {action}
        </HostMenu>
      )}
    </>
  );
}
