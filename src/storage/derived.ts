import {emptyLearning, type ProgressSummary, rebuildSummary} from '../progress';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import {grouped, present} from './batches';
import {indexLineOf, monthOf, newestFirst} from './gameIndex';
import {partsOf, playerPrefix, ROWS, type Card, type Row} from './rows';
import {withSummary} from './state';
import type {Transaction} from './transaction';

export function putSummary(
  tx: Transaction,
  id: string,
  summary: ProgressSummary,
  card: Omit<Card, 'totals'>,
): void {
  tx.put(ROWS.card(id), {...card, totals: summary.totals});
  tx.put(ROWS.learning(id), summary.learning);
  tx.show(withSummary(id, summary));
}

export async function putRebuiltSummary(
  tx: Transaction,
  id: string,
  records: GameRecord[],
  logs: QuestionLog[],
): Promise<void> {
  const card = await tx.get(ROWS.card(id));
  const stored = (await tx.get(ROWS.learning(id))) ?? emptyLearning;
  const solved = new Set(
    records
      .filter(({participant}) => participant.solved)
      .map(({game}) => game.tangramId),
  );
  // Kept from the start, these would credit the first game with their badges.
  const kept = {
    ...stored,
    solvedFigures: stored.solvedFigures.filter(figure => !solved.has(figure)),
  };
  putSummary(tx, id, rebuildSummary(records, logs, kept), {
    unfinishedId: card?.unfinishedId,
    soloId: card?.soloId,
    lastAnswerAt: newestFirst(logs.map(log => log.at))[0],
  });
}

/** Works all of a player's derived rows out again, from the keys up. */
async function repairPlayer(tx: Transaction, id: string): Promise<void> {
  const parts = (await tx.allKeys())
    .filter(key => key.startsWith(playerPrefix(id)))
    .map(partsOf);
  const namesOf = (wanted: string) =>
    parts.filter(({kind}) => kind === wanted).map(({name}) => name);

  const games = await tx.getAll(
    namesOf('game').map(name => ROWS.game(id, name)),
  );
  const records = present(games).map(({value}) => value);
  const pages = await tx.getAll(
    namesOf('logs')
      .map(name => name.split('/'))
      .map(([gameId, page]) => ROWS.logs(id, gameId, Number(page))),
  );
  const months = grouped(newestFirst(records.map(indexLineOf)), monthOf);
  months.forEach((lines, month) => tx.put(ROWS.month(id, month), lines));
  tx.put(ROWS.contents(id), {
    months: [...months.keys()],
    stickers: namesOf('sticker'),
  });
  await putRebuiltSummary(tx, id, records, present(pages).flat());
}

/** For the rows that every player has: the card, learning and contents. */
export async function readDerived<T>(tx: Transaction, row: Row<T>): Promise<T> {
  const value = await tx.get(row);
  if (value !== undefined) {
    return value;
  }
  await repairPlayer(tx, partsOf(row.key).id);
  return readDerived(tx, row);
}

export async function readMonth(
  tx: Transaction,
  id: string,
  month: string,
): Promise<string[]> {
  const {months} = await readDerived(tx, ROWS.contents(id));
  const row = ROWS.month(id, month);
  if (months.includes(month) && !(await tx.get(row))) {
    await repairPlayer(tx, id);
  }
  return (await tx.get(row)) ?? [];
}

export async function readSummary(
  tx: Transaction,
  id: string,
): Promise<ProgressSummary> {
  await tx.load([ROWS.learning(id), ROWS.card(id)]);
  const learning = await readDerived(tx, ROWS.learning(id));
  const {totals} = await readDerived(tx, ROWS.card(id));
  return {totals, learning};
}
