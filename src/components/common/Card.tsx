import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {SurfaceContext, useSurfaceColors} from './surface';
import type {Icon} from './tones';
import {Words} from './Words';

export interface CardProps extends ViewProps {
  /** Warm paper with ink text, in place of dark glass with white text. */
  paper?: boolean;
  title?: string;
  icon?: Icon;
}

export function Card({
  paper,
  title,
  icon: Glyph,
  style,
  children,
  ...rest
}: CardProps): ReactElement {
  const surface = paper ? 'paper' : 'dark';
  const {well, edge} = useSurfaceColors(surface);
  return (
    <SurfaceContext value={surface}>
      <View
        {...rest}
        style={[
          styles.card,
          paper ? styles.paper : {backgroundColor: well},
          {borderColor: edge},
          style,
        ]}>
        {title !== undefined && (
          <View style={styles.heading}>
            {Glyph && (
              <Glyph
                size={22}
                color={paper ? COLORS.violet : COLORS.sun}
                strokeWidth={2.5}
              />
            )}
            <Words variant="heading" role="heading" style={styles.title}>
              {title}
            </Words>
          </View>
        )}
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  paper: {backgroundColor: COLORS.paper, borderBottomWidth: 4},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  title: {flex: 1},
});
