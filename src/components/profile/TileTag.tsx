import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {Words} from '../common/Words';

export interface Tag {
  text: string;
  fill?: string;
  mark?: ReactNode;
}

/** A small label under a pupil's name, which reads the same on a chosen tile. */
export function TileTag({text, fill = COLORS.paper, mark}: Tag): ReactElement {
  return (
    <View style={[styles.tag, {backgroundColor: fill}]}>
      {mark}
      <Words
        variant="caption"
        color={COLORS.ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
  text: {flexShrink: 1},
});
