import fc from 'fast-check';
import {findTangram, TANGRAMS} from '../../src/config/catalogue';
import {
  centredOn,
  centroidOf,
  isSameSlot,
  looksTheSame,
  missingKinds,
  openSlots,
  PIECE_SET,
  turnedBy,
} from '../../src/tangram';
import {landDropped} from '../../src/tangram/aim';
import {nextHint} from '../../src/tangram/hints';
import {
  offersHint,
  putDown,
  putInTray,
  selectedTile,
  startingTable,
  tableInStep,
  tapTile,
} from '../../src/tangram/table';
import {
  isHeld,
  loosePlacements,
  placementOf,
  startingTiles,
  tilesInStep,
} from '../../src/tangram/tiles';
import {oneOf, seededRandom} from '../../src/utils/random';

const cat = findTangram('cat');
const squareSlot = cat.targets.find(({piece}) => piece === 'square');
const SQUARE = {id: 'sq', piece: 'square'};
const NOWHERE = {x: 15, y: 15};

const hand = kinds =>
  kinds.map((piece, index) => ({id: `${piece}${index}`, piece}));
const gameOf = changes => ({
  tangram: cat,
  help: 'silhouette',
  placed: [],
  ...changes,
});
const tableWith = held => startingTable(gameOf({held}));
const groundOf = (tangram, placed = []) => ({
  open: openSlots(tangram, placed),
  reach: 0.3,
  board: {x: -20, y: -20, width: 40, height: 40},
});
const drop = (table, tile, centre, ground = groundOf(cat)) =>
  putDown(table, tile, landDropped(tile.pose, centre, ground));

/** Plays to the end, with a move that must snap one piece each time. */
function playOut(game, move) {
  let table = startingTable(game);
  while (game.held.length > 0) {
    table = move(table, groundOf(game.tangram, game.placed));
    const tile = table.tiles.find(({id}) => id === table.selectedId);
    expect(tile.status).toBe('placed');
    game = {
      ...game,
      placed: [...game.placed, placementOf(tile)],
      held: game.held.filter(({id}) => id !== tile.id),
    };
    table = tableInStep(table, game);
  }
}

function snappedSquare() {
  const table = tableWith([SQUARE]);
  return drop(
    table,
    {...table.tiles[0], pose: squareSlot},
    centroidOf(squareSlot),
  ).tiles;
}

describe('a held piece', () => {
  it('is selected by the first tap and turned 45° by the next', () => {
    const start = tableWith([SQUARE]);
    const once = tapTile(start, start.tiles[0], groundOf(cat));
    const twice = tapTile(once, once.tiles[0], groundOf(cat));
    expect(selectedTile(once).pose.rotation).toBe(0);
    expect(selectedTile(twice).pose.rotation).toBe(45);
  });

  it('snaps when it is turned to fit where it lies', () => {
    const start = tableWith([SQUARE]);
    const askew = drop(
      start,
      {...start.tiles[0], pose: turnedBy(squareSlot, 45)},
      centroidOf(squareSlot),
    );
    expect(askew).toMatchObject({correction: 'tap', tiles: [{status: 'held'}]});
    expect(tapTile(askew, askew.tiles[0], groundOf(cat)).tiles[0].status).toBe(
      'placed',
    );
  });

  it('lies where it was left when the game is resumed', () => {
    const lying = centredOn(
      {piece: 'parallelogram', rotation: 225, flipped: true},
      NOWHERE,
    );
    const held = [{id: 'p', piece: 'parallelogram'}, SQUARE];
    const loose = loosePlacements(
      startingTiles({placed: [], held}, {p: lying, sq: lying, given: lying}),
    );
    expect(Object.keys(loose)).toEqual(['p']);
    expect(isSameSlot(loose.p, lying)).toBe(true);
  });
});

describe('keeping in step with the game', () => {
  it('keeps a snapped tile once the game has taken it', () => {
    const tiles = snappedSquare();
    expect(tilesInStep(tiles, {placed: [squareSlot], held: []})).toBe(tiles);
  });

  it('returns a snapped tile to the tray when it loses a clash', () => {
    const [tile] = tilesInStep(snappedSquare(), {placed: [], held: [SQUARE]});
    expect(tile).toMatchObject({id: 'sq', status: 'held'});
    expect(tile.centre).toBeUndefined();
  });

  it('sends a spare away when a teammate places the same piece', () => {
    const tiles = tilesInStep(tableWith([SQUARE]).tiles, {
      placed: [squareSlot],
      held: [],
    });
    expect(tiles).toMatchObject([
      {id: 'sq', status: 'gone'},
      {status: 'placed'},
    ]);
  });

  it('shows exactly the game’s pieces after any changes, and moves no other in the tray', () => {
    const pieces = fc.record({
      placed: fc.subarray(cat.targets),
      held: fc.uniqueArray(
        fc.record({
          id: fc.constantFrom(...'abcdefghi'),
          piece: fc.constantFrom('square', 'bigTri'),
        }),
        {selector: ({id}) => id, maxLength: 7},
      ),
    });
    fc.assert(
      fc.property(fc.array(pieces), history => {
        let before = [];
        for (const game of history) {
          const tiles = tilesInStep(before, game);
          const held = tiles.filter(isHeld);
          expect(held.map(({id, pose}) => id + pose.piece).sort()).toEqual(
            game.held.map(({id, piece}) => id + piece).sort(),
          );
          expect(tiles.filter(({status}) => status === 'placed')).toHaveLength(
            game.placed.length,
          );
          expect(
            new Set(held.map(({cell}) => cell).filter(cell => cell < 7)).size,
          ).toBe(held.length);
          const kept = before
            .filter(isHeld)
            .filter(tile =>
              game.held.some(
                ({id, piece}) => id === tile.id && piece === tile.pose.piece,
              ),
            );
          expect(held).toEqual(expect.arrayContaining(kept));
          expect(tilesInStep(tiles, game)).toBe(tiles);
          before = tiles;
        }
      }),
      {seed: 5},
    );
  });

  it('comes to rest even on a game that lists a piece twice', () => {
    const game = {
      placed: [squareSlot, squareSlot],
      held: [SQUARE, {id: 'sq', piece: 'medTri'}],
    };
    const tiles = tilesInStep([], game);
    expect(tilesInStep(tiles, game)).toBe(tiles);
  });
});

describe('help', () => {
  it('keeps each tray piece turned to a guiding slot of its own, wherever the child puts the others', () => {
    const random = seededRandom(3);
    for (const tangram of TANGRAMS) {
      playOut(
        gameOf({tangram, help: 'turned', held: hand(PIECE_SET)}),
        (table, ground) => {
          const held = table.tiles.filter(isHeld);
          for (const slot of table.guide) {
            expect(
              held.filter(({pose}) => looksTheSame(pose, slot)),
            ).toHaveLength(
              table.guide.filter(other => looksTheSame(other, slot)).length,
            );
          }
          const slot = oneOf(ground.open, random);
          const tile = held.find(({pose}) => pose.piece === slot.piece);
          return drop(table, {...tile, pose: slot}, centroidOf(slot), ground);
        },
      );
    }
  });

  it('finishes every figure for a child who makes a start and then follows the hints', () => {
    const random = seededRandom(4);
    for (const tangram of TANGRAMS) {
      const placed = [oneOf(openSlots(tangram, []), random)];
      playOut(
        gameOf({tangram, placed, held: hand(missingKinds(placed))}),
        (table, ground) => {
          expect(table.hint).toBeUndefined();
          for (const step of [1, 2, 3]) {
            table = nextHint(table, ground);
            expect(table.hint.step).toBe(step);
          }
          return drop(
            table,
            selectedTile(table),
            centroidOf(table.hint.slot),
            ground,
          );
        },
      );
    }
  });

  it('withdraws a hint whose slot a teammate fills, and keeps any other', () => {
    const held = hand(['bigTri']);
    const table = nextHint(tableWith(held), groundOf(cat));
    const after = placed => tableInStep(table, gameOf({placed, held}));
    expect(after([table.hint.slot]).hint).toBeUndefined();
    expect(after([squareSlot]).hint).toBe(table.hint);
  });

  it('is offered after three failed drops, not counting those in the tray', () => {
    let table = tableWith(hand(PIECE_SET));
    table = drop(table, table.tiles[0], NOWHERE);
    table = putInTray(table, table.tiles[0]);
    table = drop(table, table.tiles[1], NOWHERE);
    expect(offersHint(table)).toBe(false);
    table = drop(table, table.tiles[2], NOWHERE);
    expect(offersHint(table)).toBe(true);
    expect(offersHint(nextHint(table, groundOf(cat)))).toBe(false);
  });
});
