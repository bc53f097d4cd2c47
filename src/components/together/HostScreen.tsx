import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useEntrants} from '../../hooks/useEntrants';
import {useHost} from '../../hooks/useHost';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {Entrant} from '../../network/lobby';
import {NotLoaded} from '../game/NotLoaded';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {HostedGameView} from './HostedGameView';
import {LobbyPage} from './LobbyPage';
import {QuitDialog} from './QuitDialog';

interface OpenRoomProps {
  entrants: Entrant[];
}

function OpenRoom({entrants}: OpenRoomProps): ReactElement {
  const screens = useScreens();
  const hosting = useHost(entrants);
  const {host} = hosting;
  const match = useStore(host.view, view => view.match);
  const [closing, setClosing] = useState(false);
  // A host whose screen locks is lost to its guests.
  useKeepAwake();

  const close = () => screens.popToTop();
  const askToClose = () => (host.hasGuests ? setClosing(true) : close());
  return (
    <>
      {match ? (
        <HostedGameView
          host={host}
          match={match}
          onLeave={askToClose}
          onCloseRoom={close}
        />
      ) : (
        <LobbyPage {...hosting} onLeave={askToClose} />
      )}
      {closing && (
        <QuitDialog
          kind="close"
          onStay={() => setClosing(false)}
          onQuit={close}
        />
      )}
    </>
  );
}

/** The host's side of a room: the Lobby, its games and their summaries. */
export function HostScreen({route}: ScreenProps<'Host'>): ReactElement {
  const entrants = useEntrants(route.params.profileIds);
  return entrants.value ? (
    <OpenRoom entrants={entrants.value} />
  ) : (
    <NotLoaded game={entrants} />
  );
}
