import type {TFunction} from 'i18next';
import {PIECE_COUNT} from '../../config/limits';
import {
  centroidOf,
  cornersOf,
  type Bounds,
  type Point,
} from '../../tangram/pieces';
import {squareAround} from '../../tangram/polygon';
import {offersHint, selectedTile, type Table} from '../../tangram/table';
import {isHeld, placementOf, type Tile} from '../../tangram/tiles';
import type {Placement} from '../../types/tangram';
import {anchorOn, type Anchor} from './anchor';
import {toScreen, type PuzzleLayout} from './layout';
import {BULLSEYE_SIZE} from './Marks';
import {TOOL_NAMES} from './ToolButtons';

export interface Advice {
  text: string;
  /** On what the words are about. */
  anchor: Anchor;
  /** Calls the eye away from the questions. */
  loud?: boolean;
}

function cornersOfBox({x, y, width, height}: Bounds): Point[] {
  return [y, y + height].flatMap(level => [
    {x, y: level},
    {x: x + width, y: level},
  ]);
}

/** The one sentence of help that applies now, if any does. */
export function adviceFor(
  t: TFunction,
  table: Table,
  layout: PuzzleLayout,
): Advice | undefined {
  const {tiles, hint, correction} = table;
  const selected = selectedTile(table);
  const onBox = (box: Bounds) => anchorOn(cornersOfBox(box), layout.board);
  const onShape = (shape: Placement) =>
    anchorOn(
      cornersOf(shape).map(corner => toScreen(layout, corner)),
      layout.board,
    );
  const onTile = (tile: Tile) => {
    const placement = placementOf(tile);
    return placement ? onShape(placement) : onBox(layout.cells[tile.cell]);
  };

  if (selected && correction) {
    return {
      text: t(`puzzle.correction.${correction}`),
      anchor: onTile(selected),
    };
  }
  if (offersHint(table)) {
    const bulb = layout.tools[TOOL_NAMES.indexOf('hint')];
    return {text: t('puzzle.hintOffer'), anchor: onBox(bulb)};
  }
  if (selected && hint?.id === selected.id) {
    const bullseye = toScreen(layout, centroidOf(hint.slot));
    const anchor = {
      1: onTile(selected),
      2: onBox(squareAround(bullseye, BULLSEYE_SIZE)),
      3: onShape(hint.slot),
    }[hint.step];
    return {text: t(`puzzle.hint.step${hint.step}`), anchor};
  }
  const untouched = tiles.filter(
    tile => isHeld(tile) && !tile.centre && tile.drops === 0,
  );
  return untouched.length === PIECE_COUNT && !selected
    ? {text: t('game.allPieces'), anchor: onBox(layout.tray), loud: true}
    : undefined;
}
