import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FONTS} from '../../config/tokens';
import type {FieldProps} from './Field';
import {TextField} from './TextField';

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** For a code that a child copies from the board or from another screen. */
export function CodeField({
  onChange,
  onSubmit,
  ...field
}: CodeFieldProps): ReactElement {
  return (
    <TextField
      {...field}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      spellCheck={false}
      enterKeyHint="go"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.bold,
    fontSize: 28,
    letterSpacing: 2,
    textAlign: 'center',
  },
});
