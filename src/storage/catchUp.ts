import {ROWS_PER_TURN} from '../config/storage';
import {inBatches} from './batches';
import type {Database} from './database';
import {putRebuiltSummary} from './derived';
import {gameIdOf} from './gameIndex';
import {readGames, readIndex, type PlayedGame} from './history';
import {isPlayer, readRoster} from './roster';
import {ROWS} from './rows';
import type {Transaction} from './transaction';

/** Called between the steps of long work, which waits for what it returns. */
export type OnStep = (done: number) => void | Promise<void>;

/** Maps one part of the work onto its stretch of the whole. */
export function stretch(onStep: OnStep, from: number, to: number): OnStep {
  return done => onStep(from + (to - from) * done);
}

async function playersBehind(tx: Transaction): Promise<string[]> {
  const {players} = await readRoster(tx);
  const cards = await tx.getAll(players.map(ROWS.card));
  return players.filter((_, at) => cards[at]?.late);
}

/** Differs once the player has another answer, point or late record. */
async function historyMark(tx: Transaction, id: string) {
  const card = (await isPlayer(tx, id)) && (await tx.get(ROWS.card(id)));
  return card && `${card.late}/${card.totals.score}/${card.lastAnswerAt}`;
}

async function rebuild(db: Database, id: string, onStep: OnStep) {
  const before = await db.read(tx => historyMark(tx, id));
  const lines = await db.turn(tx => readIndex(tx, id));
  const games: PlayedGame[] = [];
  for (const batch of inBatches(lines.map(gameIdOf), ROWS_PER_TURN)) {
    games.push(...(await db.turn(tx => readGames(tx, id, batch))));
    await onStep(games.length / lines.length);
  }
  await db.read(async tx => {
    // Whatever changed the history meanwhile has asked for another round.
    if (before && before === (await historyMark(tx, id))) {
      const records = games.map(({record}) => record);
      await putRebuiltSummary(
        tx,
        id,
        records,
        games.flatMap(({logs}) => logs),
      );
    }
  });
}

/** Rebuilds the summaries that late records have left behind. */
export async function catchUp(db: Database, onStep: OnStep): Promise<void> {
  const ids = await db.read(playersBehind);
  for (const [at, id] of ids.entries()) {
    await rebuild(
      db,
      id,
      stretch(onStep, at / ids.length, (at + 1) / ids.length),
    );
  }
}
