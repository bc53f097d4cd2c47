import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {READABLE_WIDTH} from './Page';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Too little to fill two columns of an upright tablet, so there it takes one. */
  short?: boolean;
}

/** Room for two columns, each as wide as a small phone's one. */
const TWO_COLUMN_WIDTH = 704;

/** Whether `Columns` stand side by side, for a screen that evens them out. */
export function useTwoColumns({short = false} = {}): boolean {
  const {width, landscape} = useScreenSize();
  return width >= TWO_COLUMN_WIDTH && (landscape || !short);
}

/** Side by side on a tablet, one under the other on a phone. */
export function Columns({first, second, short}: ColumnsProps): ReactElement {
  const beside = useTwoColumns({short});
  const column = [styles.stack, beside && styles.half];
  return (
    <View style={[styles.stack, beside ? styles.row : styles.single]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACE.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  single: {width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center'},
  half: {flex: 1},
});
