import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {TangramCat} from '../scenery/TangramCat';

/** Below this height the cat shrinks, to leave room for the players. */
const TALL_SCREEN = 740;

interface GreetingProps {
  words: string;
}

export function Greeting({words}: GreetingProps): ReactElement {
  const {height, tablet} = useScreenSize();
  const [small, large] = tablet ? [180, 260] : [88, 164];
  return (
    <View style={[styles.greeting, tablet && styles.stacked]}>
      <TangramCat pose="greet" size={height < TALL_SCREEN ? small : large} />
      <Card paper style={styles.bubble}>
        <Words variant="heading" centered={tablet}>
          {words}
        </Words>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  stacked: {
    flexDirection: 'column-reverse',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
  bubble: {
    flexShrink: 1,
    borderBottomLeftRadius: SPACE.xs,
    paddingVertical: SPACE.md,
  },
});
