import {FakeClassroom} from '../../dev/classroom/fakeClassroom';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import type {ProviderState} from '../../dev/switches';
import {findActivity} from '../../src/classroom/activities';
import {
  beginAttempt,
  prepareGame,
  rowsForAnswer,
} from '../../src/classroom/attempts';
import {codeBridge} from '../../src/classroom/codeBridge';
import {Reporter} from '../../src/classroom/reports';
import {attemptRow, type AttemptKey} from '../../src/classroom/rows';
import {findTangram} from '../../src/config/catalogue';
import {starterProfile} from '../../src/config/profiles';
import {localMatch, playerOf} from '../../src/game';
import type {AppStore} from '../../src/storage';
import {newLocalGame, savedLocalGame} from '../../src/storage/localGames';
import {MatchSaver} from '../../src/storage/matchSaver';
import {newId} from '../../src/utils/ids';

/** A class tablet without its screens: the real store, game and queue, and the fake provider. */
export class Tablet {
  providerState: ProviderState = 'working';
  readonly provider = new FakeClassroom(() => this.providerState);
  readonly bridge = codeBridge(this.provider);
  readonly storage = new MemoryStore();
  store!: AppStore;
  private reporter?: Reporter;

  async launch() {
    this.reporter?.stop();
    this.store?.close();
    this.store = await openInMemory({storage: this.storage});
    this.reporter = new Reporter(this.store, this.bridge);
    void this.reporter.sendNow();
    return this;
  }

  addPupil(name: string) {
    const id = newId();
    this.store.saveProfile(starterProfile(id, name, Math.random));
    return id;
  }

  find(code: string) {
    return findActivity(this.store, this.bridge, code, Date.now);
  }

  async begin(code: string, profileId: string) {
    return beginAttempt(
      this.store,
      (await this.find(code))!,
      profileId,
      Date.now(),
    );
  }

  attempt(key: AttemptKey) {
    return this.store.readRow(attemptRow(key));
  }

  /** Opens the attempt's game. `answer` takes a mark for each answer: ✓ or ✗. */
  async play(key: AttemptKey) {
    const {store} = this;
    const {profileId} = key;
    const at = new Date().toISOString();
    const game = await prepareGame(store, key);
    const state =
      'resumeFor' in game
        ? await savedLocalGame(store, profileId)
        : newLocalGame(store, [profileId], {
            id: newId(),
            tangramId: game.tangramId,
            activityId: game.activityId,
            startedAt: at,
          });
    const match = localMatch(state!, Date.now);
    const saver = new MatchSaver(match, store, Date.now);
    saver.watch();
    const held = () => playerOf(match.getState(), profileId).held;
    return {
      game: state!.game,
      held,
      answer: async (marks: string) => {
        for (const mark of marks) {
          const log = {
            id: newId(),
            gameId: state!.game.id,
            profileId,
            skill: 'mul',
            operandA: 7,
            operandB: 8,
            answer: 56,
            format: 'mc',
            missing: 'answer',
            correct: mark === '✓',
            ms: 2000,
            at,
            updatedAt: at,
          } as const;
          saver.answer(log, rowsForAnswer((await this.attempt(key))!, log));
          await jest.advanceTimersByTimeAsync(1000);
        }
      },
      solve() {
        for (const placement of findTangram(state!.game.tangramId)!.targets) {
          const pieceId = held().find(
            ({piece}) => piece === placement.piece,
          )!.id;
          match.send({type: 'place', profileId, pieceId, placement});
        }
      },
    };
  }
}
