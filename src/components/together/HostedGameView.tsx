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
import {QuitDialog} from './QuitDialog';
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
  const [asked, ask] = useState<'menu' | 'end'>();
  const dialog = over ? undefined : asked;
  const openMenu = () => ask('menu');
  const stay = () => ask(undefined);
  const end = () => match.send({type: 'end'});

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
      icon={Flag}
      label={t('together.game.end')}
      onPress={() => ask('end')}
    />
  );

  return (
    <>
      {match.profileIds.length === 0 && !over ? (
        <WatchPage match={match} footer={action} onManage={openMenu} />
      ) : (
        <NetworkGame
          match={match}
          paused={dialog !== undefined}
          actions={action}
          onLeave={over ? onLeave : openMenu}
        />
      )}
      {dialog === 'menu' && (
        <HostMenu
          host={host}
          onStay={stay}
          onEnd={end}
          onCloseRoom={onCloseRoom}
        />
      )}
      {dialog === 'end' && <QuitDialog kind="end" onStay={stay} onQuit={end} />}
    </>
  );
}
