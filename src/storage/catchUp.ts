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

async function rebuild(db: Database, id: string, onStep: OnStep) {
  const cardText = async (tx: Transaction) =>
    (await isPlayer(tx, id)) && JSON.stringify(await tx.get(ROWS.card(id)));
  const before = await db.read(cardText);
  const lines = await db.turn(tx => readIndex(tx, id));
  const games: PlayedGame[] = [];
  for (const batch of inBatches(lines.map(gameIdOf), ROWS_PER_TURN)) {
    games.push(...(await db.turn(tx => readGames(tx, id, batch))));
    await onStep(games.length / lines.length);
  }
  await db.read(async tx => {
    // Whatever changed the card meanwhile has asked for another round.
    if (before && before === (await cardText(tx))) {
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
