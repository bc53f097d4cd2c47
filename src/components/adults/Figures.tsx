import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {Words} from '../common/Words';

interface FiguresProps {
  figures: readonly {label: string; value: string}[];
}

/** A card's headline numbers, side by side on paper. */
export function Figures({figures}: FiguresProps): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <Words variant="title" color={COLORS.violet}>
            {value}
          </Words>
          <Words variant="caption" soft>
            {label}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  figure: {flexGrow: 1, alignItems: 'center'},
});
