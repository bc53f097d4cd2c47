import {findTangram} from '../config/catalogue';
import {
  resumeGame,
  seatOf,
  startGame,
  type GameSetup,
  type GameState,
  type SavedSide,
} from '../game';
import type {GameParticipant, GameRecord} from '../types/game';
import type {Profile} from '../types/profile';
import type {AppStore} from './appStore';
import {present} from './batches';
import {waitingGames} from './waitingGames';

function profileOf(store: AppStore, id: string): Profile | undefined {
  return store.state.getState().profiles.find(profile => profile.id === id);
}

/** Solo for one profile, split screen for two. Nothing if they are all gone. */
export function newLocalGame(
  store: AppStore,
  profileIds: readonly string[],
  game: Omit<GameSetup, 'mode' | 'seats'>,
): GameState | undefined {
  const {deviceId} = store.state.getState();
  const seats = present(profileIds.map(id => profileOf(store, id))).map(
    profile => seatOf(profile, deviceId),
  );
  const mode = seats.length > 1 ? 'splitScreen' : 'solo';
  return seats.length > 0 ? startGame({...game, mode, seats}) : undefined;
}

/** The side of someone who shared the device, if it can still be played. */
async function partnerSide(
  store: AppStore,
  {game, updatedAt}: GameRecord,
  participant: GameParticipant,
): Promise<SavedSide | undefined> {
  const profile = profileOf(store, participant.profileId);
  const waiting = await waitingGames(store, participant.profileId);
  const isFree = waiting.every(other => other.game.mode === 'solo');
  // One who had not answered yet has no record, and may have joined another game.
  const untouched: GameRecord | undefined =
    game.mode === 'splitScreen' && isFree
      ? {
          game,
          participant,
          placed: [],
          held: [],
          transfers: [],
          others: [],
          updatedAt,
        }
      : undefined;
  const played = await store.readGame(participant.profileId, game.id);
  const record = played?.record ?? untouched;
  return profile && record?.game.state === 'playing'
    ? {profile, record}
    : undefined;
}

/** A player's unfinished game as it stood, if there is one. */
export async function savedLocalGame(
  store: AppStore,
  profileId: string,
): Promise<GameState | undefined> {
  const record = (await store.openPlayer(profileId))?.unfinished;
  const profile = profileOf(store, profileId);
  if (!record || !profile || !findTangram(record.game.tangramId)) {
    return undefined;
  }
  const partners = await Promise.all(
    record.others
      .filter(({deviceId}) => deviceId === record.participant.deviceId)
      .map(other => partnerSide(store, record, other)),
  );
  return resumeGame([{profile, record}, ...present(partners)]);
}
