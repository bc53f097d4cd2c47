import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {NumberLinePicture} from '../../questions/picture';
import {MATH_COLORS} from './mathStyle';
import {Numeral} from './Numeral';

/** An open number line: a longer hop looks longer, but is not to scale. */
export function NumberLine({
  stops,
  width,
  height,
}: NumberLinePicture & Size): ReactElement {
  const {t} = useTranslation();
  const font = Math.min(height / 4.4, width / 16);
  const [lineY, rise, margin] = [font * 2.8, font * 1.2, font * 1.8];
  const hops = stops
    .slice(1)
    .map((stop, index) => Math.abs(stop - stops[index]));
  const way = stops[stops.length - 1] < stops[0] ? -1 : 1;
  const sign = t(way > 0 ? 'common.signs.add' : 'common.signs.sub');
  const travel = (count: number) =>
    hops.slice(0, count).reduce((sum, hop) => sum + `${hop}`.length + 1, 0);
  const xs = stops.map((_, index) => {
    const along =
      hops.length > 0 ? travel(index) / travel(hops.length) - 0.5 : 0;
    return width / 2 + way * along * (width - 2 * margin);
  });
  const stopColor = (index: number) => {
    if (index === hops.length) {
      return MATH_COLORS.answer;
    }
    return index === 0 ? MATH_COLORS.operandA : COLORS.inkSoft;
  };
  const footY = lineY - font * 0.35;
  const barb = font * 0.42;
  const hopPath = (from: number, to: number) => {
    const landing = Math.atan2(-2 * rise, (from - to) / 2);
    const barbEnd = (turn: number) =>
      `${to + barb * Math.cos(landing + turn)} ${footY + barb * Math.sin(landing + turn)}`;
    return `M${from} ${footY}Q${(from + to) / 2} ${footY - 2 * rise} ${to} ${footY}M${barbEnd(0.55)}L${to} ${footY}L${barbEnd(-0.55)}`;
  };
  return (
    <Svg
      width={width}
      height={font * 4.4}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path
        d={`M${font / 2} ${lineY}H${width - font / 2}`}
        stroke={COLORS.inkSoft}
        strokeWidth={font / 9}
      />
      {hops.map((hop, index) => (
        <Fragment key={index}>
          <Path
            d={hopPath(
              xs[index] + (way * font) / 6,
              xs[index + 1] - (way * font) / 6,
            )}
            fill="none"
            stroke={MATH_COLORS.operandB}
            strokeWidth={font / 8}
          />
          <Numeral
            x={(xs[index] + xs[index + 1]) / 2}
            y={font * 0.6}
            size={font * 0.9}
            color={MATH_COLORS.operandB}>
            {sign + hop}
          </Numeral>
        </Fragment>
      ))}
      {hops.length === 0 && (
        <Numeral
          x={xs[0]}
          y={lineY - font}
          size={font * 0.9}
          color={MATH_COLORS.operandB}>{`${sign}0`}</Numeral>
      )}
      {stops.map((stop, index) => (
        <Fragment key={index}>
          <Circle
            cx={xs[index]}
            cy={lineY}
            r={font / 4}
            fill={stopColor(index)}
          />
          <Numeral
            x={xs[index]}
            y={lineY + font * 0.95}
            size={font}
            color={stopColor(index)}>
            {stop}
          </Numeral>
        </Fragment>
      ))}
    </Svg>
  );
}
