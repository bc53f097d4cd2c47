import {TANGRAMS} from '../../src/config/catalogue';
import {FORMAT_VERSION, SNAPSHOT_MAX_BYTES} from '../../src/config/storage';
import {emptySummary, foldGame, foldLog} from '../../src/progress';
import type {KeyValueStore} from '../../src/services/storage';
import type {PlayedGame} from '../../src/storage';
import {Database} from '../../src/storage/database';
import {putSummary} from '../../src/storage/derived';
import {putGame, putLogs} from '../../src/storage/history';
import {putProfile, putTeam} from '../../src/storage/people';
import {playerPrefix, ROWS} from '../../src/storage/rows';
import {putSticker, stickerFor} from '../../src/storage/stickers';
import type {Transaction} from '../../src/storage/transaction';
import type {Profile} from '../../src/types/profile';
import {newId} from '../../src/utils/ids';
import {seededRandom, shuffled, type Random} from '../../src/utils/random';
import {filesOver} from '../device/files';
import {MemoryStore} from '../storage/memoryStore';
import {repeatedGame, sampleGame} from './games';
import {samplePupil, sampleTeams, seededId} from './pupils';

export interface SampleSize {
  pupils: number;
  /** For each pupil, of ten questions each, over the `days` up to now. */
  games: number;
  days: number;
  /** Only the first pupil plays every game; some stop early or never start. */
  uneven?: boolean;
}

/** The values of the preview's `?sample=`. */
export const SAMPLES: Record<string, SampleSize> = {
  family: {pupils: 3, games: 36, days: 26, uneven: true},
  class: {pupils: 28, games: 30, days: 26, uneven: true},
  new: {pupils: 30, games: 0, days: 0},
  week: {pupils: 30, games: 10, days: 7},
  halfTerm: {pupils: 30, games: 60, days: 42},
  year: {pupils: 30, games: 360, days: 280},
  decade: {pupils: 30, games: 3600, days: 2800},
};

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
const GAMES_PER_SITTING = 2;
const SNAPSHOT_BYTES_PER_GAME = 2000;

/** These are played out. A long history repeats its first games in between. */
const FIRST_GAMES = 10;
const LAST_GAMES = 56;

function startTimes(
  size: SampleSize,
  index: number,
  now: number,
  random: Random,
) {
  const sittings = Math.ceil(size.games / GAMES_PER_SITTING);
  const times = Array.from({length: size.games}, (_, back) => {
    const sitting = Math.floor(back / GAMES_PER_SITTING);
    const daysAgo = Math.floor((sitting * size.days) / sittings);
    const minutesAgo = 6 * (1 + (back % GAMES_PER_SITTING));
    return now - daysAgo * DAY_MS - minutesAgo * MINUTE_MS;
  }).reverse();
  if (!size.uneven || index === 0) {
    return times;
  }
  const keenness = index % 14 === 13 ? 0 : 0.3 + 0.6 * random();
  const until = index % 6 === 5 ? now - 8 * DAY_MS : now;
  return times.filter(time => time < until && random() < keenness);
}

async function putPupil(
  tx: Transaction,
  pupil: Profile,
  times: number[],
  deviceId: string,
  random: Random,
): Promise<void> {
  const files = filesOver(new MemoryStore());
  const figures = shuffled(TANGRAMS, random);
  const played: PlayedGame[] = [];
  let summary = emptySummary;
  let lastAnswerAt: string | undefined;
  await putProfile(tx, {
    kind: 'profile',
    deviceId,
    value: {...pupil, totalScore: 0},
  });
  for (const [count, startMs] of times.entries()) {
    const tangram = figures[count % figures.length];
    const {memory} = summary.learning;
    const sitting = {pupil, memory, tangram, deviceId, startMs};
    const isRepeat = count >= FIRST_GAMES && count < times.length - LAST_GAMES;
    const {record, logs} = isRepeat
      ? repeatedGame(played[count % FIRST_GAMES], sitting, random)
      : sampleGame(sitting, random);
    played.push({record, logs});
    // One answer of a repeat is enough to count its day as practised.
    const folded = isRepeat ? logs.slice(0, 1) : logs;
    summary = foldGame(folded.reduce(foldLog, summary), record);
    lastAnswerAt = logs[logs.length - 1].at;
    await putGame(tx, {kind: 'game', deviceId, value: record});
    await putLogs(tx, pupil.id, record.game.id, logs);
    if (count < figures.length) {
      const value = stickerFor(
        pupil.id,
        tangram.id,
        record.placed,
        record.updatedAt,
      );
      await putSticker(tx, files, {kind: 'sticker', deviceId, value});
    }
  }
  putSummary(tx, pupil.id, summary, {lastAnswerAt});
}

/** Writes a class through the store's own code, one pupil to a transaction. */
export async function writeSample(
  storage: KeyValueStore,
  size: SampleSize,
  {seed = 1, now = Date.now()} = {},
): Promise<void> {
  const random = seededRandom(seed);
  const scratch = new MemoryStore();
  const db = new Database(scratch);
  async function handOver(prefix: string): Promise<void> {
    await db.saved();
    const rows = [...scratch.rows].filter(([key]) => key.startsWith(prefix));
    await storage.setMany(Object.fromEntries(rows));
    rows.forEach(([key]) => scratch.rows.delete(key));
  }

  // Devices given the same sample hold the same records, each under its own id.
  const deviceId = seededId(random);
  const createdAt = new Date(now - (size.days + 1) * DAY_MS).toISOString();
  const teams = size.pupils > 6 ? sampleTeams(createdAt, random) : [];
  for (let index = 0; index < size.pupils; index++) {
    const own = seededRandom(seed * 1000 + index);
    const teamId = teams[index % teams.length]?.id;
    const pupil = {...samplePupil(index, createdAt, own), teamId};
    const times = startTimes(size, index, now, own);
    await db.turn(tx => putPupil(tx, pupil, times, deviceId, own));
    await handOver(playerPrefix(pupil.id));
  }
  await db.turn(async tx => {
    for (const value of teams) {
      await putTeam(tx, {kind: 'team', deviceId, value});
    }
    const bytes = size.pupils * size.games * SNAPSHOT_BYTES_PER_GAME;
    tx.put(ROWS.snapshot, {
      state: 'stale',
      writtenAt: now,
      bytes: Math.min(bytes, SNAPSHOT_MAX_BYTES),
    });
    tx.put(ROWS.format, FORMAT_VERSION);
    tx.put(ROWS.device, newId());
  });
  await handOver('');
}

/** Does nothing without a name, or to a device that has had a profile. */
export async function loadSample(
  storage: KeyValueStore,
  name: string | null | undefined,
): Promise<void> {
  if (!name) {
    return;
  }
  if (!Object.hasOwn(SAMPLES, name)) {
    throw new Error(
      `No sample "${name}". Try ${Object.keys(SAMPLES).join(', ')}.`,
    );
  }
  const roster = await new Database(storage).turn(tx => tx.get(ROWS.roster));
  if (!roster?.players.length && !roster?.deleted.length) {
    await writeSample(storage, SAMPLES[name]);
  }
}
