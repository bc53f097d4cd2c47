import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {EmptyState} from '../common/EmptyState';

interface ApologyProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole screen that needs neither the store nor navigation. */
export function Apology(props: ApologyProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState pose="rest" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, padding: SPACE.xl, backgroundColor: COLORS.dusk},
});
