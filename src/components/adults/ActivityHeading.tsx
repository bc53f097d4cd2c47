import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Activity} from '../../services/classroom';
import type {Skill} from '../../types/profile';
import {Words} from '../common/Words';
import {activityScope} from './wording';

const SIGN_FILLS: Record<Skill, string> = {
  add: COLORS.mint,
  sub: COLORS.sky,
  mul: COLORS.coral,
  div: COLORS.lilac,
};

interface ActivityHeadingProps {
  activity: Activity;
  /** A further line. */
  children?: ReactNode;
}

/** An activity's sign, skill, length and range. */
export function ActivityHeading({
  activity,
  children,
}: ActivityHeadingProps): ReactElement {
  const {t} = useTranslation();
  const {skill} = activity;
  return (
    <View style={styles.row}>
      <View
        aria-hidden
        style={[styles.sign, {backgroundColor: SIGN_FILLS[skill]}]}>
        <Words variant="hero" color={COLORS.ink} allowFontScaling={false}>
          {t(`common.signs.${skill}`)}
        </Words>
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
  sign: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {flexShrink: 1, gap: 2},
});
