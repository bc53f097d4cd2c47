import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Activity} from '../../services/classroom';
import type {Skill} from '../../types/profile';
import {SKILL_COLORS, SkillSign} from '../common/SkillSign';
import {Words} from '../common/Words';
import {activityScope} from './wording';

/** A small sum, because × on its own looks like a button that closes something. */
const OPERANDS: Record<Skill, number[]> = {
  add: [3, 4],
  sub: [7, 2],
  mul: [2, 3],
  div: [8, 2],
};

interface ActivityHeadingProps {
  activity: Activity;
  /** A further line. */
  children?: ReactNode;
}

/** An activity's skill, length and range. */
export function ActivityHeading({
  activity,
  children,
}: ActivityHeadingProps): ReactElement {
  const {t} = useTranslation();
  const {skill} = activity;
  const [before, after] = OPERANDS[skill].map(operand => (
    <Words variant="heading" color={COLORS.ink} allowFontScaling={false}>
      {operand}
    </Words>
  ));
  return (
    <View style={styles.row}>
      <View
        aria-hidden
        style={[styles.emblem, {backgroundColor: SKILL_COLORS[skill]}]}>
        {before}
        <SkillSign skill={skill} size={15} />
        {after}
      </View>
      <View style={styles.words}>
        <Words variant="heading">{t(`common.skills.${skill}`)}</Words>
        <Words soft>{activityScope(t, activity)}</Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  emblem: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {flexShrink: 1, gap: 2},
});
