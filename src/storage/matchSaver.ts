import {recordOf, type Match} from '../game';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import type {AppStore, SavedWithGame} from './appStore';
import type {RowChange} from './deviceRows';
import {abandoned} from './play';
import {stickerFor} from './stickers';

type Loose = GameRecord['loose'];

/** What is kept of one local player, besides the game's own state. */
interface Side {
  loose?: Loose;
  solvedAt?: string;
  /** The last record saved, without its stamp. */
  saved?: string;
  /** Written together with the record that counts it. */
  answer?: SavedWithGame;
}

function hasTakenPart({participant, held}: GameRecord): boolean {
  const {correct, wrong, piecesPlaced, solved} = participant;
  return solved || correct + wrong + piecesPlaced + held.length > 0;
}

/** Stores the side of each player on this device as a match goes on. */
export class MatchSaver {
  private readonly sides: Record<string, Side> = {};

  constructor(
    private readonly match: Match,
    private readonly store: AppStore,
    private readonly now: () => number,
  ) {
    for (const id of match.profileIds) {
      const resumed = this.unfinishedOf(id);
      const isThisGame = resumed?.game.id === match.getState().game.id;
      this.sides[id] = isThisGame ? {loose: resumed.loose} : {};
    }
  }

  /** Saves each change until the result is called. Any number may watch. */
  watch(): () => void {
    this.saveChanges();
    return this.match.subscribe(() => this.saveChanges());
  }

  /** Plays an answer and stores it, with `rows`, in one write. */
  answer(log: QuestionLog, rows?: RowChange[]): void {
    const {profileId, correct, ms} = log;
    this.sides[profileId].answer = {log, rows};
    this.match.send({type: 'earn', profileId, correct, ms});
    this.saveChanges();
  }

  looseOf(profileId: string): Loose {
    return this.sides[profileId].loose;
  }

  setLoose(profileId: string, loose: Loose): void {
    this.sides[profileId].loose = loose;
    this.saveChanges();
  }

  private saveChanges(): void {
    const at = new Date(this.now()).toISOString();
    for (const [id, side] of Object.entries(this.sides)) {
      const record = {
        ...recordOf(this.match.getState(), id, side.solvedAt ?? at),
        loose: side.loose,
        updatedAt: at,
      };
      const text = JSON.stringify({...record, updatedAt: undefined});
      if (text !== side.saved && hasTakenPart(record)) {
        side.saved = text;
        this.save(side, record);
      }
    }
  }

  private save(side: Side, record: GameRecord): void {
    const {game, participant, placed, updatedAt: at} = record;
    const extras = {...side.answer};
    side.answer = undefined;
    if (participant.solved && !side.solvedAt) {
      side.solvedAt = at;
      extras.sticker = stickerFor(
        participant.profileId,
        game.tangramId,
        placed,
        at,
      );
    }
    // Not before now, so that a puzzle opened by mistake costs nothing.
    const earlier = this.unfinishedOf(participant.profileId);
    const waits = earlier?.game.mode === 'solo' && game.mode !== 'solo';
    if (earlier && earlier.game.id !== game.id && !waits) {
      this.store.saveGame(abandoned(earlier, at));
    }
    this.store.saveGame(record, extras);
  }

  private unfinishedOf(profileId: string): GameRecord | undefined {
    return this.store.state.getState().players[profileId]?.unfinished;
  }
}
