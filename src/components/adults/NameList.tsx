import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Profile} from '../../types/profile';
import {Words} from '../common/Words';

interface NameListProps {
  title: string;
  profiles: readonly Profile[];
}

/** Pupils of whom there is only one thing to say. For a paper card. */
export function NameList({title, profiles}: NameListProps): ReactNode {
  return (
    profiles.length > 0 && (
      <View role="group" aria-label={title} style={styles.list}>
        <Words variant="strong">{title}</Words>
        <Words soft>{profiles.map(({name}) => name).join(', ')}</Words>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paperShade,
  },
});
