import {
  centredOn,
  centroidOf,
  cornersOf,
  difficultyMarkOf,
  distanceBetween,
  judgeDrop,
  looksTheSame,
  mirrored,
  posesOf,
  turnedBy,
} from '../../src/tangram';
import {correctionFor, landDropped, landTapped} from '../../src/tangram/aim';
import {findTangram, TANGRAMS} from '../../src/config/catalogue';
import {PIECE_KINDS} from '../../src/types/tangram';
import {BIG_SQUARE} from './support/figures';

const ORIGIN = {x: 0, y: 0};
const pose = (piece, rotation = 0, flipped = false) => ({
  piece,
  rotation,
  flipped,
});
const at = (x, ...rest) => centredOn(pose(...rest), {x, y: 0});
const sameCorners = (a, b) =>
  a.every(p => b.some(q => distanceBetween(p, q) < 1e-9));
const shapeOf = given => cornersOf(centredOn(given, ORIGIN));

describe.each(PIECE_KINDS)('a %s', piece => {
  const poses = [false, true].flatMap(flipped =>
    Array.from({length: 12}, (_, turns) =>
      pose(piece, 45 * (turns - 2), flipped),
    ),
  );

  it('matches exactly the poses that have its corners', () => {
    for (const a of poses) {
      for (const b of poses) {
        expect(looksTheSame(a, b)).toBe(sameCorners(shapeOf(a), shapeOf(b)));
      }
    }
  });

  it('flips left to right, however it is turned', () => {
    for (const before of poses) {
      const reflection = shapeOf(before).map(({x, y}) => ({x: -x, y}));
      expect(sameCorners(shapeOf(mirrored(before)), reflection)).toBe(true);
    }
  });

  it('fits after at most three of the suggested corrections', () => {
    const apply = {
      flip: mirrored,
      tap: from => turnedBy(from, 45),
      turnLeft: from => turnedBy(from, -90),
      turnRight: from => turnedBy(from, 90),
    };
    for (const slot of posesOf(piece)) {
      for (let now of poses) {
        for (let step = 0; step < 3 && !looksTheSame(now, slot); step++) {
          now = apply[correctionFor(now, slot)](now);
        }
        expect(looksTheSame(now, slot)).toBe(true);
      }
    }
  });
});

describe('a drop', () => {
  const judge = (dropped, open, drawn) =>
    judgeDrop(dropped, {open, drawn, reach: 0.5});

  it('snaps within reach, and lies loose beyond it', () => {
    const slot = at(0, 'square');
    expect(judge(at(0.49, 'square', 90), [slot])).toEqual({
      outcome: 'snap',
      slot,
    });
    expect(judge(at(0.51, 'square'), [slot])).toEqual({outcome: 'loose'});
  });

  it('lies loose on the slot of another kind', () => {
    expect(judge(at(0, 'medTri'), [at(0, 'bigTri')]).outcome).toBe('loose');
  });

  it('takes the nearest slot, unless a farther one is drawn', () => {
    const [far, near] = [at(0.4, 'smallTri'), at(-0.1, 'smallTri')];
    expect(judge(at(0, 'smallTri'), [far, near]).slot).toBe(near);
    expect(judge(at(0, 'smallTri'), [far, near], [far]).slot).toBe(far);
  });

  it('takes a hidden slot that fits over a drawn one that does not', () => {
    const [drawn, hidden] = [at(0, 'smallTri', 90), at(0.3, 'smallTri')];
    expect(judge(at(0, 'smallTri'), [drawn, hidden], [drawn])).toEqual({
      outcome: 'snap',
      slot: hidden,
    });
  });

  it('asks to flip only a mirrored parallelogram', () => {
    const slots = [at(0, 'parallelogram'), at(0, 'bigTri')];
    expect(judge(at(0, 'parallelogram', 0, true), slots).outcome).toBe(
      'needsFlip',
    );
    expect(judge(at(0, 'parallelogram', 90), slots).outcome).toBe('needsTurn');
    expect(judge(at(0, 'bigTri', 0, true), slots).outcome).toBe('needsTurn');
  });
});

describe('a piece that is put down', () => {
  const slot = at(0, 'bigTri');
  const ground = {
    open: [slot],
    reach: 0.3,
    board: {x: -5, y: -5, width: 10, height: 10},
  };

  it('stays where it is dropped', () => {
    expect(landDropped(pose('square'), {x: 2, y: 3}, ground).centre).toEqual({
      x: 2,
      y: 3,
    });
  });

  it('slides in from the edge of the board', () => {
    expect(
      landDropped(pose('square'), {x: 4.75, y: -5}, ground).centre,
    ).toEqual({x: 4.5, y: -4.5});
  });

  it('goes back to the tray from off the board', () => {
    expect(
      landDropped(pose('square'), {x: 5.1, y: 0}, ground).centre,
    ).toBeUndefined();
  });

  it('snaps from a tap in the far corner of its slot', () => {
    expect(landTapped(pose('bigTri'), {x: 1.1, y: -0.6}, ground)).toEqual({
      verdict: {outcome: 'snap', slot},
      centre: centroidOf(slot),
    });
  });
});

describe('the difficulty mark', () => {
  it('is higher for a plain square than for a cat, whose ears and tail show', () => {
    expect(difficultyMarkOf({targets: BIG_SQUARE})).toBe(3);
    expect(difficultyMarkOf(findTangram('cat'))).toBeLessThan(3);
  });

  it.each([1, 2, 3])('is %i for a fair share of the figures', mark => {
    const marked = TANGRAMS.filter(
      tangram => difficultyMarkOf(tangram) === mark,
    );
    expect(marked.length / TANGRAMS.length).toBeGreaterThan(0.15);
  });
});
