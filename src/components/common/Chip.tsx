import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../../config/tokens';
import {ChosenMark} from './ChosenMark';
import {Springy, type SpringyProps} from './Springy';
import {useTone} from './tones';
import {Words} from './Words';

interface ChipProps extends SpringyProps {
  chosen: boolean;
  role?: 'radio' | 'checkbox';
}

/** One choice. It shows its label, or its children in the label's place. */
export function Chip({
  chosen,
  role = 'radio',
  style,
  children,
  ...rest
}: ChipProps): ReactElement {
  const {face, ink} = useTone(chosen ? 'lilac' : 'quiet');
  return (
    <Springy
      {...rest}
      role={role}
      aria-checked={chosen}
      style={[styles.chip, face, style]}>
      {children ?? (
        <Words variant="strong" color={ink} centered>
          {rest.label}
        </Words>
      )}
      {chosen && <ChosenMark />}
    </Springy>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
});
