import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {Springy, type SpringyProps} from './Springy';
import {useTone, type Icon, type Tone} from './tones';
import {Words} from './Words';

interface PillProps extends Omit<SpringyProps, 'children'> {
  icon?: Icon;
  /** `sun` is for the screen's one main action. */
  tone?: Tone;
  big?: boolean;
}

/** A button with words. */
export function Pill({
  icon: Glyph,
  tone = 'quiet',
  big,
  style,
  ...rest
}: PillProps): ReactElement {
  const {face, ink} = useTone(rest.disabled ? 'quiet' : tone);
  return (
    <Springy {...rest} style={[styles.pill, big && styles.big, face, style]}>
      {Glyph && (
        <View style={rest.disabled && styles.dim}>
          <Glyph size={big ? 26 : 20} color={ink} strokeWidth={2.5} />
        </View>
      )}
      <Words
        variant="strong"
        color={ink}
        centered
        style={[
          styles.label,
          big && styles.bigLabel,
          rest.disabled && styles.dim,
        ]}>
        {rest.label}
      </Words>
    </Springy>
  );
}

const styles = StyleSheet.create({
  pill: {
    // When disabled, only its words dim, so the scenery never shows through.
    opacity: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: 26,
  },
  big: {minHeight: 62, borderRadius: 31, paddingHorizontal: SPACE.xl},
  dim: {opacity: 0.5},
  label: {flexShrink: 1},
  bigLabel: {fontSize: 22},
});
