import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {Skill} from '../../types/profile';
import {SIGN_PATHS} from './signPaths';

export const SKILL_COLORS: Record<Skill, string> = {
  add: COLORS.sky,
  sub: COLORS.coral,
  mul: COLORS.lilac,
  div: COLORS.mint,
};

interface SkillSignProps {
  skill: Skill;
  size: number;
}

/** A sign as an icon. It is drawn, because on its own the font's "·" is a speck. */
export function SkillSign({skill, size}: SkillSignProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={SIGN_PATHS[t(`common.signs.${skill}`)]}
        fill={COLORS.ink}
        stroke={COLORS.ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
