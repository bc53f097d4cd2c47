import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Rect} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {BoxesPicture} from '../../questions/picture';
import {Caption, captionLine} from './Caption';
import {tiling} from './drawing';
import {emWidth} from './mathStyle';
import {Numeral} from './Numeral';

const BOX_ASPECT = 1.6;
const TALLEST_BOX = 80;
const MOST_BOXES = 12;

/** Hundreds of empty groups are drawn as a few, a gap and the last. */
const ABRIDGED = [true, true, true, false, true];

export function NumberBoxes({
  groups,
  each,
  width,
  height,
}: BoxesPicture & Size): ReactElement {
  const {t} = useTranslation();
  const line = captionLine({width, height});
  const slots =
    groups > MOST_BOXES
      ? ABRIDGED
      : Array<boolean>(Math.max(1, groups)).fill(true);
  const fit = tiling(slots.length, width / BOX_ASPECT, height - line);
  const stepY = Math.min(fit.cell, TALLEST_BOX);
  const stepX = stepY * BOX_ASPECT;
  const inset = stepY * 0.07;
  const font = Math.min(stepY * 0.55, (stepX * 0.75) / emWidth(`${each}`));
  return (
    <>
      <Svg width={fit.columns * stepX} height={fit.rows * stepY}>
        {slots.map((isBox, slot) => {
          const x = (slot % fit.columns) * stepX;
          const y = Math.floor(slot / fit.columns) * stepY;
          return (
            <Fragment key={slot}>
              {isBox && (
                <Rect
                  x={x + inset}
                  y={y + inset}
                  width={stepX - 2 * inset}
                  height={stepY - 2 * inset}
                  rx={stepY / 4}
                  fill={groups > 0 ? COLORS.white : 'none'}
                  stroke={COLORS.violet}
                  strokeWidth={1.5}
                  strokeDasharray={groups > 0 ? undefined : '5 5'}
                />
              )}
              {groups > 0 && (
                <Numeral
                  x={x + stepX / 2}
                  y={y + stepY / 2}
                  size={font}
                  color={COLORS.violet}>
                  {isBox ? each : '…'}
                </Numeral>
              )}
            </Fragment>
          );
        })}
      </Svg>
      <Caption line={line}>
        {t('teaching.picture.groups', {count: groups, each})}
      </Caption>
    </>
  );
}
