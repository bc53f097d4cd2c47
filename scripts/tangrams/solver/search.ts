import {edgesOf, rimOf} from '../../../src/tangram/outline';
import {cornersOf, PIECE_SET} from '../../../src/tangram/pieces';
import {isSameSlot, posesOf} from '../../../src/tangram/poses';
import {
  PIECE_KINDS,
  type PieceKind,
  type Placement,
} from '../../../src/types/tangram';
import {lineOf, Region, sweepDepth, type Footprint, type Spoke} from './region';
import {cutsInto, spansOf, type Spans} from './spans';

interface Candidate {
  slot: Placement;
  spans: Spans;
  footprint: Footprint;
}

/** Every look of every piece, with its first corner and the side leaving it. */
const LOOKS = PIECE_KINDS.flatMap(posesOf).map(pose => {
  const [firstEdge] = edgesOf({...pose, x: 0, y: 0}).sort(
    ([a], [b]) => sweepDepth(a) - sweepDepth(b),
  );
  return {pose, corner: firstEdge[0], line: lineOf(firstEdge)};
});

/**
 * Every way to fill a valid figure's silhouette, except the way it is given.
 *
 * The first corner of what is still empty can only be the first corner of some
 * piece, with a side along the same line. Trying each such piece in turn
 * therefore finds every arrangement, and each of them once.
 */
export function findOtherArrangements(
  targets: readonly Placement[],
): Placement[][] {
  const rim = rimOf(targets);
  const rimSpans = rim.map(spansOf);
  const empty = new Region();
  const candidates = new Map<Spoke, Candidate[]>();
  const found: Placement[][] = [];

  function candidatesAt(spoke: Spoke): Candidate[] {
    let inside = candidates.get(spoke);
    if (!inside) {
      const {x, y} = spoke.corner;
      inside = LOOKS.filter(({line}) => line === spoke.line).flatMap(
        ({pose, corner}) => {
          const slot = {...pose, x: x - corner.x, y: y - corner.y};
          const spans = spansOf(cornersOf(slot));
          return rimSpans.some(edge => cutsInto(edge, spans))
            ? []
            : [{slot, spans, footprint: empty.footprintOf(edgesOf(slot))}];
        },
      );
      candidates.set(spoke, inside);
    }
    return inside;
  }

  function fill(laid: Candidate[], left: readonly PieceKind[]): void {
    if (left.length === 0) {
      found.push(laid.map(({slot}) => slot));
      return;
    }
    const spoke = empty.firstSpoke();
    for (const next of spoke ? candidatesAt(spoke) : []) {
      const index = left.indexOf(next.slot.piece);
      if (index >= 0 && !laid.some(({spans}) => cutsInto(spans, next.spans))) {
        empty.add(next.footprint, -1);
        fill([...laid, next], left.toSpliced(index, 1));
        empty.add(next.footprint, 1);
      }
    }
  }

  empty.add(empty.footprintOf(rim), 1);
  fill([], PIECE_SET);
  return found.filter(
    slots =>
      !slots.every(slot => targets.some(target => isSameSlot(slot, target))),
  );
}
