import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../../config/tokens';
import {Springy, type SpringyProps} from '../common/Springy';
import {useTone, type Icon, type Tone} from '../common/tones';
import {Words} from '../common/Words';

interface AnswerKeyProps extends Pick<SpringyProps, 'silent' | 'untouchable'> {
  /** Shown unless there is an icon, and handed to `onPress`. */
  value: string;
  label?: string;
  icon?: Icon;
  tone: Tone;
  /** Already as large as the key allows, so it ignores the system's text size. */
  fontSize: number;
  onPress(value: string): void;
}

export const AnswerKey = memo(function Key({
  value,
  label = value,
  icon: Glyph,
  tone,
  fontSize,
  onPress,
  ...manner
}: AnswerKeyProps): ReactElement {
  const {face, ink} = useTone(tone);
  return (
    <Springy
      {...manner}
      label={label}
      onPress={() => onPress(value)}
      style={[styles.key, face]}>
      {Glyph ? (
        <Glyph size={fontSize} color={ink} strokeWidth={2.75} />
      ) : (
        <Words
          variant="hero"
          color={ink}
          allowFontScaling={false}
          selectable={false}
          style={{fontSize}}>
          {value}
        </Words>
      )}
    </Springy>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
