import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import {GAMES_PER_PAGE, RECORDS_PER_BATCH} from '../config/storage';
import type {ProgressSummary} from '../progress';
import type {Files} from '../services/files';
import {GameRecordSchema, type GameRecord} from '../types/game';
import type {Preferences} from '../types/preferences';
import {
  ProfileSchema,
  TeamSchema,
  type Profile,
  type Team,
} from '../types/profile';
import {QuestionLogSchema, type QuestionLog} from '../types/question';
import {StickerSchema, type Sticker} from '../types/sticker';
import {Backups} from './backups';
import {inBatches} from './batches';
import type {Database} from './database';
import {readSummary} from './derived';
import {
  readDeviceRow,
  rowChange,
  type DeviceRow,
  type RowChange,
  type RowUpdate,
} from './deviceRows';
import type {Entry} from './entries';
import {
  readGamePage,
  readGames,
  type GamePage,
  type PlayedGame,
} from './history';
import {mergeAndQueue} from './merge';
import {loadPlayer, putStep, readWaitingSolo, stamped, withStep} from './play';
import {isPlayer} from './roster';
import {ROWS} from './rows';
import {
  together,
  without,
  withProfile,
  withTeam,
  type OpenPlayer,
  type Patch,
  type StoreState,
} from './state';
import type {Upkeep} from './upkeep';

/** The store fills in the rest. */
export type ProfileDraft = Omit<Profile, 'createdAt' | 'updatedAt'> &
  Partial<Profile>;

export interface SavedWithGame {
  log?: QuestionLog;
  sticker?: Sticker;
  rows?: RowChange[];
}

/**
 * Everything the app keeps. A save shows in `state` before it returns and is
 * written in the background, so nothing need wait for one. A record that does
 * not fit its schema throws, because it could never be read back.
 */
export class AppStore {
  readonly state: StoreApi<StoreState>;
  readonly backups: Backups;
  private readonly lastSaved = new Map<string, GameRecord>();

  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly now: () => number,
    readonly upkeep: Upkeep,
  ) {
    this.state = db.state;
    this.backups = new Backups(db, files, now, upkeep.lull);
  }

  saveProfile(draft: ProfileDraft): void {
    this.saveProfiles([draft]);
  }

  saveProfiles(drafts: readonly ProfileDraft[]): void {
    const {deviceId, updatedAt} = this.signature();
    const profiles = drafts.map(draft =>
      v.parse(ProfileSchema, {
        createdAt: updatedAt,
        ...draft,
        updatedAt,
      }),
    );
    for (const batch of inBatches(profiles, RECORDS_PER_BATCH)) {
      this.saveEntries(
        batch.map(profile => ({
          kind: 'profile',
          deviceId,
          value: {...profile, totalScore: 0},
        })),
        together(...batch.map(withProfile)),
      );
    }
  }

  /** Takes the player's games, logs, stickers, files and device rows with it. */
  deleteProfile(id: string): void {
    this.lastSaved.delete(id);
    this.bury(id);
  }

  saveTeam(team: Omit<Team, 'updatedAt'>): void {
    const {deviceId, updatedAt} = this.signature();
    const value = v.parse(TeamSchema, {...team, updatedAt});
    this.saveEntries([{kind: 'team', deviceId, value}], withTeam(value));
  }

  /** Its members are left without a team. */
  deleteTeam(id: string): void {
    this.bury(id);
  }

  setPreferences(changes: Partial<Preferences>): void {
    const patch: Patch = ({preferences}) => ({
      preferences: {...preferences, ...changes},
    });
    void this.db.save(async tx => {
      tx.put(ROWS.preferences, {
        ...(await tx.get(ROWS.preferences)),
        ...changes,
      });
      tx.show(patch);
    }, patch);
  }

  /** From then on `state.players[id]` is live. Undefined for a deleted one. */
  async openPlayer(id: string): Promise<OpenPlayer | undefined> {
    if (!this.state.getState().players[id]) {
      await this.db.read(tx => loadPlayer(tx, id));
    }
    return this.state.getState().players[id];
  }

  /** By profile id, in one read and without opening the players. */
  readSummaries(
    ids: readonly string[],
  ): Promise<Record<string, ProgressSummary>> {
    return this.db.read(async tx => {
      await tx.load(ids.flatMap(id => [ROWS.card(id), ROWS.learning(id)]));
      const summaries: Record<string, ProgressSummary> = {};
      for (const id of ids) {
        if (await isPlayer(tx, id)) {
          summaries[id] = await readSummary(tx, id);
        }
      }
      return summaries;
    });
  }

  /** All of it is one write. For a deleted profile it does nothing. */
  saveGame(
    record: GameRecord,
    {log, sticker, rows = []}: SavedWithGame = {},
  ): void {
    const step = {
      record: v.parse(GameRecordSchema, record),
      log: log && v.parse(QuestionLogSchema, log),
      sticker: sticker && v.parse(StickerSchema, sticker),
    };
    const id = record.participant.profileId;
    const author = {deviceId: this.signature().deviceId, now: this.now()};
    const expected = withStep(step, this.lastSaved.get(id));
    this.lastSaved.set(id, step.record);
    this.upkeep.lull.disturb();
    void this.db.save(
      async tx => {
        if (await isPlayer(tx, id)) {
          await putStep(tx, this.files, step, author);
          for (const change of rows) {
            await change.apply(tx);
          }
        }
      },
      together(expected, ...rows.map(change => change.expect)),
    );
  }

  /** Newest first, games in progress included. */
  listGames(
    profileId: string,
    {before, limit = GAMES_PER_PAGE}: {before?: string; limit?: number} = {},
  ): Promise<GamePage> {
    return this.db.read(tx => readGamePage(tx, profileId, limit, before));
  }

  async readGame(
    profileId: string,
    gameId: string,
  ): Promise<PlayedGame | undefined> {
    return (await this.db.read(tx => readGames(tx, profileId, [gameId])))[0];
  }

  /** The unfinished solo puzzle, even while a shared game is the latest. */
  readWaitingSolo(profileId: string): Promise<GameRecord | undefined> {
    return this.db.read(tx => readWaitingSolo(tx, profileId));
  }

  readRow<T>(row: DeviceRow<T>): Promise<T | undefined> {
    return this.db.read(tx => readDeviceRow(tx, row));
  }

  /** Undefined removes the row. */
  writeRow<T>(row: DeviceRow<T>, value: T | undefined): void {
    this.updateRow(row, () => value);
  }

  /** No other write comes between the read and the write. */
  updateRow<T>(row: DeviceRow<T>, update: RowUpdate<T>): void {
    const {apply, expect} = rowChange(row, update);
    void this.db.save(apply, expect);
  }

  /** An adult has read that rows were set aside. The rows stay. */
  dismissSetAside(): void {
    const patch: Patch = ({trouble}) => ({trouble: {...trouble, setAside: 0}});
    void this.db.save(async tx => {
      tx.put(ROWS.setAside, 0);
      tx.show(patch);
    }, patch);
  }

  /** Resolves when every save so far is on the disk: not while writes fail. */
  saved(): Promise<void> {
    return this.db.saved();
  }

  /** Stops retries, sync and the snapshot. */
  close(): void {
    this.db.timers.stop();
  }

  private signature() {
    return {
      deviceId: this.state.getState().deviceId,
      updatedAt: new Date(this.now()).toISOString(),
    };
  }

  private bury(id: string): void {
    const {deviceId, updatedAt} = this.signature();
    this.saveEntries(
      [{kind: 'tombstone', deviceId, value: {id, updatedAt}}],
      without(id),
    );
  }

  private saveEntries(entries: Entry[], expected: Patch): void {
    const now = this.now();
    void this.db.save(async tx => {
      for (const entry of entries) {
        await mergeAndQueue(tx, this.files, [await stamped(tx, entry, now)]);
      }
    }, expected);
  }
}
