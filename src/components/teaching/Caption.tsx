import type {ReactElement} from 'react';
import {COLORS} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import {Words} from '../common/Words';

interface CaptionProps {
  /** From `captionLine`. */
  line: number;
  soft?: boolean;
  children: string;
}

/** The height of a line of text that goes with a picture of this size. */
export function captionLine({width, height}: Size): number {
  return Math.round(Math.max(19, Math.min(32, height / 6, width / 16)));
}

/** Sized by its picture, whose box cannot grow with the system's text size. */
export function Caption({line, soft, children}: CaptionProps): ReactElement {
  return (
    <Words
      variant={soft ? 'body' : 'strong'}
      allowFontScaling={false}
      color={COLORS.ink}
      style={{fontSize: line * (soft ? 0.74 : 0.84), lineHeight: line}}>
      {children}
    </Words>
  );
}
