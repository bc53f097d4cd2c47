import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {
  COLORS,
  FONTS,
  MAX_TEXT_SCALE,
  RADIUS,
  SPACE,
} from '../../config/tokens';
import {Field, type FieldProps} from './Field';

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: FieldProps & TextInputProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={COLORS.inkSoft}
        {...input}
        style={[styles.input, error ? styles.wrong : undefined, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: COLORS.inkSoft,
    backgroundColor: COLORS.white,
    color: COLORS.ink,
    fontFamily: FONTS.regular,
    fontSize: 20,
  },
  wrong: {borderColor: COLORS.berry},
});
