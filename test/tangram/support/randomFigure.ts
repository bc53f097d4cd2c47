import {piecesOverlap} from '../../../scripts/tangrams/geometry';
import {cornersOf, distanceBetween, PIECE_SET} from '../../../src/tangram';
import {edgesOf, rimOf} from '../../../src/tangram/outline';
import {oneOf, shuffled, wholeBetween} from '../../../src/utils/random';

function rimLength(placements) {
  return rimOf(placements).reduce(
    (sum, [from, to]) => sum + distanceBetween(from, to),
    0,
  );
}

/** Puts a corner of the piece on a corner of another, or anywhere along its side. */
function attach(piece, placed, slideChance, random) {
  for (;;) {
    const [from, to] = oneOf(placed.flatMap(edgesOf), random);
    const along =
      random() < slideChance ? random() : oneOf([0, 0, 0, 0.5], random);
    const pose = {
      piece,
      rotation: 45 * wholeBetween(-8, 8, random),
      flipped: random() < 0.5,
    };
    const corner = oneOf(cornersOf({...pose, x: 0, y: 0}), random);
    const slot = {
      ...pose,
      x: from.x + (to.x - from.x) * along - corner.x,
      y: from.y + (to.y - from.y) * along - corner.y,
    };
    if (
      !placed.some(other => piecesOverlap(cornersOf(other), cornersOf(slot)))
    ) {
      return slot;
    }
  }
}

/** A valid figure, from sprawling to tightly packed, rounded to six decimals. */
export function randomTargets(random) {
  const [first, ...rest] = shuffled(PIECE_SET, random);
  const tries = oneOf([1, 4, 12, 30], random);
  const slideChance = oneOf([0, 0.2, 0.6], random);
  const placed = [
    {piece: first, x: random() * 9, y: -random(), rotation: 0, flipped: false},
  ];
  for (const piece of rest) {
    const [tightest] = Array.from({length: tries}, () =>
      attach(piece, placed, slideChance, random),
    )
      .map(slot => ({slot, rim: rimLength([...placed, slot])}))
      .sort((a, b) => a.rim - b.rim);
    placed.push(tightest.slot);
  }
  return placed.map(slot => ({
    ...slot,
    x: Number(slot.x.toFixed(6)),
    y: Number(slot.y.toFixed(6)),
  }));
}
