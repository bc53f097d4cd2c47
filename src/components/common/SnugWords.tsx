import type {ReactElement} from 'react';
import {TYPE} from '../../config/tokens';
import {fitWords} from './fitWords';
import {Words, type WordsProps} from './Words';

interface SnugWordsProps extends WordsProps {
  /** The width that the longest word must fit. */
  room: number;
  /** In place of the variant's own. */
  size?: number;
  children: string;
}

/** Text in a narrow place. It shrinks before it breaks a word. */
export function SnugWords({
  room,
  variant = 'body',
  size = TYPE[variant].fontSize,
  style,
  ...rest
}: SnugWordsProps): ReactElement {
  const {fontSize, mostScale} = fitWords(rest.children, size, room);
  return (
    <Words
      {...rest}
      variant={variant}
      maxFontSizeMultiplier={mostScale}
      style={[style, {fontSize, maxWidth: room}]}
    />
  );
}
