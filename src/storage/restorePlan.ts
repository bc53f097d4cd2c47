import {
  BACKUP_MAX_ACTIVITIES,
  BACKUP_MAX_PEOPLE,
  ROWS_PER_TURN,
} from '../config/storage';
import {placeInHistory} from '../progress';
import type {Profile} from '../types/profile';
import {entriesOn} from './archive/lines';
import {archivedNews} from './archive/merge';
import {openArchive, type RefusalReason} from './archive/read';
import {grouped, inBatches, present} from './batches';
import type {OnStep} from './catchUp';
import type {Database} from './database';
import {ownerOf, type Archived} from './entries';
import {livingId, ownedBy} from './revival';
import {readRoster} from './roster';

export interface PupilInBackup {
  /** As in the file. */
  profile: Profile;
  /** The id that their records take on this device. */
  idHere: string;
  standing: 'new' | 'here' | 'deleted';
  /** How many records of each kind a restore would add or update. */
  news: Record<'profile' | 'game' | 'log' | 'sticker' | 'attempt', number>;
}

/** What restoring a file would do. */
export interface RestorePlan {
  status: 'ready';
  createdAt: string;
  pupils: PupilInBackup[];
  /** Teams that would be added, changed or removed. */
  teams: number;
  /** Activities that would be added. */
  activities: number;
  /** Pupils here who had been deleted on the device that made the file. */
  deletedThere: Profile[];
  /** The file's lines, in the order to merge them. */
  lines: string[];
}

export type RestoreGains = Record<
  | 'players'
  | 'edits'
  | 'games'
  | 'answers'
  | 'stickers'
  | 'teams'
  | 'activities'
  | 'results'
  | 'deleted',
  number
>;

/** A plan's sums, with the returns and deletions that an adult `agreed` to. */
export function gainsOf(
  {pupils, teams, activities, deletedThere}: RestorePlan,
  agreed: readonly string[],
): RestoreGains {
  const taken = pupils.filter(
    ({standing, profile}) =>
      standing !== 'deleted' || agreed.includes(profile.id),
  );
  const sum = (kind: keyof PupilInBackup['news']) =>
    taken.reduce((total, {news}) => total + news[kind], 0);
  const players = taken.filter(({standing}) => standing !== 'here').length;
  return {
    players,
    edits: sum('profile') - players,
    games: sum('game'),
    answers: sum('log'),
    stickers: sum('sticker'),
    teams,
    activities,
    results: sum('attempt'),
    deleted: deletedThere.filter(({id}) => agreed.includes(id)).length,
  };
}

export interface Refusal {
  status: 'refused';
  reason: RefusalReason;
}

export function refusal(reason: RefusalReason): Refusal {
  return {status: 'refused', reason};
}

/** People first, then each one's history as it happened, to need no rebuild. */
function placeInRestore(entry: Archived): string {
  return entry.kind === 'game' || entry.kind === 'log'
    ? ownerOf(entry) + placeInHistory(entry.value)
    : '';
}

function inOrderOf(places: string[], lines: string[]): string[] {
  const byPlace = grouped(lines, (_, at) => places[at]);
  return [...byPlace.keys()].sort().flatMap(place => byPlace.get(place) ?? []);
}

/** Checks every line and tries the merge, without changing anything. */
export async function planRestore(
  db: Database,
  text: string,
  onStep: OnStep,
): Promise<RestorePlan | Refusal> {
  const {createdAt, lines, fault} = openArchive(text);
  if (!createdAt) {
    return refusal(fault ?? 'damaged');
  }
  const roster = await db.read(readRoster);
  const here = new Map(db.state.getState().profiles.map(one => [one.id, one]));
  const pupils = new Map<string, PupilInBackup>();
  const pupilsByIdHere = new Map<string, PupilInBackup>();
  const owners = new Set<string>();
  const deletedThere = new Set<Profile>();
  let teams = 0;
  let activities = 0;

  function meet(profile: Profile): void {
    const idHere = livingId(profile.id, roster.deleted);
    const ifAbsent = idHere === profile.id ? 'new' : 'deleted';
    const pupil: PupilInBackup = {
      profile,
      idHere,
      standing: here.has(idHere) ? 'here' : ifAbsent,
      news: {profile: 0, game: 0, log: 0, sticker: 0, attempt: 0},
    };
    pupils.set(profile.id, pupil);
    pupilsByIdHere.set(idHere, pupil);
  }

  /** Undefined for history that follows no profile, which nobody could see. */
  function adopted(entry: Archived): Archived | undefined {
    if (entry.kind === 'activity') {
      return entry;
    }
    owners.add(ownerOf(entry));
    if (entry.kind === 'team' || entry.kind === 'tombstone') {
      return entry;
    }
    if (entry.kind === 'profile') {
      meet(entry.value);
    }
    const pupil = pupils.get(ownerOf(entry));
    return pupil && ownedBy(pupil.idHere, entry);
  }

  function count(entry: Archived): void {
    const owner = ownerOf(entry);
    const [pupil, profile] = [pupilsByIdHere.get(owner), here.get(owner)];
    if (entry.kind === 'activity') {
      activities++;
    } else if (entry.kind === 'tombstone' && profile) {
      deletedThere.add(profile);
    } else if (entry.kind === 'team' || roster.teams.includes(owner)) {
      teams++;
    } else if (entry.kind !== 'tombstone' && pupil) {
      pupil.news[entry.kind]++;
    }
  }

  const places: string[] = [];
  const batches = inBatches(lines, ROWS_PER_TURN);
  for (const [at, batch] of batches.entries()) {
    const read = batch.map(entriesOn);
    const entries = read.flatMap(line => line?.map(adopted));
    if (entries.includes(undefined)) {
      return refusal('damaged');
    }
    if (owners.size > BACKUP_MAX_PEOPLE) {
      return refusal('crowded');
    }
    places.push(...present(read).map(([first]) => placeInRestore(first)));
    (await db.turn(tx => archivedNews(tx, present(entries)))).forEach(count);
    if (activities > BACKUP_MAX_ACTIVITIES) {
      return refusal('damaged');
    }
    await onStep((at + 1) / batches.length);
  }
  return {
    status: 'ready',
    createdAt,
    pupils: [...pupils.values()],
    teams,
    activities,
    deletedThere: [...deletedThere],
    lines: inOrderOf(places, lines),
  };
}
