import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {MAX_TEXT_SCALE, TYPE} from '../../config/tokens';
import {useSurfaceColors} from './surface';

export interface WordsProps extends TextProps {
  variant?: keyof typeof TYPE;
  /** Second-rank text. */
  soft?: boolean;
  centered?: boolean;
  color?: string;
}

/** All text: the app's font, in the colour that suits the surface beneath. */
export function Words({
  variant = 'body',
  soft,
  centered,
  color,
  style,
  ...rest
}: WordsProps): ReactElement {
  const colors = useSurfaceColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[
        styles[variant],
        centered && styles.centered,
        {color: color ?? (soft ? colors.soft : colors.text)},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({...TYPE, centered: {textAlign: 'center'}});
