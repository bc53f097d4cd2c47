import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Room for two columns, each as wide as a small phone's one. */
const TWO_COLUMN_WIDTH = 704;

/** Side by side on a tablet, one under the other on a phone. */
export function Columns({first, second}: ColumnsProps): ReactElement {
  const wide = useScreenSize().width >= TWO_COLUMN_WIDTH;
  const column = [styles.stack, wide && styles.half];
  return (
    <View style={[styles.stack, wide && styles.row]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACE.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  half: {flex: 1},
});
