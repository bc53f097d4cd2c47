import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {TANGRAMS} from '../../config/catalogue';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {FigureArt} from '../puzzle/FigureArt';

interface ArtProps {
  /** The side of one small board. */
  size: number;
}

function SmallBoard({size, placed}: ArtProps & {placed: number}): ReactElement {
  const [{targets}] = TANGRAMS;
  return (
    <View style={styles.board}>
      <FigureArt
        placements={targets}
        filled={targets.slice(0, placed)}
        look="silhouette"
        size={size}
      />
    </View>
  );
}

interface DeviceProps {
  style?: ViewStyle;
  children: ReactNode;
}

function Device({style, children}: DeviceProps): ReactElement {
  return <View style={[styles.device, style]}>{children}</View>;
}

/** One tablet lying between two players. */
export function SplitScreenArt({size}: ArtProps): ReactElement {
  return (
    <View style={styles.scene}>
      <Device>
        <View style={styles.facingLeft}>
          <SmallBoard size={size} placed={5} />
        </View>
        <View style={styles.facingRight}>
          <SmallBoard size={size} placed={3} />
        </View>
      </Device>
    </View>
  );
}

/** Three devices at different points of one race. */
export function WifiArt({size}: ArtProps): ReactElement {
  return (
    <View style={styles.scene}>
      <Device style={styles.leaningLeft}>
        <SmallBoard size={size * 0.65} placed={2} />
      </Device>
      <Device>
        <SmallBoard size={size} placed={7} />
      </Device>
      <Device style={styles.leaningRight}>
        <SmallBoard size={size * 0.65} placed={4} />
      </Device>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  device: {
    flexDirection: 'row',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: COLORS.sky,
    backgroundColor: COLORS.night,
  },
  board: {
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.paper,
  },
  facingLeft: {transform: [{rotate: '90deg'}]},
  facingRight: {transform: [{rotate: '-90deg'}]},
  leaningLeft: {borderColor: COLORS.coral, transform: [{rotate: '-8deg'}]},
  leaningRight: {borderColor: COLORS.mint, transform: [{rotate: '8deg'}]},
});
