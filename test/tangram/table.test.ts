import fc from 'fast-check';
import {findTangram, TANGRAMS} from '../../src/config/catalogue';
import {
  centredOn,
  centroidOf,
  guidingSlots,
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
  tapTile,
  withTiles,
} from '../../src/tangram/table';
import {
  isHeld,
  loosePlacements,
  placementOf,
  readyTurned,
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
const tableWith = (held, placed = []) => ({
  tiles: startingTiles({placed, held}),
  misses: 0,
});
const groundOf = (tangram, placed = []) => ({
  open: openSlots(tangram, placed),
  reach: 0.3,
  board: {x: -20, y: -20, width: 40, height: 40},
});
const drop = (table, tile, centre, ground = groundOf(cat)) =>
  putDown(table, tile, landDropped(tile.pose, centre, ground));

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
  it('turns each tray piece to a guiding slot of its own, whatever has been placed', () => {
    const random = seededRandom(3);
    for (const tangram of TANGRAMS) {
      const placed = [];
      let tiles = [];
      while (placed.length < 7) {
        const guide = guidingSlots(tangram, placed);
        tiles = readyTurned(
          tilesInStep(tiles, {placed, held: hand(missingKinds(placed))}),
          guide,
        );
        for (const slot of guide) {
          const fitting = tiles.filter(
            tile => isHeld(tile) && looksTheSame(tile.pose, slot),
          );
          expect(fitting).toHaveLength(
            guide.filter(other => looksTheSame(other, slot)).length,
          );
        }
        placed.push(oneOf(openSlots(tangram, placed), random));
      }
    }
  });

  it('finishes every figure for a child who makes a start and then follows the hints', () => {
    const random = seededRandom(4);
    for (const tangram of TANGRAMS) {
      const placed = [oneOf(openSlots(tangram, []), random)];
      let table = tableWith(hand(missingKinds(placed)), placed);
      while (placed.length < 7) {
        const ground = groundOf(tangram, placed);
        for (const step of [1, 2, 3]) {
          table = nextHint(table, guidingSlots(tangram, placed), ground);
          expect(table.hint.step).toBe(step);
        }
        const {id, slot} = table.hint;
        table = drop(table, selectedTile(table), centroidOf(slot), ground);
        const tile = table.tiles.find(other => other.id === id);
        expect(tile.status).toBe('placed');
        placed.push(placementOf(tile));
        table = withTiles(table, table.tiles, guidingSlots(tangram, placed));
      }
    }
  });

  it('withdraws a hint whose slot a teammate fills, and keeps any other', () => {
    const held = hand(['bigTri']);
    const table = nextHint(
      tableWith(held),
      guidingSlots(cat, []),
      groundOf(cat),
    );
    const after = placed =>
      withTiles(
        table,
        tilesInStep(table.tiles, {placed, held}),
        guidingSlots(cat, placed),
      );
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
    expect(
      offersHint(nextHint(table, guidingSlots(cat, []), groundOf(cat))),
    ).toBe(false);
  });
});
