import {createStore} from 'zustand/vanilla';
import {findTangram} from '../config/catalogue';
import {LOST_MS, PROTOCOL_VERSION, RETRY_MS} from '../config/network';
import type {GameState, Match} from '../game';
import {findPlayer} from '../game/selectors';
import type {Address, Transport} from '../services/network';
import {Countdown} from './countdown';
import {JoinedGame} from './joinedGame';
import {openLink, type Link} from './link';
import type {Entrant, Lobby} from './lobby';
import {
  HostMessageSchema,
  type GuestMessage,
  type HostMessage,
  type Refusal,
} from './messages';

/** Why a device is out of a room, or never got in. */
export type Parting = Refusal | 'full' | 'unreachable';

export interface GuestView {
  /** When `lost`, play goes on alone, and so do the tries to reconnect. */
  connection: 'joining' | 'connected' | 'reconnecting' | 'lost' | 'parted';
  parting?: Parting;
  lobby?: Lobby;
  /** The latest game. It stays after its end, until the next one starts. */
  match?: Match;
}

interface GuestOptions {
  transport: Transport;
  address: Address;
  deviceId: string;
  entrants: Entrant[];
}

/** A device's stay in someone else's room. */
export class Guest {
  readonly view = createStore<GuestView>(() => ({connection: 'joining'}));
  private link?: Link<GuestMessage>;
  private token?: string;
  private game?: JoinedGame;
  private readonly retry = new Countdown(RETRY_MS, () => this.dial());
  private readonly silence = new Countdown(LOST_MS, () => {
    this.game?.playAlone();
    this.view.setState({connection: 'lost'});
  });

  constructor(private readonly options: GuestOptions) {}

  /** Asks for new seats: at first, or again after a refusal. */
  join(): void {
    this.leave();
    this.token = undefined;
    this.view.setState({connection: 'joining'}, true);
    this.dial();
  }

  leave(): void {
    this.link?.close({type: 'leave'});
    this.part(this.view.getState().parting);
  }

  private dial(): void {
    const {transport, address, deviceId, entrants: profiles} = this.options;
    const {token} = this;
    transport.connect(address, socket => {
      this.link = openLink(socket, HostMessageSchema, {
        message: message => this.hear(message),
        broken: () => this.recover(),
      });
      return this.link;
    });
    this.link?.send(
      token
        ? {type: 'rejoin', token, gameId: this.game?.id}
        : {type: 'join', version: PROTOCOL_VERSION, deviceId, profiles},
    );
  }

  private recover(): void {
    if (!this.token) {
      this.part('unreachable');
      return;
    }
    this.game?.rewind();
    this.retry.start();
    if (this.isConnected) {
      this.view.setState({connection: 'reconnecting'});
    }
  }

  private get isConnected(): boolean {
    return this.view.getState().connection === 'connected';
  }

  private hear(message: HostMessage): void {
    this.silence.restart();
    switch (message.type) {
      case 'heartbeat':
        return;
      case 'joined':
        // The lobby or the game follows, and says where this device stands.
        this.token = message.token;
        return this.view.setState({lobby: message.lobby});
      case 'lobby':
        this.game?.close();
        return this.view.setState({
          connection: 'connected',
          lobby: message.lobby,
        });
      case 'full':
        return this.part('full');
      case 'refused':
        return this.part(message.reason);
      default:
        return this.follow(message.state, message.ack);
    }
  }

  private follow(state: GameState, ack: number): void {
    const {deviceId, entrants} = this.options;
    const profileIds = entrants
      .map(({profileId}) => profileId)
      .filter(profileId => findPlayer(state, profileId)?.deviceId === deviceId);
    if (!findTangram(state.game.tangramId)) {
      this.link?.close({type: 'leave'});
      this.part('version');
      return;
    }
    if (this.game?.id !== state.game.id) {
      this.game?.close();
      this.game = new JoinedGame(state, profileIds, () => this.transmit());
    }
    if (!this.game.match.profileIds.every(id => profileIds.includes(id))) {
      this.link?.drop();
      return;
    }
    this.game.confirm(state, ack);
    this.view.setState({connection: 'connected', match: this.game.match});
    this.transmit();
  }

  private transmit(): void {
    if (this.isConnected) {
      this.game?.takeUnsent().forEach(move => this.link?.send(move));
    }
  }

  private part(parting?: Parting): void {
    this.link?.close();
    this.retry.stop();
    this.silence.stop();
    this.game?.playAlone();
    this.view.setState({connection: 'parted', parting});
  }
}
