import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS, PIECE_COLORS, RADIUS} from '../../config/tokens';
import {useComfort} from '../../hooks/useComfort';
import {useFigureName} from '../../hooks/useFigureName';
import {clockwiseCorners} from '../../tangram/outline';
import {boundsOf, type Bounds} from '../../tangram/pieces';
import type {Placement, Tangram} from '../../types/tangram';
import {boundsOnScreen, frameOf, toFigure, type PuzzleLayout} from './layout';
import {piecesPath, polygonPath} from './paths';
import {inset} from './tileShape';

interface BoardProps {
  tangram: Tangram;
  layout: PuzzleLayout;
  placedCount: number;
  outlines?: readonly Placement[];
  /** A slot tinted in its piece's colour, for the last step of a hint. */
  revealed?: Placement;
}

const DOT_SPACING = 24;

/** The paper's dots, as dotted lines: one path however large the board. */
function dotRows({width, height}: Bounds): string {
  const first = (room: number) => (DOT_SPACING + (room % DOT_SPACING)) / 2;
  return Array.from(
    {length: Math.floor(height / DOT_SPACING)},
    (_, row) =>
      `M${first(width)} ${first(height) + row * DOT_SPACING}H${width - DOT_SPACING / 3}`,
  ).join('');
}

/** Each slot drawn a little small, so that it reads as a shape of its own. */
function wellsPath(slots: readonly Placement[], unit: number): string {
  return slots
    .map(slot => inset(clockwiseCorners(slot), 0.02 + 1 / unit))
    .map(polygonPath)
    .join('');
}

/** The paper, and the figure's silhouette on it. */
export const Board = memo(function Paper({
  tangram,
  layout,
  placedCount,
  outlines,
  revealed,
}: BoardProps): ReactElement {
  const {t} = useTranslation();
  const nameOf = useFigureName();
  const {highContrast} = useComfort();
  const {board, unit} = layout;
  const corner = toFigure(layout, board);
  const ink = highContrast ? COLORS.night : COLORS.ink;
  const pen = (stroke: string, points: number) =>
    ({
      stroke,
      strokeWidth: points / unit,
      strokeLinejoin: 'round',
      transform: `scale(${unit}) translate(${-corner.x} ${-corner.y})`,
    }) as const;
  return (
    <>
      <View aria-hidden testID="board" style={[frameOf(board), styles.paper]}>
        <Svg width={board.width} height={board.height}>
          {!highContrast && (
            <Path
              d={dotRows(board)}
              stroke={COLORS.paperShade}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={[0.01, DOT_SPACING - 0.01]}
            />
          )}
          <Path d={piecesPath(tangram.targets)} fill={ink} {...pen(ink, 3)} />
          {outlines && (
            <Path
              d={wellsPath(
                outlines.filter(slot => slot !== revealed),
                unit,
              )}
              fill={COLORS.lilac}
              fillOpacity={0.16}
              {...pen(highContrast ? COLORS.white : COLORS.lilac, 1.5)}
            />
          )}
          {revealed && (
            <Path
              d={piecesPath([revealed])}
              fill={PIECE_COLORS[revealed.piece]}
              fillOpacity={0.5}
              strokeDasharray={[6 / unit, 5 / unit]}
              {...pen(COLORS.white, 2)}
            />
          )}
        </Svg>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('puzzle.silhouette', {
          name: nameOf(tangram),
          count: placedCount,
        })}
        style={frameOf(boundsOnScreen(layout, boundsOf(tangram.targets)))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  paper: {
    backgroundColor: COLORS.paper,
    borderRadius: RADIUS.lg,
    boxShadow: `0 3px 0 ${COLORS.paperEdge}`,
  },
});
