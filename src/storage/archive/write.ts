import {FILE_VERSION, ROWS_PER_TURN} from '../../config/storage';
import type {Files} from '../../services/files';
import type {KeptActivity} from '../../types/activity';
import type {GameParticipant} from '../../types/game';
import {ACTIVITIES_ROW, attemptRow} from '../activityRows';
import {grouped, inBatches, present} from '../batches';
import type {OnStep} from '../catchUp';
import type {Database} from '../database';
import {readDerived} from '../derived';
import type {Classwork, Entry, EntryOf} from '../entries';
import {gameIdOf, monthOf, newestFirst} from '../gameIndex';
import {readIndex, readLogs} from '../history';
import {scored} from '../people';
import {isPlayer, readRoster} from '../roster';
import {ROWS, type Row} from '../rows';
import type {Transaction} from '../transaction';
import {LineFile} from './lineFile';
import {lineOf, linesOfLogs} from './lines';
import type {Footer, Header} from './read';

const FOOTER_BYTES = 32;

/** A game's line without its board and its other players. */
const RESULT_BYTES = 350;

export interface ArchiveOrder {
  path: string;
  createdAt: string;
  maxBytes: number;
  /** Absent for everybody. */
  profileId?: string;
  /** Edits each line on its way to the file. */
  rewrite?: (line: string) => string;
  onStep: OnStep;
}

export interface WrittenArchive {
  bytes: number;
  /** False where the oldest history had to be left out. */
  complete: boolean;
}

/** A few of one player's games, all of one month. */
interface GameBatch {
  id: string;
  month: string;
  gameIds: string[];
}

async function readPeople(tx: Transaction, only?: string) {
  const {players, teams, deleted} = await readRoster(tx);
  const wanted = players.filter(id => !only || id === only);
  const profiles: EntryOf<'profile'>[] = [];
  for (const entry of present(await tx.getAll(wanted.map(ROWS.profile)))) {
    profiles.push(await scored(tx, entry));
  }
  const others = await tx.getAll<Entry>([
    ...(only ? [] : deleted).map(ROWS.tombstone),
    ...teams
      .filter(id => !only || id === profiles[0]?.value.teamId)
      .map(ROWS.team),
  ]);
  return {
    people: [...present(others), ...profiles],
    ids: profiles.map(({value}) => value.id),
  };
}

/** Nothing for a pupil who has given no answer. */
async function readResults(
  tx: Transaction,
  {id: activityId}: KeptActivity,
  ids: string[],
  deviceId: string,
): Promise<Classwork[]> {
  const attempts = await tx.getAll(
    ids.map(profileId => attemptRow({activityId, profileId})),
  );
  return attempts.flatMap((attempt, at): Classwork[] =>
    attempt?.answered
      ? [{kind: 'attempt', deviceId, value: {profileId: ids[at], attempt}}]
      : [],
  );
}

async function listHistory(db: Database, ids: string[], onStep: OnStep) {
  const stickers: Row<Entry>[] = [];
  const games: GameBatch[] = [];
  for (const id of ids) {
    await db.turn(async tx => {
      if (await isPlayer(tx, id)) {
        const contents = await readDerived(tx, ROWS.contents(id));
        stickers.push(...contents.stickers.map(name => ROWS.sticker(id, name)));
      }
      for (const [month, lines] of grouped(await readIndex(tx, id), monthOf)) {
        for (const gameIds of inBatches(lines.map(gameIdOf), ROWS_PER_TURN)) {
          games.push({id, month, gameIds});
        }
      }
    });
    await onStep(0);
  }
  const byMonth = grouped(games, ({month}) => month);
  return {
    stickers: inBatches(stickers, ROWS_PER_TURN),
    games: newestFirst(byMonth.keys()).flatMap(
      month => byMonth.get(month) ?? [],
    ),
  };
}

async function readLogLines(
  tx: Transaction,
  sides: GameParticipant[],
): Promise<string[]> {
  await tx.load(sides.map(side => ROWS.logs(side.profileId, side.gameId, 0)));
  const lines: string[] = [];
  for (const {profileId, gameId, deviceId, correct, wrong} of sides) {
    if (await isPlayer(tx, profileId)) {
      const logs = await readLogs(tx, profileId, gameId, correct + wrong);
      lines.push(...linesOfLogs(logs, deviceId));
    }
  }
  return lines;
}

function resultOnly(entry: EntryOf<'game'>): Entry {
  const {game, participant, updatedAt} = entry.value;
  const value = {
    game: {...game, hostDeviceId: undefined, winnerId: undefined},
    participant: {...participant, teamId: undefined},
    placed: [],
    held: [],
    transfers: [],
    others: [],
    updatedAt,
  };
  return {...entry, value};
}

/**
 * Writes people, classwork, stickers, games and then logs, the newest first. So
 * what does not fit is the oldest logs, then the oldest boards, then games.
 */
export async function writeArchive(
  db: Database,
  files: Files,
  {path, createdAt, maxBytes, profileId, rewrite, onStep}: ArchiveOrder,
): Promise<WrittenArchive> {
  const file = new LineFile(files, path);
  let complete = true;
  async function add(lines: string[], reserved = 0): Promise<boolean> {
    const limit = maxBytes - FOOTER_BYTES - reserved;
    const fitted = await file.add(rewrite ? lines.map(rewrite) : lines, limit);
    complete &&= fitted;
    return fitted;
  }

  const header: Header = {app: 'piecewise', format: FILE_VERSION, createdAt};
  const {people, ids} = await db.read(tx => readPeople(tx, profileId));
  await add([JSON.stringify(header), ...people.map(lineOf)]);

  const {stickers, games} = await listHistory(db, ids, onStep);
  const activities = (await db.turn(tx => tx.get(ACTIVITIES_ROW))) ?? [];
  const allSteps = activities.length + stickers.length + 2 * games.length;
  let steps = 0;
  const step = () => onStep(++steps / allSteps);

  const {deviceId} = db.state.getState();
  for (const value of activities) {
    const results = await db.turn(tx => readResults(tx, value, ids, deviceId));
    if (!profileId || results.length > 0) {
      await add([
        lineOf({kind: 'activity', deviceId, value}),
        ...results.map(lineOf),
      ]);
    }
    await step();
  }
  for (const rows of stickers) {
    await add(present(await db.turn(tx => tx.getAll(rows))).map(lineOf));
    await step();
  }
  let gamesLeft = games.reduce((sum, {gameIds}) => sum + gameIds.length, 0);
  const written: GameParticipant[][] = [];
  for (const {id, gameIds} of games) {
    const rows = gameIds.map(gameId => ROWS.game(id, gameId));
    const entries = present(await db.turn(tx => tx.getAll(rows)));
    for (const entry of entries) {
      const reserved = --gamesLeft * RESULT_BYTES;
      if (!complete || !(await add([lineOf(entry)], reserved))) {
        await add([lineOf(resultOnly(entry))]);
      }
    }
    written.push(entries.map(({value}) => value.participant));
    await step();
  }
  for (const sides of written) {
    if (complete) {
      await add(await db.turn(tx => readLogLines(tx, sides)));
    }
    await step();
  }

  const footer: Footer = {lines: file.lines - 1};
  await file.add([JSON.stringify(footer)]);
  await file.flush();
  return {bytes: file.bytes, complete};
}
