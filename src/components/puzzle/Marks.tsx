import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {COLORS, PIECE_COLORS, RADIUS} from '../../config/tokens';
import {centroidOf, type Point} from '../../tangram/pieces';
import {squareAround} from '../../tangram/polygon';
import {selectedTile, type Table} from '../../tangram/table';
import type {Tile} from '../../tangram/tiles';
import {frameOf, toScreen, type PuzzleLayout} from './layout';
import {Pulse} from './Pulse';
import {touchAreaOf} from './spots';

interface MarksProps {
  table: Table;
  layout: PuzzleLayout;
  carrying: DerivedValue<boolean>;
}

const BADGE_SIZE = 20;
export const BULLSEYE_SIZE = 24;

function badgePoint({centre, cell}: Tile, layout: PuzzleLayout): Point {
  const {x, y, width} = layout.cells[cell];
  return centre ? toScreen(layout, centre) : {x: x + width - 5, y: y + 3};
}

/** What is drawn over the pieces: a hint's ring and bullseye, and the sign that a tap turns. */
export function Marks({table, layout, carrying}: MarksProps): ReactElement {
  const {hint, tiles, correction} = table;
  const hinted = tiles.find(({id}) => id === hint?.id);
  const selected = selectedTile(table);
  // They fade back in, which gives them time to move to where the piece landed.
  const atRest = useAnimatedStyle(() => ({
    opacity: carrying.value ? 0 : withTiming(1),
  }));
  return (
    <>
      {hint?.step === 2 && (
        <Pulse
          testID="hint-place"
          style={[
            frameOf(
              squareAround(
                toScreen(layout, centroidOf(hint.slot)),
                BULLSEYE_SIZE,
              ),
            ),
            styles.bullseye,
          ]}>
          <View
            style={[
              styles.dot,
              {backgroundColor: PIECE_COLORS[hint.slot.piece]},
            ]}
          />
        </Pulse>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, atRest]}>
        {hinted && (
          <Pulse
            key={hinted.id}
            style={[
              frameOf(touchAreaOf(hinted, layout)),
              styles.ring,
              hinted.centre && styles.round,
            ]}
          />
        )}
        {selected && (
          <Pulse
            active={correction === 'tap'}
            style={[
              frameOf(squareAround(badgePoint(selected, layout), BADGE_SIZE)),
              styles.badge,
              correction === 'tap' && styles.urgent,
            ]}>
            <RotateCw size={12} color={COLORS.ink} strokeWidth={3.25} />
          </Pulse>
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {borderRadius: RADIUS.md, borderWidth: 4, borderColor: COLORS.sun},
  round: {borderRadius: RADIUS.pill},
  bullseye: {
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.sun,
    backgroundColor: COLORS.ink,
  },
  dot: {flex: 1, borderRadius: RADIUS.pill},
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: COLORS.ink,
    backgroundColor: COLORS.white,
  },
  urgent: {backgroundColor: COLORS.mint},
});
