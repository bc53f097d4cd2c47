import {clockwiseCorners} from '../../tangram/outline';
import type {Point} from '../../tangram/pieces';
import type {Placement} from '../../types/tangram';

export function polygonPath(corners: readonly Point[]): string {
  const points = corners.map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`);
  return `M${points.join('L')}Z`;
}

/** The pieces as one SVG path. They all wind one way, so a fill has no seams. */
export function piecesPath(placements: readonly Placement[]): string {
  return placements.map(clockwiseCorners).map(polygonPath).join('');
}
