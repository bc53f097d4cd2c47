import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {TangramCat} from '../scenery/TangramCat';

/** Below this height the cat shrinks, to leave room for the players. */
const TALL_SCREEN = 740;

export function Greeting(): ReactElement {
  const {t} = useTranslation();
  const {height, tablet} = useScreenSize();
  return (
    <View style={[styles.greeting, tablet && styles.stacked]}>
      <TangramCat
        pose="greet"
        size={tablet ? 260 : height < TALL_SCREEN ? 116 : 164}
      />
      <Card paper style={styles.bubble}>
        <Words variant="heading" centered={tablet}>
          {t('home.tagline')}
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
