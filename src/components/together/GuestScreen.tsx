import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Match} from '../../game';
import {useEntrants} from '../../hooks/useEntrants';
import {useGuest} from '../../hooks/useGuest';
import type {Entrant} from '../../network/lobby';
import type {Address} from '../../services/network';
import {NotLoaded} from '../game/NotLoaded';
import type {ScreenProps} from '../layout/navigation';
import {Doorstep} from './Doorstep';
import {JoinedGameView} from './JoinedGameView';
import {WaitingRoom} from './WaitingRoom';

interface VisitProps {
  address: Address;
  entrants: Entrant[];
}

function Visit({address, entrants}: VisitProps): ReactElement {
  const guest = useGuest(address, entrants);
  const {match, lobby, connection, parting} = useStore(guest.view);
  // A summary stays up until the child moves on, or the next game starts.
  const [putAway, setPutAway] = useState<Match>();

  if (match && match !== putAway) {
    return (
      <JoinedGameView
        key={match.getState().game.id}
        match={match}
        connection={connection}
        parting={parting}
        onPlayAgain={() => setPutAway(match)}
      />
    );
  }
  return lobby && !parting ? (
    <WaitingRoom address={address} lobby={lobby} connection={connection} />
  ) : (
    <Doorstep parting={parting} onTryAgain={() => guest.join()} />
  );
}

/** A guest's side of a room: joining, waiting, its games and their summaries. */
export function GuestScreen({route}: ScreenProps<'Guest'>): ReactElement {
  const entrants = useEntrants(route.params.profileIds);
  return entrants.value ? (
    <Visit address={route.params.address} entrants={entrants.value} />
  ) : (
    <NotLoaded game={entrants} />
  );
}
