import {createStore, type StoreApi} from 'zustand/vanilla';
import {PLAYERS_PER_DEVICE, PLAYERS_PER_GAME} from '../config/limits';
import {BROADCAST_MS} from '../config/network';
import {isOver, startGame, type Match} from '../game';
import type {Attach} from '../services/network';
import {newId} from '../utils/ids';
import {Countdown} from './countdown';
import {GuestList, type Member} from './guestList';
import {HostedGame} from './hostedGame';
import {
  canStart,
  hasRepeatedId,
  withEntrants,
  withoutSeats,
  withSeatChange,
  type Entrant,
  type Lobby,
} from './lobby';
import type {Join, Refusal} from './messages';

export interface HostView {
  lobby: Lobby;
  /** From Start until Play again. */
  match?: Match;
}

interface HostOptions extends Omit<Lobby, 'seats'> {
  deviceId: string;
  /** The host's own players: none for an adult who only watches. */
  entrants: readonly Entrant[];
}

/** A room: its lobby, then one game after another with the same guests. */
export class Host {
  readonly view: StoreApi<HostView>;
  private readonly deviceId: string;
  readonly ownIds: readonly string[];
  private game?: HostedGame;
  private readonly pastGames: HostedGame[] = [];
  private readonly news = new Countdown(BROADCAST_MS, () => this.broadcast());

  private readonly guests = new GuestList({
    admit: join => this.admit(join),
    arrived: (member, gameId) => {
      this.setPresence(member, 'connected');
      member.link?.send({
        type: 'joined',
        token: member.token,
        lobby: this.lobby,
      });
      // Its team may have finished, and the room moved on, while it was cut off.
      this.pastGames
        .find(({match}) => match.getState().game.id === gameId)
        ?.tellEnd(member);
    },
    moved: (member, move) => {
      this.game?.take(member, move);
      // A move that changed nothing still needs its acknowledgement.
      this.news.start();
    },
    lost: member => this.setPresence(member, 'disconnected'),
    left: member => {
      this.setPresence(member, 'disconnected');
      this.setLobby(withoutSeats(this.lobby, this.seatedFrom(member)));
    },
  });

  /** Takes each connection that the transport accepts. */
  readonly attach: Attach = this.guests.attach;

  constructor({deviceId, entrants, ...choices}: HostOptions) {
    const lobby = withEntrants({...choices, seats: []}, deviceId, entrants);
    this.view = createStore<HostView>(() => ({lobby}));
    this.deviceId = deviceId;
    this.ownIds = entrants.map(({profileId}) => profileId);
  }

  get hasGuests(): boolean {
    return this.guests.members.size > 0;
  }

  choose(choice: Partial<Pick<Lobby, 'mode' | 'tangramId'>>): void {
    this.setLobby({...this.lobby, ...choice});
  }

  moveToTeam(profileId: string, teamId: string): void {
    this.setLobby(withSeatChange(this.lobby, [profileId], {teamId}));
  }

  /** A device stays in the room for as long as one of its players does. */
  remove(profileId: string): void {
    this.game?.match.send({type: 'remove', profileId});
    this.setLobby(withoutSeats(this.lobby, [profileId]));
    [...this.guests.members]
      .filter(member => this.seatedFrom(member).length === 0)
      .forEach(member => this.guests.dismiss(member, 'removed'));
  }

  start(): void {
    if (this.game || !canStart(this.lobby)) {
      return;
    }
    const {mode, tangramId, seats, teams} = this.lobby;
    const {deviceId, ownIds} = this;
    this.game = new HostedGame(
      startGame({
        id: newId(),
        mode,
        tangramId,
        hostDeviceId: deviceId,
        startedAt: new Date().toISOString(),
        seats,
        teams: teams.map(({id, name, color}) => ({id, name, color})),
      }),
      this.guests.members,
    );
    const {match} = this.game;
    match.subscribe(() => this.news.start());
    seats
      .filter(({connected}) => !connected)
      .forEach(({profileId}) => match.send({type: 'disconnected', profileId}));
    const profileIds = this.seatedFrom({deviceId, profileIds: ownIds});
    this.view.setState({match: {...match, profileIds}});
  }

  /** Back to the lobby, with everyone still in their seat. */
  playAgain(): void {
    if (!this.game) {
      return;
    }
    this.game.match.send({type: 'end'});
    this.broadcast();
    this.pastGames.push(this.game);
    this.game = undefined;
    this.view.setState({match: undefined});
    this.news.start();
  }

  /** Guests in the middle of a game carry it on alone. */
  close(): void {
    this.broadcast();
    this.guests.close();
  }

  private get lobby(): Lobby {
    return this.view.getState().lobby;
  }

  private setLobby(lobby: Lobby): void {
    this.view.setState({lobby});
    this.news.start();
  }

  /** Those of a device's players who have not been removed. */
  private seatedFrom(
    device: Pick<Member, 'deviceId' | 'profileIds'>,
  ): string[] {
    return this.lobby.seats
      .filter(({deviceId}) => deviceId === device.deviceId)
      .map(({profileId}) => profileId)
      .filter(profileId => device.profileIds.includes(profileId));
  }

  private admit({deviceId, profiles}: Join): Refusal | 'full' | undefined {
    const lobby = withEntrants(this.lobby, deviceId, profiles);
    if (
      profiles.length > PLAYERS_PER_DEVICE ||
      lobby.seats.length > PLAYERS_PER_GAME
    ) {
      return 'full';
    }
    if (this.game && !isOver(this.game.match.getState())) {
      return 'started';
    }
    if (hasRepeatedId(lobby)) {
      return 'duplicate';
    }
    this.setLobby(lobby);
    return undefined;
  }

  private setPresence(
    member: Member,
    type: 'connected' | 'disconnected',
  ): void {
    const profileIds = this.seatedFrom(member);
    const connected = type === 'connected';
    profileIds.forEach(profileId => this.game?.match.send({type, profileId}));
    this.setLobby(withSeatChange(this.lobby, profileIds, {connected}));
  }

  private broadcast(): void {
    this.news.stop();
    this.game?.broadcast();
    [...this.guests.members]
      .filter(member => !this.game?.includes(member))
      .forEach(({link}) => link?.send({type: 'lobby', lobby: this.lobby}));
  }
}
