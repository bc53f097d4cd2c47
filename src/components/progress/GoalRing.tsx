import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {DailyGoal} from '../../hooks/useDailyGoal';
import {useSurfaceColors} from '../common/surface';
import {Numeral} from '../teaching/Numeral';

interface GoalRingProps extends DailyGoal {
  size: number;
}

const RADIUS = 43;
const AROUND = 2 * Math.PI * RADIUS;
const RING = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 13};

export function GoalRing({answered, goal, size}: GoalRingProps): ReactElement {
  const {t} = useTranslation();
  const {text} = useSurfaceColors();
  const met = answered >= goal;
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.goal.label', {answered, count: goal})}
      style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} fill="none" stroke={text} opacity={0.2} />
        {answered > 0 && (
          <Circle
            {...RING}
            fill={met ? COLORS.mint : 'none'}
            stroke={COLORS.mint}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * answered) / goal, AROUND]}
            transform="rotate(-90 50 50)"
          />
        )}
        {!met && (
          <Numeral x={50} y={50} size={answered < 100 ? 42 : 32} color={text}>
            {answered}
          </Numeral>
        )}
      </Svg>
      {met && (
        <View style={[StyleSheet.absoluteFill, styles.middle]}>
          <Check size={size * 0.55} color={COLORS.ink} strokeWidth={3.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {alignItems: 'center', justifyContent: 'center'},
});
