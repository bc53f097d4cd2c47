import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import {Words} from '../common/Words';
import type {Advice} from './advice';
import {LARGE_BOX} from './layout';

interface BubbleProps extends Advice {
  /** The puzzle's box, which the bubble stays inside. */
  box: Size;
}

const TAIL_SIDE = 14;
const TAIL_OVERHANG = 1 - TAIL_SIDE / 2;
/** From the anchor to the bubble's edge. */
const TAIL_REACH = 11;
/** The tail keeps this far from the bubble's ends, clear of their curve. */
const TAIL_INSET = 28;

/** Words with a tail that points at what they are about. */
export function Bubble({
  text,
  loud,
  anchor: {x, y, side},
  box,
}: BubbleProps): ReactElement {
  const fill = {backgroundColor: loud ? COLORS.sun : COLORS.white};
  const [usual, large] =
    Math.min(box.width, box.height) >= LARGE_BOX
      ? (['heading', 'hero'] as const)
      : (['strong', 'title'] as const);
  const beside = side === 'left' || side === 'right';
  const level = {top: y - box.height, height: 2 * box.height};
  const lane: ViewStyle = {
    above: {bottom: box.height - y + TAIL_REACH},
    below: {top: y + TAIL_REACH},
    left: {...level, right: box.width - x + TAIL_REACH},
    right: {...level, left: x + TAIL_REACH},
  }[side];
  // Sharing the spare width this way keeps words of any length on the tail.
  const [before, after] = beside
    ? [Number(side === 'left'), Number(side === 'right')]
    : [x, box.width - x].map(room => Math.max(0, room - TAIL_INSET));
  const along = beside
    ? {top: box.height - TAIL_SIDE / 2}
    : {left: x - TAIL_SIDE / 2};
  return (
    <View style={[styles.lane, lane]}>
      <View style={{flexGrow: before}} />
      <View style={[styles.bubble, fill]}>
        <Words variant={loud ? large : usual} color={COLORS.ink} centered>
          {text}
        </Words>
      </View>
      <View style={{flexGrow: after}} />
      <View style={[styles.tail, TAILS[side], along, fill]} />
    </View>
  );
}

const TAILS = StyleSheet.create({
  above: {bottom: TAIL_OVERHANG, transform: [{rotate: '45deg'}]},
  below: {top: TAIL_OVERHANG, transform: [{rotate: '225deg'}]},
  left: {right: TAIL_OVERHANG, transform: [{rotate: '-45deg'}]},
  right: {left: TAIL_OVERHANG, transform: [{rotate: '135deg'}]},
});

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: COLORS.ink,
  },
  tail: {
    position: 'absolute',
    width: TAIL_SIDE,
    height: TAIL_SIDE,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: COLORS.ink,
  },
});
