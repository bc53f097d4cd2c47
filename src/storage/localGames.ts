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

/** For a partner who had not answered yet, unless they have joined another game. */
async function untouchedRecord(
  store: AppStore,
  {game, updatedAt}: GameRecord,
  participant: GameParticipant,
): Promise<GameRecord | undefined> {
  if (game.mode !== 'splitScreen') {
    return undefined;
  }
  const waiting = await waitingGames(store, participant.profileId);
  return waiting.every(other => other.game.mode === 'solo')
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
}

/** The side of someone who shared the device, if it can still be played. */
async function partnerSide(
  store: AppStore,
  resumed: GameRecord,
  participant: GameParticipant,
): Promise<SavedSide | undefined> {
  const profile = profileOf(store, participant.profileId);
  const played = await store.readGame(participant.profileId, resumed.game.id);
  const record =
    played?.record ?? (await untouchedRecord(store, resumed, participant));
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
