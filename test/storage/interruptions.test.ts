import {FakeCloud} from '../../dev/storage/fakeCloud';
import {TANGRAMS} from '../../src/config/catalogue';
import {SOLVED_SCORE, Tablet} from './support';

const CLASS = {pupils: 2, games: 12, days: 40};

interface Scenario {
  tablet: Tablet;
  /** The work that is interrupted. It never ends once storage is cut off. */
  act(): Promise<unknown>;
  /** Checks the next start. `finished` says whether the work ran to its end. */
  check(finished: boolean): Promise<void>;
}

/** No damage is reported, and each summary agrees with the games that are there. */
async function expectWhole(tablet: Tablet) {
  for (const {totals, games} of (await tablet.everything()).players) {
    const scores = games.map(({record}) => record.participant.score);
    expect(totals.score).toBe(scores.reduce((sum, score) => sum + score, 0));
  }
  expect(tablet.state.trouble).toEqual({failing: false, setAside: 0});
}

const SCENARIOS: Record<string, () => Promise<Scenario>> = {
  async game() {
    const tablet = await new Tablet().launch();
    const sam = tablet.addPupil('Sam');
    let savedAnswers = 0;
    return {
      tablet,
      async act() {
        const game = await tablet.startGame(sam);
        for (; savedAnswers < 8; savedAnswers++) {
          game.answer(savedAnswers > 0);
          await tablet.store.saved();
        }
        game.placeAll();
        await tablet.store.saved();
      },
      async check(finished) {
        const [{games, totals, stickers}] = (await tablet.everything()).players;
        expect(games.flatMap(({logs}) => logs)).toHaveLength(savedAnswers);
        expect(totals.answered).toBe(savedAnswers);
        expect(totals.solved).toBe(Number(finished));
        expect(stickers).toHaveLength(totals.solved);
        expect(tablet.state.hasUnfinished[sam]).toBe(
          savedAnswers > 0 && !finished,
        );
      },
    };
  },

  async sync() {
    const cloud = new FakeCloud();
    const other = await new Tablet(cloud).launchWithSample(CLASS);
    const tablet = await new Tablet(cloud).launch();
    const [leaver, ada] = ['Leaver', 'Ada'].map(name => tablet.addPupil(name));
    await tablet.solve(leaver);
    await tablet.settle();
    await other.settle();
    other.store.deleteProfile(leaver);
    await other.settle();
    await tablet.solve(ada);
    return {
      tablet,
      act: () => tablet.settle(),
      async check() {
        expect(tablet.score(ada)).toBe(SOLVED_SCORE);
        await tablet.settle();
        await other.settle();
        expect(other.names()).toEqual(['Ada', 'Maya', 'Sam']);
        expect(await tablet.everything()).toEqual(await other.everything());
        expect(tablet.everyByte()).not.toContain('Leaver');
      },
    };
  },

  async restore() {
    const source = await new Tablet().launchWithSample({...CLASS, games: 36});
    const file = await source.backUp();
    const tablet = await new Tablet().launch();
    const ada = tablet.addPupil('Ada');
    await tablet.solve(ada, TANGRAMS[1]);
    await source.restore(await tablet.backUp());
    return {
      tablet,
      act: () => tablet.restore(file),
      async check(finished) {
        expect(tablet.score(ada)).toBe(SOLVED_SCORE);
        if (!finished) {
          await tablet.restore(file);
        }
        expect(await tablet.everything()).toEqual(await source.everything());
      },
    };
  },
};

describe.each(['cut off', 'failing once'])(
  'with storage %s at each write',
  mode => {
    test.each(Object.keys(SCENARIOS))(
      'of a %s, the next start opens whole',
      async name => {
        let writes = Infinity;
        for (let failing = 1; failing <= writes; failing++) {
          jest.clearAllTimers();
          const {tablet, act, check} = await SCENARIOS[name]();
          await tablet.store.saved();
          writes = 0;
          tablet.storage.fails = call =>
            (call === 'setMany' || call === 'removeMany') &&
            (mode === 'cut off' ? ++writes >= failing : ++writes === failing);
          let finished = false;
          void act().then(() => (finished = true));
          await jest.advanceTimersByTimeAsync(1000);
          expect(finished || mode === 'cut off').toBe(true);

          await expectWhole(await tablet.launch());
          await check(finished);
        }
        expect(writes).toBeGreaterThan(4);
      },
    );
  },
);
