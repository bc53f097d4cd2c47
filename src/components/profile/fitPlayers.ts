import {fitTiles, TILE_GAP} from '../layout/fitTiles';

const TILE_WIDTHS = {
  phone: {least: 88, most: 176},
  tablet: {least: 114, most: 240},
};

/** Up to this many players leave room on a screen for the cat. */
const FEW_PLAYERS = {phone: 4, tablet: 8};

export function areFewPlayers(count: number, tablet: boolean): boolean {
  return count <= FEW_PLAYERS[tablet ? 'tablet' : 'phone'];
}

/** The fewest rows, shared out evenly: four on a phone are two and two. */
export function fitPlayers(
  count: number,
  room: number,
  tablet: boolean,
): {tileWidth: number; rowWidth: number} {
  const {least, most} = TILE_WIDTHS[tablet ? 'tablet' : 'phone'];
  const rows = Math.ceil(count / fitTiles(room, least).columns);
  const columns = count > 0 ? Math.ceil(count / rows) : 1;
  const gaps = (columns - 1) * TILE_GAP;
  const tileWidth = Math.min(most, Math.floor((room - gaps) / columns));
  return {tileWidth, rowWidth: columns * tileWidth + gaps};
}
