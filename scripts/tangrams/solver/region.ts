import type {Edge} from '../../../src/tangram/outline';
import type {Point} from '../../../src/tangram/pieces';
import {ROUNDING} from '../../../src/tangram/poses';

/** Lines through a corner, numbered clockwise from -45° to 90°. */
const LINE_COUNT = 4;

/** At 22.5°, no side is level with the sweep, so each shape has one first corner. */
const SWEEP: Point = {x: Math.cos(Math.PI / 8), y: Math.sin(Math.PI / 8)};

/** One line through one corner. */
export interface Spoke {
  corner: Point;
  line: number;
  /** Rim edges that leave the corner on this line, less those that arrive. */
  balance: number;
}

/** A shape's edges, as the spokes at their two ends. */
export type Footprint = readonly (readonly [from: Spoke, to: Spoke])[];

export function sweepDepth({x, y}: Point): number {
  return x * SWEEP.x + y * SWEEP.y;
}

export function lineOf([from, to]: Edge): number {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  return (Math.round(angle / (Math.PI / 4)) + 1 + LINE_COUNT) % LINE_COUNT;
}

/**
 * An area kept as the balances of its spokes. They add up as areas do, so
 * cutting a piece out is a subtraction, whatever holes or islands it leaves.
 */
export class Region {
  /** In sweep order. */
  private readonly corners: Spoke[][] = [];

  footprintOf(edges: readonly Edge[]): Footprint {
    return edges.map(edge => {
      const line = lineOf(edge);
      return [this.spokesAt(edge[0])[line], this.spokesAt(edge[1])[line]];
    });
  }

  add(footprint: Footprint, times: 1 | -1): void {
    for (const [from, to] of footprint) {
      from.balance += times;
      to.balance -= times;
    }
  }

  /** Where the sweep first meets the area, and the side that leaves from there. */
  firstSpoke(): Spoke | undefined {
    for (const spokes of this.corners) {
      for (const spoke of spokes) {
        if (spoke.balance !== 0) {
          return spoke;
        }
      }
    }
    return undefined;
  }

  private spokesAt(point: Point): Spoke[] {
    const known = this.corners.find(
      ([{corner}]) =>
        Math.abs(corner.x - point.x) < ROUNDING &&
        Math.abs(corner.y - point.y) < ROUNDING,
    );
    if (known) {
      return known;
    }
    const spokes = Array.from({length: LINE_COUNT}, (_, line) => ({
      corner: point,
      line,
      balance: 0,
    }));
    const depth = sweepDepth(point);
    const before = this.corners.findLastIndex(
      ([{corner}]) => sweepDepth(corner) < depth,
    );
    this.corners.splice(before + 1, 0, spokes);
    return spokes;
  }
}
