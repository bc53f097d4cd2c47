import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../config/tokens';
import {Springy, type SpringyProps} from './Springy';
import {useTone, type Icon, type Tone} from './tones';

interface RoundButtonProps extends Omit<SpringyProps, 'children'> {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

/** A button with an icon alone; its label is spoken, not shown. */
export function RoundButton({
  icon: Glyph,
  tone = 'quiet',
  size = TOUCH_SIZE,
  style,
  ...rest
}: RoundButtonProps): ReactElement {
  const {face, ink} = useTone(rest.disabled ? 'quiet' : tone);
  return (
    <Springy
      {...rest}
      style={[
        styles.round,
        {width: size, height: size, borderRadius: size / 2},
        face,
        style,
      ]}>
      <Glyph size={size / 2} color={ink} strokeWidth={2.5} />
    </Springy>
  );
}

const styles = StyleSheet.create({
  round: {alignItems: 'center', justifyContent: 'center'},
});
