import {LOGS_PER_PAGE} from '../config/storage';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import {inBatches, present} from './batches';
import {readDerived, readMonth} from './derived';
import type {EntryOf} from './entries';
import {gameIdOf, indexLineOf, monthOf, newestFirst} from './gameIndex';
import {isPlayer} from './roster';
import {ROWS, type Row} from './rows';
import type {Transaction} from './transaction';

export interface PlayedGame {
  record: GameRecord;
  /** In the order asked. A restored snapshot may lack the oldest games'. */
  logs: QuestionLog[];
}

export interface GamePage {
  games: GameRecord[];
  /** Pass it back as `before` for the next page. Absent on the last. */
  next?: string;
}

/** Given the game's count of `answers`, it need not read the game. */
export async function readLogs(
  tx: Transaction,
  id: string,
  gameId: string,
  answers?: number,
): Promise<QuestionLog[]> {
  return (await readLogPages(tx, id, gameId, answers)).flat();
}

export function answersIn({participant}: GameRecord): number {
  return participant.correct + participant.wrong;
}

/** Enough to read most games whole. */
export function rowsOfGame(id: string, gameId: string): Row<unknown>[] {
  return [ROWS.game(id, gameId), ROWS.logs(id, gameId, 0)];
}

async function readLogPages(
  tx: Transaction,
  id: string,
  gameId: string,
  answers?: number,
): Promise<QuestionLog[][]> {
  if (answers === undefined) {
    const game = await tx.get(ROWS.game(id, gameId));
    answers = game ? answersIn(game.value) : 0;
  }
  const pages: QuestionLog[][] = [];
  for (let wasFull = true; ;) {
    const page = (await tx.get(ROWS.logs(id, gameId, pages.length))) ?? [];
    pages.push(page);
    // The game's own count leads past one page that was set aside.
    const mayBeGap = wasFull && pages.length * LOGS_PER_PAGE < answers;
    wasFull = page.length === LOGS_PER_PAGE;
    if (!wasFull && !mayBeGap) {
      return pages;
    }
  }
}

/** Writes a game's logs, touching only the pages that differ. */
export async function putLogs(
  tx: Transaction,
  id: string,
  gameId: string,
  logs: QuestionLog[],
): Promise<void> {
  const before = await readLogPages(tx, id, gameId);
  const after = inBatches(logs, LOGS_PER_PAGE);
  for (let page = 0; page < Math.max(before.length, after.length); page++) {
    const [was = [], now = []] = [before[page], after[page]];
    if (was.length !== now.length || was.some((log, at) => log !== now[at])) {
      tx.put(ROWS.logs(id, gameId, page), after[page]);
    }
  }
}

export async function isListed(
  tx: Transaction,
  record: GameRecord,
): Promise<boolean> {
  const line = indexLineOf(record);
  const {profileId} = record.participant;
  return (await readMonth(tx, profileId, monthOf(line))).includes(line);
}

/** Stores and indexes a game. Returns the version that it replaces. */
export async function putGame(
  tx: Transaction,
  entry: EntryOf<'game'>,
): Promise<GameRecord | undefined> {
  const id = entry.value.participant.profileId;
  const row = ROWS.game(id, entry.value.game.id);
  const previous = (await tx.get(row))?.value;
  const line = indexLineOf(entry.value);
  const oldLine = previous && indexLineOf(previous);
  if (line !== oldLine) {
    for (const month of present([oldLine, line]).map(monthOf)) {
      const lines = [...(await readMonth(tx, id, month)), line];
      tx.put(
        ROWS.month(id, month),
        newestFirst(
          lines.filter(each => each !== oldLine && monthOf(each) === month),
        ),
      );
    }
    const contents = await readDerived(tx, ROWS.contents(id));
    if (!contents.months.includes(monthOf(line))) {
      const months = newestFirst([...contents.months, monthOf(line)]);
      tx.put(ROWS.contents(id), {...contents, months});
    }
  }
  tx.put(row, entry);
  return previous;
}

/** Index lines, newest first, from just before `before` on. */
export async function readIndex(
  tx: Transaction,
  id: string,
  limit = Infinity,
  before?: string,
): Promise<string[]> {
  if (!(await isPlayer(tx, id))) {
    return [];
  }
  let lines: string[] = [];
  for (const month of (await readDerived(tx, ROWS.contents(id))).months) {
    if (lines.length < limit && (!before || month < before)) {
      const found = await readMonth(tx, id, month);
      lines = lines.concat(found.filter(line => !before || line < before));
    }
  }
  return lines.slice(0, limit);
}

export async function readGamePage(
  tx: Transaction,
  id: string,
  limit: number,
  before?: string,
): Promise<GamePage> {
  const lines = await readIndex(tx, id, limit + 1, before);
  const entries = await tx.getAll(
    lines.slice(0, limit).map(line => ROWS.game(id, gameIdOf(line))),
  );
  return {
    games: present(entries).map(({value}) => value),
    next: lines.length > limit ? lines[limit - 1] : undefined,
  };
}

export async function readGames(
  tx: Transaction,
  id: string,
  gameIds: string[],
): Promise<PlayedGame[]> {
  if (!(await isPlayer(tx, id))) {
    return [];
  }
  await tx.load(gameIds.flatMap(gameId => rowsOfGame(id, gameId)));
  const games: PlayedGame[] = [];
  for (const gameId of gameIds) {
    const entry = await tx.get(ROWS.game(id, gameId));
    if (entry) {
      const logs = await readLogs(tx, id, gameId);
      games.push({record: entry.value, logs});
    }
  }
  return games;
}
