import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import {writtenStep} from '../../i18n/mathWords';
import {resultOf} from '../../questions';
import type {PlacesPicture} from '../../questions/picture';
import {emWidth, MATH_COLORS} from './mathStyle';
import {Numeral} from './Numeral';

const TINTS = [COLORS.sky, COLORS.lilac, COLORS.sun];

/** A tile for each place, and a brace that gathers them into the answer. */
export function PlaceParts({
  parts,
  width,
  height,
}: PlacesPicture & Size): ReactElement {
  const {t} = useTranslation();
  const whole = Math.min(height, width * 0.36);
  const tileHeight = whole * 0.6;
  const gap = whole * 0.22;
  const tileWidth = (width - gap * (parts.length - 1)) / parts.length;
  const steps = parts.map(part => writtenStep(t, part));
  const results = parts.map(resultOf);
  const fitted = (texts: readonly (string | number)[], largest: number) =>
    Math.min(
      largest,
      ...texts.map(text => (tileWidth * 0.92) / emWidth(`${text}`)),
    );
  const curl = whole * 0.06;
  const braceTop = tileHeight + curl / 2;
  const arm = width / 2 - tileWidth / 4 - 2 * curl;
  return (
    <Svg width={width} height={whole}>
      {parts.map((_, index) => {
        const x = index * (tileWidth + gap);
        return (
          <Fragment key={index}>
            <Rect
              x={x}
              width={tileWidth}
              height={tileHeight}
              rx={tileHeight / 5}
              fill={TINTS[index]}
              opacity={0.4}
            />
            <Numeral
              x={x + tileWidth / 2}
              y={tileHeight * 0.28}
              size={fitted(steps, tileHeight * 0.32)}>
              {steps[index]}
            </Numeral>
            <Numeral
              x={x + tileWidth / 2}
              y={tileHeight * 0.7}
              size={fitted(results, tileHeight * 0.42)}>
              {results[index]}
            </Numeral>
            {index > 0 && (
              <Numeral x={x - gap / 2} y={tileHeight * 0.7} size={gap * 1.2}>
                {t('common.signs.add')}
              </Numeral>
            )}
          </Fragment>
        );
      })}
      <Path
        d={`M${tileWidth / 4} ${braceTop}q0 ${curl} ${curl} ${curl}h${arm}q${curl} 0 ${curl} ${curl}q0 ${-curl} ${curl} ${-curl}h${arm}q${curl} 0 ${curl} ${-curl}`}
        fill="none"
        stroke={MATH_COLORS.answer}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Numeral
        x={width / 2}
        y={whole * 0.89}
        size={whole * 0.25}
        color={MATH_COLORS.answer}>
        {results.reduce((sum, result) => sum + result)}
      </Numeral>
    </Svg>
  );
}
