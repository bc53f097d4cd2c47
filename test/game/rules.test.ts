import fc from 'fast-check';
import * as v from 'valibot';
import {TANGRAMS} from '../../src/config/catalogue';
import {
  boardOf,
  hasSolved,
  isOver,
  localMatch,
  playerOf,
  receiversFor,
  recordOf,
  resumeGame,
  scoreOf,
  startGame,
} from '../../src/game';
import {GameRecordSchema} from '../../src/types/game';
import {oneOf, seededRandom} from '../../src/utils/random';
import {
  answer,
  anyMove,
  BLUE,
  child,
  drop,
  earnPieces,
  fillBoard,
  gift,
  idOf,
  kindsHeld,
  pieceFaults,
  piecesLost,
  RED,
  slotsFor,
} from './table';

const AT = '2027-01-04T09:00:00.000Z';
const now = () => Date.parse(AT);
const [sam, mia, leo] = ['Sam', 'Mia', 'Leo'].map(idOf);
const SEATS = [
  {...child('Sam'), deviceId: 'a', teamId: RED.id},
  {...child('Mia'), deviceId: 'a', teamId: RED.id},
  {...child('Leo'), deviceId: 'b', teamId: BLUE.id},
];
const PLAYERS = {solo: 1, splitScreen: 2, race: 3, teamCoop: 3};

function begin(mode, tangramId = 'cat') {
  const seats = SEATS.slice(0, PLAYERS[mode]);
  const setup = {id: idOf('game'), mode, tangramId, startedAt: AT};
  const match = localMatch(
    startGame({...setup, seats, teams: [RED, BLUE]}),
    now,
  );
  return {match, state: match.getState, send: match.send};
}

describe('alone', () => {
  test('a right answer earns one piece and a wrong one earns none', () => {
    const {state, send} = begin('solo');
    send(answer(sam));
    send(answer(sam, false));
    expect(kindsHeld(state(), sam)).toEqual(['bigTri']);
    expect(scoreOf(state(), sam)).toBe(12);
  });

  test('with a full tray, answers still score', () => {
    const {match, state} = begin('solo');
    earnPieces(match, sam, 20);
    expect(kindsHeld(state(), sam)).toHaveLength(7);
    expect(scoreOf(state(), sam)).toBe(220);
  });

  test('the seventh piece adds 100 and ends the game, with nobody beaten', () => {
    const {match, state} = begin('solo');
    fillBoard(match, sam);
    expect(scoreOf(state(), sam)).toBe(177);
    expect(state().game).toMatchObject({state: 'finished', endedAt: AT});
    expect(state().game.winnerId).toBeUndefined();
  });

  test('a piece off its slot, or one not held, does not stand', () => {
    const {state, send} = begin('solo');
    send(answer(sam));
    const before = state();
    const move = drop(before, sam);
    send({...move, placement: slotsFor(before, sam, 'square')[0]});
    send({...move, placement: {...move.placement, x: 99}});
    expect(state()).toBe(before);
  });
});

describe('side by side', () => {
  test("one player's moves leave the other's player and board untouched", () => {
    const {match, state} = begin('splitScreen');
    earnPieces(match, mia, 2);
    const before = state();
    fillBoard(match, sam, 3);
    expect(playerOf(state(), mia)).toBe(playerOf(before, mia));
    expect(boardOf(state(), mia)).toBe(boardOf(before, mia));
  });

  test('the first to finish wins, and the slower child may finish too', () => {
    const {match, state} = begin('splitScreen');
    fillBoard(match, mia);
    expect(state().game).toMatchObject({state: 'playing', winnerId: mia});
    expect(recordOf(state(), mia, AT).game.state).toBe('finished');
    fillBoard(match, sam);
    expect(state().game).toMatchObject({state: 'finished', winnerId: mia});
    expect(scoreOf(state(), sam)).toBe(177);
  });

  test('after the host ends a race, a late answer counts but nothing moves', () => {
    const {state, send} = begin('race');
    send(answer(sam));
    send({type: 'end'});
    send(drop(state(), sam));
    send(answer(sam));
    expect(playerOf(state(), sam)).toMatchObject({
      correct: 2,
      piecesEarned: 1,
      piecesPlaced: 0,
    });
  });

  test('a removed player can finish, but neither wins nor holds the game up', () => {
    const {match, state, send} = begin('race');
    send({type: 'remove', profileId: leo});
    send({type: 'remove', profileId: mia});
    fillBoard(match, leo);
    fillBoard(match, sam);
    expect(hasSolved(state(), leo)).toBe(true);
    expect(state().game).toMatchObject({state: 'finished', winnerId: sam});
  });
});

describe('in teams', () => {
  test('pieces no teammate holds come first, then spares', () => {
    const {match, state} = begin('teamCoop');
    earnPieces(match, sam, 5);
    earnPieces(match, mia, 3);
    expect(kindsHeld(state(), mia)).toEqual(['smallTri', 'smallTri', 'bigTri']);
  });

  test("a disconnected teammate's pieces are not waited for", () => {
    const {match, state, send} = begin('teamCoop');
    earnPieces(match, sam, 3);
    send({type: 'disconnected', profileId: sam});
    send(answer(mia));
    expect(kindsHeld(state(), mia)).toEqual(['bigTri']);
    expect(kindsHeld(state(), sam)).toHaveLength(3);
  });

  test('a spare flies away once its slot is filled', () => {
    const {match, state, send} = begin('teamCoop');
    earnPieces(match, sam, 7);
    earnPieces(match, mia, 3);
    send(drop(state(), sam));
    expect(kindsHeld(state(), mia)).toEqual(['bigTri', 'medTri']);
  });

  test('of two drops on one slot the first stands, and the other piece stays', () => {
    const {state, send} = begin('teamCoop');
    send(answer(sam));
    send(answer(mia));
    [drop(state(), sam), drop(state(), mia)].forEach(send);
    expect(boardOf(state(), mia).placed).toHaveLength(1);
    expect(kindsHeld(state(), mia)).toEqual(['bigTri']);
  });

  test('a square goes to a teammate who needs it, and to nobody else', () => {
    const {match, state, send} = begin('teamCoop');
    earnPieces(match, sam, 4);
    const before = state();
    send(gift(before, sam, leo, 'square'));
    expect(state()).toBe(before);

    send(gift(before, sam, mia, 'square'));
    expect(kindsHeld(state(), sam)).not.toContain('square');
    expect(kindsHeld(state(), mia)).toEqual(['square']);
    expect(recordOf(state(), mia, AT).transfers).toMatchObject([
      {fromProfileId: sam, toProfileId: mia, piece: 'square'},
    ]);
    expect(receiversFor(state(), sam, 'square')).toEqual([]);
  });

  test('every member of a team that finishes gets the 100', () => {
    const {match, state} = begin('teamCoop');
    fillBoard(match, sam);
    expect(state().game.winnerId).toBe(RED.id);
    expect([sam, mia, leo].map(id => scoreOf(state(), id))).toEqual([
      177, 100, 0,
    ]);
  });
});

describe('saved and resumed', () => {
  const sideOf = (state, {profileId, name, avatar}, at = AT) => ({
    profile: {id: profileId, name, avatar},
    record: recordOf(state, profileId, at),
  });

  test('a split game comes back as it was', () => {
    const {match, state} = begin('splitScreen');
    fillBoard(match, sam);
    fillBoard(match, mia, 2);
    earnPieces(match, mia, 2);
    const sides = SEATS.slice(0, 2).map(seat => sideOf(state(), seat));
    expect(resumeGame(sides)).toEqual(state());
  });

  test('however often its figure is redrawn, a game keeps its pieces and points, and can be solved', () => {
    const modes = fc.constantFrom(...Object.keys(PLAYERS));
    const owned = state =>
      [
        ...boardOf(state, sam).placed.map(({piece}) => piece),
        ...kindsHeld(state, sam),
      ].sort();
    fc.assert(
      fc.property(modes, fc.nat(), (mode, seed) => {
        const random = seededRandom(seed);
        const seats = SEATS.slice(0, Math.min(PLAYERS[mode], 2));
        let {match} = begin(mode, oneOf(TANGRAMS, random).id);
        for (
          let turn = 1;
          turn < 500 && !hasSolved(match.getState(), sam);
          turn++
        ) {
          const before = match.getState();
          if (
            turn % 9 === 0 &&
            turn < 40 &&
            !hasSolved(before, seats.at(-1).profileId)
          ) {
            const game = {
              ...before.game,
              tangramId: oneOf(TANGRAMS, random).id,
            };
            const after = resumeGame(
              seats.map(seat =>
                sideOf(
                  {...before, game},
                  seat,
                  new Date(now() + turn).toISOString(),
                ),
              ),
            );
            expect(owned(after)).toEqual(owned(before));
            expect(scoreOf(after, sam)).toBe(scoreOf(before, sam));
            match = localMatch(after, now);
          }
          match.send(
            anyMove(match.getState(), oneOf(seats, random).profileId, random),
          );
          expect(pieceFaults(match.getState())).toEqual([]);
        }
        const record = v.parse(
          GameRecordSchema,
          recordOf(match.getState(), sam, AT),
        );
        expect(record.participant.solved).toBe(true);
      }),
      {seed: 1, numRuns: 60},
    );
  });

  test('a network game goes on alone, keeps the rivals, and claims no win', () => {
    const {match, state} = begin('teamCoop');
    fillBoard(match, mia, 3);
    const alone = localMatch(resumeGame([sideOf(state(), SEATS[0])]), now);
    fillBoard(alone, sam);
    const record = recordOf(alone.getState(), sam, AT);
    expect(record.participant).toMatchObject({score: 144, solved: true});
    expect(record.others.map(({score}) => score)).toEqual([33, 0]);
    expect(record.game.winnerId).toBeUndefined();
  });
});

test('any play in any mode ends solved, with no piece lost or doubled', () => {
  const modes = fc.constantFrom(...Object.keys(PLAYERS));
  fc.assert(
    fc.property(modes, fc.nat(), (mode, seed) => {
      const random = seededRandom(seed);
      const {state, send} = begin(mode, oneOf(TANGRAMS, random).id);
      for (let turn = 0; turn < 1000 && !isOver(state()); turn++) {
        const before = state();
        send(anyMove(before, oneOf(before.players, random).profileId, random));
        expect([
          ...pieceFaults(state()),
          ...piecesLost(before, state()),
        ]).toEqual([]);
      }
      for (const {profileId} of state().players) {
        const record = v.parse(
          GameRecordSchema,
          recordOf(state(), profileId, AT),
        );
        const {correct, wrong, score} = record.participant;
        expect(score).toBe(11 * correct + wrong + 100);
      }
    }),
    {seed: 1, numRuns: 100},
  );
});
