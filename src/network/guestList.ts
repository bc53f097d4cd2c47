import {LOST_MS, MAX_STRANGERS} from '../config/network';
import {subjectOf} from '../game/actions';
import type {Attach} from '../services/network';
import {newId} from '../utils/ids';
import {Countdown} from './countdown';
import {openLink, type Link} from './link';
import {
  GuestMessageSchema,
  type GuestMessage,
  type HostMessage,
  type Join,
  type NumberedMove,
  type Refusal,
} from './messages';

/** A device that has joined. It outlives any one connection. */
export interface Member {
  readonly token: string;
  readonly deviceId: string;
  readonly profileIds: readonly string[];
  readonly silence: Countdown;
  link?: Link<HostMessage>;
}

interface GuestListEvents {
  /** Seats a device's players, or says why not. */
  admit(join: Join): Refusal | 'full' | undefined;
  /** A member has joined, or come back from the game named, and has a link. */
  arrived(member: Member, gameId?: string): void;
  moved(member: Member, move: NumberedMove): void;
  lost(member: Member): void;
  left(member: Member): void;
}

const refusal = (reason: Refusal | 'full'): HostMessage =>
  reason === 'full' ? {type: 'full'} : {type: 'refused', reason};

/** The host's connections: who is behind each, and what each may ask for. */
export class GuestList {
  readonly members = new Set<Member>();
  private readonly strangers = new Set<Link<HostMessage>>();

  constructor(private readonly events: GuestListEvents) {}

  readonly attach: Attach = socket => {
    let member: Member | undefined;
    const link: Link<HostMessage> = openLink(socket, GuestMessageSchema, {
      message: message => {
        if (member) {
          this.hear(member, message);
        } else {
          this.strangers.delete(link);
          member = this.greet(link, message);
        }
      },
      broken: () => {
        this.strangers.delete(link);
        if (member) {
          member.link = undefined;
        }
      },
    });
    this.strangers.add(link);
    if (this.strangers.size > MAX_STRANGERS) {
      const [oldest] = this.strangers;
      oldest.drop();
    }
    return link;
  };

  dismiss(member: Member, reason?: Refusal): void {
    member.silence.stop();
    member.link?.close(reason && refusal(reason));
    this.members.delete(member);
  }

  close(): void {
    this.strangers.forEach(link => link.drop());
    this.members.forEach(member => this.dismiss(member, 'closed'));
  }

  private greet(
    link: Link<HostMessage>,
    message: GuestMessage,
  ): Member | undefined {
    const member = this.identify(message);
    if (typeof member !== 'object') {
      link.close(member && refusal(member));
      return undefined;
    }
    member.link?.close();
    member.link = link;
    member.silence.restart();
    this.events.arrived(
      member,
      message.type === 'rejoin' ? message.gameId : undefined,
    );
    return member;
  }

  private identify(
    message: GuestMessage,
  ): Member | Refusal | 'full' | undefined {
    switch (message.type) {
      case 'join':
        return this.enrol(message);
      case 'rejoin':
        return (
          [...this.members].find(({token}) => token === message.token) ??
          'closed'
        );
      case 'foreignJoin':
        return 'version';
      default:
        return undefined;
    }
  }

  private enrol(join: Join): Member | Refusal | 'full' {
    // An app that was restarted has lost its token, so its old seats go.
    [...this.members]
      .filter(({deviceId, link}) => deviceId === join.deviceId && !link)
      .forEach(former => this.release(former));
    const refused = this.events.admit(join);
    if (refused) {
      return refused;
    }
    const member: Member = {
      token: newId(),
      deviceId: join.deviceId,
      profileIds: join.profiles.map(({profileId}) => profileId),
      silence: new Countdown(LOST_MS, () => this.events.lost(member)),
    };
    this.members.add(member);
    return member;
  }

  private hear(member: Member, message: GuestMessage): void {
    member.silence.restart();
    if (message.type === 'leave') {
      this.release(member);
    } else if (
      'seq' in message &&
      member.profileIds.includes(subjectOf(message))
    ) {
      this.events.moved(member, message);
    } else if (message.type !== 'heartbeat') {
      member.link?.drop();
    }
  }

  private release(member: Member): void {
    this.dismiss(member);
    this.events.left(member);
  }
}
