import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../../hooks/useScreenSize';
import {READABLE_WIDTH} from '../layout/Page';
import {TangramCat} from '../scenery/TangramCat';
import {Card, type CardProps} from './Card';

/** The first card of a page with little on it. On a tablet, the cat points to it. */
export function CatCard(card: Omit<CardProps, 'style'>): ReactElement {
  const {tablet} = useScreenSize();
  return (
    <View style={styles.row}>
      {tablet && <TangramCat pose="point" size={180} />}
      <Card {...card} style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  card: {flex: 1},
});
