import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {COLORS, SPACE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {GroupsPicture} from '../../questions/picture';
import {Caption, captionLine} from './Caption';
import {Dots} from './Dots';
import {tiling} from './drawing';
import {MATH_COLORS} from './mathStyle';

const LARGEST_CELL = 40;

/** Around a group's dots, in cells: inside its plate, and outside it. */
const PADDING = 0.25;
const MARGIN = 0.2;

/** The shape of a group, and of the rows of groups, with the largest dots. */
function bestLayout(groups: number, dots: number, {width, height}: Size) {
  return [3, 2, 4, 1]
    .filter(across => across <= dots)
    .map(across => {
      const plateWidth = across + 2 * PADDING;
      const plateHeight = Math.ceil(dots / across) + 2 * PADDING;
      const fit = tiling(
        groups,
        width / (plateWidth + 2 * MARGIN),
        height / (plateHeight + 2 * MARGIN),
      );
      return {
        ...fit,
        cell: Math.min(fit.cell, LARGEST_CELL),
        across,
        plateWidth,
        plateHeight,
      };
    })
    .reduce((best, each) => (each.cell > best.cell ? each : best));
}

export function EqualGroups({
  groups,
  dots,
  unit,
  width,
  height,
}: GroupsPicture & Size): ReactElement {
  const {t} = useTranslation();
  const line = captionLine({width, height});
  const {columns, rows, cell, across, plateWidth, plateHeight} = bestLayout(
    groups,
    dots,
    {width, height: height - line},
  );
  const stepX = (plateWidth + 2 * MARGIN) * cell;
  const stepY = (plateHeight + 2 * MARGIN) * cell;
  const plates = Array.from({length: groups}, (_, group) => ({
    x: (group % columns) * stepX + MARGIN * cell,
    y: Math.floor(group / columns) * stepY + MARGIN * cell,
  }));
  const centres = plates.flatMap(({x, y}) =>
    Array.from({length: dots}, (_, dot) => ({
      x: x + ((dot % across) + 0.5 + PADDING) * cell,
      y: y + (Math.floor(dot / across) + 0.5 + PADDING) * cell,
    })),
  );
  return (
    <>
      <Svg width={columns * stepX} height={rows * stepY}>
        {plates.map((plate, group) => (
          <Rect
            key={group}
            {...plate}
            width={plateWidth * cell}
            height={plateHeight * cell}
            rx={cell * 0.6}
            fill={COLORS.white}
            stroke={MATH_COLORS.operandB}
            strokeWidth={1.5}
          />
        ))}
        <Dots centres={centres} cell={cell} unit={unit} />
      </Svg>
      <View style={styles.captions}>
        <Caption line={line}>
          {t('teaching.picture.groups', {count: groups, each: dots * unit})}
        </Caption>
        {unit > 1 && (
          <Caption line={line} soft>
            {t('teaching.picture.unit', {unit})}
          </Caption>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  captions: {flexDirection: 'row', gap: SPACE.md},
});
