import fc from 'fast-check';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import {hasSolved, localMatch, playerOf} from '../../src/game';
import {DEFAULT_LEVEL} from '../../src/questions';
import {newLocalGame, savedLocalGame} from '../../src/storage/localGames';
import {MatchSaver} from '../../src/storage/matchSaver';
import {newId} from '../../src/utils/ids';
import {child, drop, fillBoard, idOf} from '../game/table';

const [SAM, MIA] = ['Sam', 'Mia'].map(idOf);
let storage;
let store;

async function install() {
  store?.close();
  storage = new MemoryStore();
  store = await openInMemory({storage});
  for (const {profileId: id, ...who} of ['Sam', 'Mia'].map(child)) {
    store.saveProfile({
      id,
      ...who,
      ...DEFAULT_LEVEL,
      help: 'turned',
      readAloud: false,
      scene: 'ocean',
    });
  }
}

async function restart() {
  await store.saved();
  store.close();
  store = await openInMemory({storage});
}

async function sitDown(state) {
  const match = localMatch(state, Date.now);
  await Promise.all(match.profileIds.map(id => store.openPlayer(id)));
  const saver = new MatchSaver(match, store, Date.now);
  saver.watch();
  const answer = (profileId, correct = true) => {
    const at = new Date().toISOString();
    saver.answer({
      ...{id: newId(), gameId: state.game.id, profileId, at, updatedAt: at},
      ...{skill: 'add', operandA: 2, operandB: 3, answer: 5},
      ...{format: 'mc', missing: 'answer', given: correct ? 5 : 6},
      ...{correct, ms: 2000},
    });
  };
  return {match, saver, answer, id: state.game.id};
}

const start = (...profileIds) =>
  sitDown(
    newLocalGame(store, profileIds, {
      id: newId(),
      tangramId: 'cat',
      startedAt: new Date().toISOString(),
    }),
  );

const gamesOf = async id => (await store.listGames(id)).games;
const pointsOf = id => store.state.getState().totals[id].score;

beforeEach(install);
afterEach(() => store.close());

test('a game left with no answer leaves no record', async () => {
  await start(SAM);
  await restart();
  expect(await gamesOf(SAM)).toEqual([]);
  expect(await savedLocalGame(store, SAM)).toBeUndefined();
});

test('closed after any move, a split game opens as it stood with every answer', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom(SAM, MIA),
          fc.constantFrom('right', 'wrong', 'place'),
        ),
        {maxLength: 12, size: 'max'},
      ),
      async moves => {
        await install();
        const {match, answer, id} = await start(SAM, MIA);
        answer(SAM);
        for (const [who, move] of moves) {
          if (move !== 'place') {
            answer(who, move === 'right');
          } else if (playerOf(match.getState(), who).held.length > 0) {
            match.send(drop(match.getState(), who));
          }
        }
        await restart();
        expect(await savedLocalGame(store, SAM)).toEqual(
          JSON.parse(JSON.stringify(match.getState())),
        );
        const {correct, wrong} = playerOf(match.getState(), SAM);
        expect((await store.readGame(SAM, id)).logs).toHaveLength(
          correct + wrong,
        );
      },
    ),
    {numRuns: 30},
  ));

test('a piece that a redrawn figure has no place for is back in the tray', async () => {
  const {match} = await start(SAM);
  fillBoard(match, SAM, 3);
  const [record] = await gamesOf(SAM);
  const [first, second, third] = record.placed;
  store.saveGame({
    ...record,
    placed: [first, {...second, x: second.x + 9}, third],
  });
  await restart();

  expect((await store.openPlayer(SAM)).unfinished).toMatchObject({
    placed: [first, third],
    held: [{piece: second.piece}],
  });
  const resumed = await sitDown(await savedLocalGame(store, SAM));
  resumed.match.send(drop(resumed.match.getState(), SAM));
  fillBoard(resumed.match, SAM);
  await restart();
  expect(pointsOf(SAM)).toBe(177);
});

test('a piece left loose on the board lies there after a restart', async () => {
  const {match, saver, answer} = await start(SAM);
  answer(SAM);
  const [{id, piece}] = playerOf(match.getState(), SAM).held;
  const loose = {[id]: {piece, x: 1, y: 2, rotation: 45, flipped: false}};
  saver.setLoose(SAM, loose);
  await restart();
  const resumed = await sitDown(await savedLocalGame(store, SAM));
  expect(resumed.saver.looseOf(SAM)).toEqual(loose);
});

test('the first answer of another game abandons the old one, and its points stay', async () => {
  const old = await start(SAM);
  old.answer(SAM);
  const next = await start(SAM);
  expect((await savedLocalGame(store, SAM)).game.id).toBe(old.id);

  next.answer(SAM, false);
  await restart();
  expect((await savedLocalGame(store, SAM)).game.id).toBe(next.id);
  expect((await store.readGame(SAM, old.id)).record.game.state).toBe(
    'abandoned',
  );
  expect(pointsOf(SAM)).toBe(12);
});

test('a solo puzzle waits while its child plays with a friend', async () => {
  const solo = await start(SAM);
  fillBoard(solo.match, SAM, 6);
  const split = await start(SAM, MIA);
  split.answer(SAM);
  await restart();
  const resumed = await sitDown(await savedLocalGame(store, SAM));
  expect(resumed.id).toBe(split.id);

  fillBoard(resumed.match, SAM);
  await restart();
  expect(store.state.getState().hasUnfinished[SAM]).toBe(true);
  const rest = await sitDown(await savedLocalGame(store, SAM));
  expect(rest.id).toBe(solo.id);
  fillBoard(rest.match, SAM);
  await restart();
  expect(await savedLocalGame(store, SAM)).toBeUndefined();
  expect(pointsOf(SAM)).toBe(177 + 188);
});

test('a new solo puzzle also ends the one that waited beneath a shared game', async () => {
  const games = [];
  for (const players of [[SAM], [SAM, MIA], [SAM]]) {
    games.push(await start(...players));
    games.at(-1).answer(SAM);
  }
  await restart();
  const saved = await Promise.all(games.map(({id}) => store.readGame(SAM, id)));
  expect(saved.map(({record}) => record.game.state)).toEqual([
    'abandoned',
    'abandoned',
    'playing',
  ]);
  expect((await savedLocalGame(store, SAM)).game.id).toBe(games[2].id);
  expect(pointsOf(SAM)).toBe(33);
});

test('the sticker is saved with the solve, while the slower child plays on', async () => {
  const {match, answer} = await start(SAM, MIA);
  answer(MIA);
  fillBoard(match, SAM);
  await restart();
  const sam = await store.openPlayer(SAM);
  expect(sam.stickers).toMatchObject([{tangramId: 'cat'}]);
  expect(sam.unfinished).toBeUndefined();

  const rest = await sitDown(await savedLocalGame(store, MIA));
  expect(rest.match.profileIds).toEqual([MIA]);
  fillBoard(rest.match, MIA);
  expect(hasSolved(rest.match.getState(), MIA)).toBe(true);
  expect(rest.match.getState().game.winnerId).toBe(SAM);
  await restart();
  expect([SAM, MIA].map(pointsOf)).toEqual([177, 188]);
});

test('a partner who has moved on is not pulled back into the old game', async () => {
  const split = await start(SAM, MIA);
  split.answer(SAM);
  split.answer(MIA);
  const solo = await start(MIA);
  solo.answer(MIA);

  const rest = await sitDown(await savedLocalGame(store, SAM));
  rest.answer(SAM);
  expect(rest.match.profileIds).toEqual([SAM]);
  expect((await savedLocalGame(store, MIA)).game.id).toBe(solo.id);
  expect([SAM, MIA].map(pointsOf)).toEqual([22, 22]);
});

test('a game goes on without a partner whose profile was deleted', async () => {
  const {answer} = await start(SAM, MIA);
  answer(SAM);
  store.deleteProfile(MIA);
  expect((await savedLocalGame(store, SAM)).players).toMatchObject([
    {name: 'Sam'},
  ]);
});
