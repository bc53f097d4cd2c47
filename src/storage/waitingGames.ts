import {findTangram} from '../config/catalogue';
import type {GameRecord} from '../types/game';
import type {AppStore} from './appStore';
import {present} from './batches';
import {abandoned} from './play';

/** A shared game first, then a solo puzzle. */
async function unfinishedGames(
  store: AppStore,
  profileId: string,
): Promise<GameRecord[]> {
  const latest = (await store.openPlayer(profileId))?.unfinished;
  const beneath =
    latest && latest.game.mode !== 'solo'
      ? await store.readWaitingSolo(profileId)
      : undefined;
  return present([latest, beneath]);
}

/** What a player can go on with. */
export async function waitingGames(
  store: AppStore,
  profileId: string,
): Promise<GameRecord[]> {
  const games = await unfinishedGames(store, profileId);
  return games.filter(({game}) => findTangram(game.tangramId));
}

/** Makes a waiting game the one that resumes, by ending the game on top of it. */
export async function bringForward(
  store: AppStore,
  profileId: string,
  gameId: string,
): Promise<void> {
  const [latest, beneath] = await unfinishedGames(store, profileId);
  if (beneath?.game.id === gameId) {
    store.saveGame(abandoned(latest, new Date().toISOString()));
    // A read waits for the save, which shows the game beneath.
    await store.readWaitingSolo(profileId);
  }
}
