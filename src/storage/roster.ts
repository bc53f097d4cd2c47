import {emptyLearning, emptyTotals} from '../progress';
import {distinct} from './batches';
import {partsOf, playerPrefix, ROWS, type Roster} from './rows';
import type {Transaction} from './transaction';

export const EMPTY_ROSTER: Roster = {
  players: [],
  teams: [],
  deleted: [],
  erasing: [],
};

async function repairRoster(tx: Transaction): Promise<Roster> {
  const keys = await tx.allKeys();
  const idsUnder = (prefix: (id: string) => string) =>
    distinct(
      keys
        .filter(key => key.startsWith(prefix(partsOf(key).id)))
        .map(key => partsOf(key).id),
    );
  const deleted = idsUnder(id => ROWS.tombstone(id).key);
  const isDeleted = (id: string) => deleted.includes(id);
  const players = idsUnder(playerPrefix);
  const roster = {
    players: players.filter(id => !isDeleted(id)),
    teams: idsUnder(id => ROWS.team(id).key).filter(id => !isDeleted(id)),
    deleted,
    erasing: players.filter(isDeleted),
  };
  tx.put(ROWS.roster, roster);
  return roster;
}

export async function readRoster(tx: Transaction): Promise<Roster> {
  return (await tx.get(ROWS.roster)) ?? repairRoster(tx);
}

export async function isPlayer(tx: Transaction, id: string): Promise<boolean> {
  return (await readRoster(tx)).players.includes(id);
}

/** Gives a new player every derived row, so that a missing one means damage. */
export async function enrol(tx: Transaction, id: string): Promise<void> {
  const roster = await readRoster(tx);
  if (!roster.players.includes(id)) {
    tx.put(ROWS.roster, {...roster, players: [...roster.players, id]});
    tx.put(ROWS.card(id), {totals: emptyTotals});
    tx.put(ROWS.learning(id), emptyLearning);
    tx.put(ROWS.contents(id), {months: [], stickers: []});
  }
}
