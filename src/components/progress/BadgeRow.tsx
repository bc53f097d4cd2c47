import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import type {BadgeStanding} from '../../progress';
import {Meter} from '../common/Meter';
import {Words} from '../common/Words';
import {BadgeMedal} from './BadgeMedal';

/** A badge, what it is for, and how far along it is if not yet earned. */
export function BadgeRow({badge, earned, count}: BadgeStanding): ReactElement {
  const {t} = useTranslation();
  const {id, measure, target} = badge;
  const name = t(`progress.badges.names.${id}`);
  const task = t(`progress.badges.tasks.${measure}`, {count: target});
  const label = earned
    ? t('progress.badges.earned', {name, task})
    : t('progress.badges.waiting', {name, task, done: count, total: target});
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <BadgeMedal badge={badge} size={64} waiting={!earned} />
      <View style={styles.words}>
        <Words variant="strong">{name}</Words>
        <Words variant="caption" soft>
          {task}
        </Words>
        {!earned && (
          <View style={styles.progress}>
            <Meter share={count / target} style={styles.meter} />
            <Words variant="caption" soft>
              {t('progress.outOf', {done: count, total: target})}
            </Words>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  words: {flex: 1, gap: 2},
  progress: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  meter: {flex: 1},
});
