import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {COLORS, RADIUS} from '../../config/tokens';
import {useSurfaceColors} from './surface';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  style?: StyleProp<ViewStyle>;
}

/** How much has been collected. The words beside it give the figures. */
export function Meter({share, style}: MeterProps): ReactElement {
  const {soft} = useSurfaceColors();
  return (
    <View style={[styles.track, {borderColor: soft}, style]}>
      <View style={[styles.filled, {width: `${100 * share}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  filled: {height: '100%', backgroundColor: COLORS.mint},
});
