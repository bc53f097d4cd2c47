import {COLORS, PIECE_COLORS} from '../../src/config/tokens';
import {centroidOf, cornersOf} from '../../src/tangram/pieces';
import type {Placement} from '../../src/types/tangram';

const D = Math.SQRT1_2;

const at = (
  piece: Placement['piece'],
  x: number,
  y: number,
  rotation: number,
): Placement => ({piece, x, y, rotation, flipped: false});

const HEAD = at('square', 0, -D, 45);

const CAT = [
  at('smallTri', 0, -D, 135),
  at('smallTri', 0, -D, 315),
  HEAD,
  at('bigTri', 3 * D, 2 * D, 135),
  at('medTri', D - 1, 1, 315),
  at('bigTri', 3 * D, 2 * D + 2, 180),
  at('parallelogram', 3 * D, 2 * D + 2, 270),
];

/** The circle that just holds the cat. */
const CENTRE = {x: 1.05, y: 0.98};
const RADIUS = 2.85;

/** Cut between the pieces, and the rounding of their corners. */
const GAP = 0.035;
const ROUNDING = 0.07;

/** Moves every edge inward, so that a round stroke restores the piece's size. */
function inset(placement: Placement): string {
  const corners = cornersOf(placement);
  return corners
    .map((corner, index) => {
      const [a, b] = [index - 1, (index + 1) % corners.length].map(other => {
        const {x, y} = corners.at(other)!;
        const length = Math.hypot(x - corner.x, y - corner.y);
        return {x: (x - corner.x) / length, y: (y - corner.y) / length};
      });
      const reach = (GAP + ROUNDING) / Math.abs(a.x * b.y - a.y * b.x);
      return [corner.x + (a.x + b.x) * reach, corner.y + (a.y + b.y) * reach]
        .map(value => value.toFixed(3))
        .join(',');
    })
    .join(' ');
}

const pieces = (colorOf: (placement: Placement) => string) =>
  CAT.map(
    placement =>
      `<polygon points="${inset(placement)}" fill="${colorOf(placement)}" stroke="${colorOf(placement)}" stroke-width="${2 * ROUNDING}" stroke-linejoin="round"/>`,
  ).join('\n');

function face(ink: string, blush: string): string {
  const {x, y} = centroidOf(HEAD);
  const side = (sign: number) => `
<circle cx="${sign * 0.38}" cy="0.09" r="0.085" fill="${blush}"/>
<ellipse cx="${sign * 0.22}" cy="-0.09" rx="0.095" ry="0.115" fill="${ink}"/>
<circle cx="${(sign * 0.22 + 0.03).toFixed(2)}" cy="-0.135" r="0.036" fill="white"/>
<path d="M0 0.1 q0 0.13 ${sign * 0.09} 0.13 q${sign * 0.06} 0 ${sign * 0.085} -0.06" fill="none" stroke="${ink}" stroke-width="0.045" stroke-linecap="round"/>`;
  return `<g transform="translate(${x.toFixed(3)} ${y.toFixed(3)})">${side(-1)}${side(1)}
<ellipse cy="0.075" rx="0.06" ry="0.042" fill="${ink}"/>
</g>`;
}

/** Pictures are 100 units square; `share` is how much of that the cat spans. */
function centred(drawing: string, share: number): string {
  const scale = ((50 * share) / RADIUS).toFixed(3);
  return `<g transform="translate(50 50) scale(${scale}) translate(${-CENTRE.x} ${-CENTRE.y})">\n${drawing}\n</g>`;
}

export const colorCat = (share: number): string =>
  centred(
    pieces(({piece}) => PIECE_COLORS[piece]) + face(COLORS.ink, COLORS.coral),
    share,
  );

/** One colour, with the face cut out, for a launcher to tint. */
export const stencilCat = (share: number): string =>
  `<mask id="cat">${centred(pieces(() => 'white') + face('black', 'none'), share)}</mask>
<rect width="100" height="100" fill="white" mask="url(#cat)"/>`;

export const sky = (cornerRadius = 0): string =>
  `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2B1B72"/><stop offset="1" stop-color="#5B2A9E"/></linearGradient>
<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`;

export const picture = (...layers: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">\n${layers.join('\n')}\n</svg>\n`;
