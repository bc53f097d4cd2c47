import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Shapes from 'lucide-react-native/icons/shapes';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import type {Badge, BadgeMeasure} from '../../config/badges';
import {COLORS} from '../../config/tokens';
import {type Icon, type Tone, useTone} from '../common/tones';
import {diamondPath, squarePath} from '../teaching/drawing';
import {Numeral} from '../teaching/Numeral';

interface BadgeMedalProps {
  badge: Badge;
  size: number;
  /** Drawn pale: it is still to be earned. */
  waiting?: boolean;
}

const LOOKS: Record<BadgeMeasure, {icon: Icon; tone: Tone}> = {
  figures: {icon: Shapes, tone: 'lilac'},
  correct: {icon: Star, tone: 'sun'},
  days: {icon: CalendarCheck, tone: 'sky'},
  run: {icon: Flame, tone: 'coral'},
  known: {icon: Brain, tone: 'mint'},
  fast: {icon: Zap, tone: 'sun'},
  mended: {icon: Sprout, tone: 'mint'},
  together: {icon: Users, tone: 'sky'},
};

/** A star of two tangram squares. Its parent labels it. */
export function BadgeMedal({
  badge,
  size,
  waiting,
}: BadgeMedalProps): ReactElement {
  const {icon: Glyph, tone} = LOOKS[badge.measure];
  const {face} = useTone(tone);
  const front = waiting ? COLORS.paperShade : face.backgroundColor;
  const back = waiting ? COLORS.paperEdge : face.borderColor;
  const ink = waiting ? COLORS.inkSoft : COLORS.ink;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        strokeLinejoin="round">
        <Path
          d={diamondPath(50, 48, 43)}
          fill={back}
          stroke={back}
          strokeWidth={8}
        />
        <Path
          d={squarePath(50, 48, 30)}
          fill={front}
          stroke={front}
          strokeWidth={8}
        />
        <Circle cx={50} cy={48} r={27} fill={COLORS.paper} />
        <Rect
          x={26}
          y={73}
          width={48}
          height={26}
          rx={13}
          fill={ink}
          stroke={front}
          strokeWidth={2}
        />
        <Numeral x={50} y={86} size={20} color={COLORS.white}>
          {badge.target}
        </Numeral>
      </Svg>
      <View style={[styles.glyph, {top: size * 0.3, left: size * 0.32}]}>
        <Glyph size={size * 0.36} color={ink} strokeWidth={2.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({glyph: {position: 'absolute'}});
