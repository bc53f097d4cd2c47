import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {COLORS} from '../../config/tokens';
import {Words} from '../common/Words';

const LETTER_COLORS = [
  COLORS.sun,
  COLORS.coral,
  COLORS.mint,
  COLORS.sky,
  COLORS.lilac,
];

interface WordmarkProps {
  size: number;
}

export function Wordmark({size}: WordmarkProps): ReactElement {
  const name = useTranslation().t('common.appName');
  const lettering = {
    variant: 'hero',
    maxFontSizeMultiplier: 1,
    style: {fontSize: size},
  } as const;
  return (
    <Words {...lettering} role="heading" aria-level={1}>
      {[...name].map((letter, position) => (
        <Words
          {...lettering}
          key={position}
          color={LETTER_COLORS[position % LETTER_COLORS.length]}>
          {letter}
        </Words>
      ))}
    </Words>
  );
}
