import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {COLORS, SPACE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {ArrayPicture} from '../../questions/picture';
import {Caption, captionLine} from './Caption';
import {Dots} from './Dots';

const LARGEST_CELL = 48;
const ARRAY_SHARE = 0.55;
const CAPTION_LINES = 3;
const LONGEST_COUNT = 36;

/** Counting by rows: "8, 16, 24", with the middle left out of a long count. */
function skipCount(rows: number, each: number): string {
  const totals = Array.from({length: rows}, (_, row) => (row + 1) * each);
  const whole = totals.join(', ');
  return whole.length <= LONGEST_COUNT
    ? whole
    : `${totals.slice(0, 3).join(', ')} … ${totals.slice(-2).join(', ')}`;
}

export function DotArray({
  rows,
  columns,
  unit,
  width,
  height,
}: ArrayPicture & Size): ReactElement {
  const {t} = useTranslation();
  const line = captionLine({width, height});
  const cellIn = (across: number, down: number) =>
    Math.min(LARGEST_CELL, across / columns, down / rows);
  const besideWords = cellIn(width * ARRAY_SHARE, height);
  const aboveWords = cellIn(width, height - CAPTION_LINES * line - SPACE.md);
  const stacked = aboveWords >= besideWords;
  const cell = Math.max(besideWords, aboveWords);
  const centres = Array.from({length: rows * columns}, (_, index) => ({
    x: ((index % columns) + 0.5) * cell,
    y: (Math.floor(index / columns) + 0.5) * cell,
  }));
  return (
    <View style={[styles.picture, !stacked && styles.row, {width}]}>
      <Svg width={columns * cell} height={rows * cell}>
        {Array.from({length: Math.ceil(rows / 2)}, (_, stripe) => (
          <Rect
            key={stripe}
            y={2 * stripe * cell}
            width={columns * cell}
            height={cell}
            rx={cell / 2}
            fill={COLORS.lilac}
            opacity={0.5}
          />
        ))}
        <Dots centres={centres} cell={cell} unit={unit} />
      </Svg>
      <View
        style={
          stacked
            ? styles.beneath
            : {maxWidth: width - columns * cell - SPACE.md}
        }>
        <Caption line={line}>
          {t('teaching.picture.array', {count: rows, each: columns * unit})}
        </Caption>
        {unit > 1 && (
          <Caption line={line} soft>
            {t('teaching.picture.unit', {unit})}
          </Caption>
        )}
        {rows > 1 && (
          <Caption line={line} soft>
            {skipCount(rows, columns * unit)}
          </Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  beneath: {alignItems: 'center'},
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
});
