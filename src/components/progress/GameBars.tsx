import {Fragment, type ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {useFormats} from '../../hooks/useFormats';
import type {SkillAccuracy} from '../../progress';
import {useSurfaceColors} from '../common/surface';
import {emWidth} from '../teaching/mathStyle';
import {Numeral} from '../teaching/Numeral';

interface GameBarsProps extends Pick<SkillAccuracy, 'games'> {
  color: string;
  width: number;
}

const FONT = 12;
const AXIS_WIDTH = 38;
const TOP = 7;
const PLOT_HEIGHT = 48;
const BASE = TOP + PLOT_HEIGHT;
const WIDEST_SLOT = 64;
export const BARS_HEIGHT = BASE + FONT + 6;

/** A bar for each game, with its right answers out of those asked below it. */
export function GameBars({games, color, width}: GameBarsProps): ReactElement {
  const {percent} = useFormats();
  const {soft, edge} = useSurfaceColors();
  const slot = Math.min(WIDEST_SLOT, (width - AXIS_WIDTH) / games.length);
  const bar = (index: number, share: number) => ({
    x: AXIS_WIDTH + slot * (index + 0.14),
    y: BASE - share * PLOT_HEIGHT,
    width: slot * 0.72,
    height: share * PLOT_HEIGHT,
    rx: 4,
  });
  return (
    <Svg width={width} height={BARS_HEIGHT}>
      {[0, 0.5, 1].map(share => (
        <Fragment key={share}>
          <Numeral
            x={AXIS_WIDTH / 2 - 2}
            y={BASE - share * PLOT_HEIGHT}
            size={FONT}
            color={soft}>
            {percent.format(share)}
          </Numeral>
          <Path
            d={`M${AXIS_WIDTH} ${BASE - share * PLOT_HEIGHT}H${width}`}
            stroke={edge}
          />
        </Fragment>
      ))}
      {games.map((game, index) => {
        const counts = game ? `${game.correct}/${game.answered}` : '–';
        return (
          <Fragment key={index}>
            {game && <Rect {...bar(index, 1)} fill={COLORS.paperShade} />}
            {game && (
              <Rect
                {...bar(index, game.correct / game.answered)}
                fill={color}
                stroke={soft}
              />
            )}
            <Numeral
              x={AXIS_WIDTH + slot * (index + 0.5)}
              y={BASE + FONT - 1}
              size={Math.min(FONT, slot / emWidth(counts))}
              color={soft}>
              {counts}
            </Numeral>
          </Fragment>
        );
      })}
    </Svg>
  );
}
