import type {ViewStyle} from 'react-native';
import {PIECE_COUNT} from '../../config/limits';
import {ROOMY_BOARD, SNAP_SHARE} from '../../config/puzzle';
import {SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {Ground} from '../../tangram/aim';
import type {Bounds, Point} from '../../tangram/pieces';
import {middleOf, squareAround} from '../../tangram/polygon';

/** Where everything lies in the puzzle's box, in points. */
export interface PuzzleLayout {
  board: Bounds;
  tray: Bounds;
  cells: Bounds[];
  tools: Bounds[];
  /** Points to one side of the square piece. */
  unit: number;
  /** Where the figure's own (0, 0) lies. */
  origin: Point;
}

interface Zones {
  board: Bounds;
  tray: Bounds;
  tools: Bounds;
}

/** A box this size each way is a tablet's, and affords larger controls. */
export const LARGE_BOX = 480;
const SMALL = {cell: TOUCH_SIZE, tool: TOUCH_SIZE, gap: 6, spacing: 0};
const LARGE = {cell: 68, tool: 60, gap: 12, spacing: 8};
const TRAY_PADDING = 2;
/** The first tools turn and flip. */
const POSING_TOOLS = 3;

/** The catalogue's figures are a little wider than tall, on the whole. */
const BEST_ASPECT = 1.15;

/** The ways to share out the box that leave every control its full size. */
function zoneChoices(
  {width, height}: Size,
  toolCount: number,
  {cell, tool, gap, spacing}: typeof SMALL,
): Zones[] {
  const rect = (x: number, y: number, right: number, bottom: number) => ({
    x,
    y,
    width: right - x,
    height: bottom - y,
  });
  const lanes = (count: number, side: number, room: number) =>
    Math.ceil(count / Math.max(1, Math.floor(room / side)));
  const toolsWidth = (room: number) =>
    lanes(toolCount, tool + spacing, room) * (tool + gap) - gap;

  const trayTop = height - cell - 2 * TRAY_PADDING;
  const toolRow = tool + gap;
  const twoRowsBelow = {
    board: rect(0, 0, width, trayTop - toolRow - gap),
    tray: rect(0, trayTop - toolRow, width, height - toolRow),
    tools: rect(0, height - tool, width, height),
  };

  const rowSplit = width - toolCount * (tool + spacing) - 2 * gap;
  const oneRowBelow = {
    board: rect(0, 0, width, trayTop - gap),
    tray: rect(0, trayTop, rowSplit - gap, height),
    tools: rect(rowSplit, trayTop, width, height),
  };

  const cornerSplit = width - toolsWidth(trayTop);
  const toolsBeside = {
    board: rect(0, 0, cornerSplit - gap, trayTop - gap),
    tray: rect(0, trayTop, width, height),
    tools: rect(cornerSplit, 0, width, trayTop),
  };

  const trayWidth = lanes(PIECE_COUNT, cell, height) * cell + 2 * TRAY_PADDING;
  const sideSplit = width - toolsWidth(height);
  const bothBeside = {
    board: rect(trayWidth + gap, 0, sideSplit - gap, height),
    tray: rect(0, 0, trayWidth, height),
    tools: rect(sideSplit, 0, width, height),
  };

  const rowFits = oneRowBelow.tray.width >= PIECE_COUNT * cell;
  return [
    twoRowsBelow,
    ...(rowFits ? [oneRowBelow] : []),
    toolsBeside,
    bothBeside,
  ];
}

function bestZones(choices: readonly Zones[]): Zones {
  const roomy = choices.filter(
    ({board}) =>
      board.width >= ROOMY_BOARD.width && board.height >= ROOMY_BOARD.height,
  );
  const worth = ({board}: Zones) =>
    Math.min(board.width / BEST_ASPECT, board.height);
  return (roomy.length > 0 ? roomy : choices).reduce((best, zones) =>
    worth(zones) > worth(best) ? zones : best,
  );
}

/** Squares spread evenly about a zone's middle, in as few lanes as fit across it. */
function spread(zone: Bounds, count: number, side: number): Bounds[] {
  const columns =
    zone.width > zone.height
      ? count
      : Math.max(1, Math.floor(zone.width / side));
  const rows = Math.ceil(count / columns);
  const middle = middleOf(zone);
  const offset = (index: number, total: number, room: number) =>
    (index - (total - 1) / 2) * Math.min(room / total, side * 1.3);
  return Array.from({length: count}, (_, index) =>
    squareAround(
      {
        x: middle.x + offset(index % columns, columns, zone.width),
        y: middle.y + offset(Math.floor(index / columns), rows, zone.height),
      },
      side,
    ),
  );
}

/**
 * A row of their own puts turn and flip at the playing hand's end, and the
 * tools that are seldom wanted at the other, out of a thumb's way.
 */
function toolsByHand(
  row: Bounds,
  count: number,
  {tool, gap}: typeof SMALL,
  leftHanded: boolean,
): Bounds[] {
  const step = tool + gap + SPACE.xs;
  const run = (length: number, atLeft: boolean) =>
    Array.from({length}, (_, index) => ({
      x:
        row.x +
        index * step +
        (atLeft ? 0 : row.width - tool - (length - 1) * step),
      y: row.y,
      width: tool,
      height: tool,
    }));
  return [
    ...run(POSING_TOOLS, leftHanded),
    ...run(count - POSING_TOOLS, !leftHanded),
  ];
}

export function layOutPuzzle(
  box: Size,
  figure: Bounds,
  {toolCount, leftHanded}: {toolCount: number; leftHanded: boolean},
): PuzzleLayout {
  const sizes = Math.min(box.width, box.height) >= LARGE_BOX ? LARGE : SMALL;
  const zones = bestZones(zoneChoices(box, toolCount, sizes));
  const [board, tray, tools] = [zones.board, zones.tray, zones.tools].map(
    zone => (leftHanded ? {...zone, x: box.width - zone.x - zone.width} : zone),
  );
  const margins = 0.1 * Math.min(board.width, board.height);
  const unit = Math.min(
    (board.width - margins) / figure.width,
    (board.height - margins) / figure.height,
  );
  return {
    board,
    tray,
    // On a zoomed display the cells narrow a little, since a second row would cost the board more.
    cells: spread(
      tray,
      PIECE_COUNT,
      Math.min(sizes.cell, box.width / PIECE_COUNT),
    ),
    tools:
      tools.width === box.width
        ? toolsByHand(tools, toolCount, sizes, leftHanded)
        : spread(tools, toolCount, sizes.tool),
    unit,
    origin: {
      x: middleOf(board).x - middleOf(figure).x * unit,
      y: middleOf(board).y - middleOf(figure).y * unit,
    },
  };
}

export function toScreen({origin, unit}: PuzzleLayout, {x, y}: Point): Point {
  return {x: origin.x + x * unit, y: origin.y + y * unit};
}

export function toFigure({origin, unit}: PuzzleLayout, {x, y}: Point): Point {
  return {x: (x - origin.x) / unit, y: (y - origin.y) / unit};
}

export function boundsOnScreen(layout: PuzzleLayout, bounds: Bounds): Bounds {
  return {
    ...toScreen(layout, bounds),
    width: bounds.width * layout.unit,
    height: bounds.height * layout.unit,
  };
}

/** The board and the snap's reach, in the figure's units. */
export function snapGroundOf(
  layout: PuzzleLayout,
): Pick<Ground, 'board' | 'reach'> {
  const width = layout.board.width / layout.unit;
  const height = layout.board.height / layout.unit;
  return {
    board: {...toFigure(layout, layout.board), width, height},
    reach: SNAP_SHARE * width,
  };
}

export function frameOf({x, y, width, height}: Bounds): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
