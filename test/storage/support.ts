import {filesOver} from '../../dev/device/files';
import {writeSample, type SampleSize} from '../../dev/sample';
import {samplePupil} from '../../dev/sample/pupils';
import type {FakeCloud} from '../../dev/storage/fakeCloud';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import type {ProviderState} from '../../dev/switches';
import {keepActivity} from '../../src/classroom/activities';
import {
  beginAttempt,
  readAttempts,
  rowsForAnswer,
} from '../../src/classroom/attempts';
import {
  ACTIVITIES_ROW,
  attemptRow,
  type Attempt,
} from '../../src/classroom/rows';
import {TANGRAMS} from '../../src/config/catalogue';
import {localMatch, playerOf} from '../../src/game';
import type {AppStore, RestorePlan} from '../../src/storage';
import {newLocalGame} from '../../src/storage/localGames';
import {MatchSaver} from '../../src/storage/matchSaver';
import type {QuestionLog} from '../../src/types/question';
import {newId} from '../../src/utils/ids';
import {seededRandom} from '../../src/utils/random';

export const MONDAY = Date.UTC(2027, 2, 29, 9);

const FIVE_QUESTIONS = {
  skill: 'mul',
  questionCount: 5,
  rangeMin: 1,
  rangeMax: 12,
} as const;

/** Nothing runs in the background unless a test moves the clock. */
beforeEach(() => {
  jest.useFakeTimers({now: MONDAY});
});
afterEach(() => {
  jest.clearAllTimers();
});

/** Time goes by without any timer firing. */
export function pass(ms: number) {
  jest.setSystemTime(Date.now() + ms);
}

/** One device: its disk, files, clock and connection, and the app on it. */
export class Tablet {
  storage = new MemoryStore();
  folder = new MemoryStore();
  connection: ProviderState = 'working';
  clockErrorMs = 0;
  store!: AppStore;

  constructor(public cloud?: Pick<FakeCloud, 'connect'>) {}

  get files() {
    return filesOver(this.folder);
  }

  get state() {
    return this.store.state.getState();
  }

  now = () => Date.now() + this.clockErrorMs;

  /** Cuts any running app off from the disk, as killing it would. */
  async launch() {
    if (this.store) {
      this.store.close();
      this.storage.fails = this.folder.fails = () => true;
      this.storage = new MemoryStore(this.storage.rows);
      this.folder = new MemoryStore(this.folder.rows);
    }
    const {storage, files} = this;
    const cloud = this.cloud?.connect(() => this.connection);
    this.store = await openInMemory({storage, files, cloud}, this.now);
    return this;
  }

  async relaunch() {
    await this.store.saved();
    return this.launch();
  }

  async launchWithSample(size: SampleSize) {
    await writeSample(this.storage, size);
    return this.launch();
  }

  /** Syncs, and finishes all background work. */
  async settle() {
    await this.store.upkeep.runNow();
    await this.store.saved();
  }

  addPupil(name: string) {
    const pupil = samplePupil(0, new Date().toISOString(), seededRandom(1));
    const id = newId();
    this.store.saveProfile({...pupil, id, name});
    return id;
  }

  profile(id: string) {
    return this.state.profiles.find(profile => profile.id === id)!;
  }

  score(id: string) {
    return this.state.totals[id].score;
  }

  names() {
    return this.state.profiles.map(({name}) => name).sort();
  }

  /** A solo game on the real reducer, saved as the game screen saves it. */
  async startGame(profileId: string, tangram = TANGRAMS[0]) {
    await this.store.openPlayer(profileId);
    const gameId = newId();
    const stamp = () => new Date(this.now()).toISOString();
    const setup = {id: gameId, tangramId: tangram.id, startedAt: stamp()};
    const match = localMatch(
      newLocalGame(this.store, [profileId], setup)!,
      this.now,
    );
    const saver = new MatchSaver(match, this.store, this.now);
    saver.watch();
    const answer = (correct = true, attempt?: Attempt) => {
      pass(5000);
      const log: QuestionLog = {
        ...{id: newId(), gameId, profileId, at: stamp(), updatedAt: stamp()},
        ...{skill: 'mul', operandA: 7, operandB: 8, answer: 56},
        ...{format: 'mc', missing: 'answer', ms: 2000},
        ...{correct, given: correct ? 56 : 54},
      };
      saver.answer(log, attempt && rowsForAnswer(attempt, log));
    };
    const placeAll = () =>
      tangram.targets.forEach(placement => {
        const {held} = playerOf(match.getState(), profileId);
        const pieceId = held.find(({piece}) => piece === placement.piece)!.id;
        match.send({type: 'place', profileId, pieceId, placement});
      });
    return {gameId, answer, placeAll};
  }

  /** Scores `SOLVED_SCORE`, plus a point for each miss. */
  async solve(profileId: string, tangram = TANGRAMS[0], misses = 0) {
    const game = await this.startGame(profileId, tangram);
    for (let count = 0; count < misses + 7; count++) {
      game.answer(count >= misses);
    }
    game.placeAll();
    return game.gameId;
  }

  /** Gives right answers towards an activity of five questions. */
  async work(profileId: string, id: string, answers: number) {
    const activity = {...FIVE_QUESTIONS, id};
    keepActivity(this.store, activity, this.now());
    const key = beginAttempt(this.store, activity, profileId, this.now());
    const game = await this.startGame(profileId);
    for (let count = 0; count < answers; count++) {
      game.answer(true, await this.store.readRow(attemptRow(key)));
    }
  }

  /** Each activity, with its results by the pupil's name. */
  async classwork() {
    const activities = (await this.store.readRow(ACTIVITIES_ROW)) ?? [];
    return Promise.all(
      activities.map(async activity => {
        const attempts = [...(await readAttempts(this.store, activity.id))];
        const named = attempts.map(([id, one]) => [this.profile(id).name, one]);
        return {...activity, results: Object.fromEntries(named)};
      }),
    );
  }

  async backUp(profileId?: string) {
    let text = '';
    await this.store.backups.make(profileId, async path => {
      text = await this.files.readText(path);
    });
    return text;
  }

  inspect(text: string) {
    const file = {bytes: text.length, readText: async () => text};
    return this.store.backups.inspect(file) as Promise<RestorePlan>;
  }

  async restore(text: string, agreed: string[] = []) {
    await this.store.backups.restore(await this.inspect(text), agreed);
  }

  async history(id: string) {
    const {games} = await this.store.listGames(id, {limit: Infinity});
    const played = games.map(({game}) => this.store.readGame(id, game.id));
    return (await Promise.all(played)).map(game => game!);
  }

  /** All that the screens can show and that devices must agree on. */
  async everything() {
    const byId = <T extends {id: string}>(items: T[]) =>
      [...items].sort((one, other) => one.id.localeCompare(other.id));
    const players = byId(this.state.profiles).map(async ({id}) => {
      const games = await this.history(id);
      const {summary, stickers} = (await this.store.openPlayer(id))!;
      return {
        profile: this.profile(id),
        totals: summary.totals,
        memory: summary.learning.memory,
        stickers: byId(stickers),
        games,
      };
    });
    return {teams: byId(this.state.teams), players: await Promise.all(players)};
  }

  /** Every key, row and file, as one text to search. */
  everyByte() {
    return textOf(this.storage) + textOf(this.folder);
  }
}

export const SOLVED_SCORE = 177;

export function textOf(store: MemoryStore) {
  return [...store.rows].flat().join('\n');
}
