import {useId, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {useSway} from '../../hooks/useSway';
import {polygonPath} from '../puzzle/paths';
import {through} from './moves';

const RAY_COUNT = 12;
const TURN = through([0, 0, -20], [0, 0, 20]);

const RAYS = Array.from({length: RAY_COUNT}, (_, ray) => {
  const edges = [2 * ray, 2 * ray + 1].map(
    edge => (edge * Math.PI) / RAY_COUNT,
  );
  return polygonPath([
    {x: 0, y: 0},
    ...edges.map(angle => ({x: 50 * Math.cos(angle), y: 50 * Math.sin(angle)})),
  ]);
}).join('');

interface SunburstProps {
  size: number;
}

/** Soft rays behind whatever its parent centres. */
export function Sunburst({size}: SunburstProps): ReactElement {
  const fade = useId();
  return (
    <Animated.View aria-hidden style={[styles.rays, useSway(TURN, 4000)]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient
            id={fade}
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={50}>
            <Stop offset={0} stopColor={COLORS.white} stopOpacity={0.4} />
            <Stop offset={1} stopColor={COLORS.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS} fill={`url(#${fade})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({rays: {position: 'absolute'}});
