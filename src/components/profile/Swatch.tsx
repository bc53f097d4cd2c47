import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS} from '../../config/tokens';

interface SwatchProps {
  color: string;
  size: number;
}

export function Swatch({color, size}: SwatchProps): ReactElement {
  return (
    <View
      style={[
        styles.swatch,
        {width: size, height: size, backgroundColor: color},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.white,
  },
});
