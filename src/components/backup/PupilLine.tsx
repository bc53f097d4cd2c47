import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import type {PupilInBackup} from '../../storage';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';

interface PupilLineProps {
  pupil: PupilInBackup;
}

function changesTo({standing, news}: PupilInBackup, t: TFunction): string[] {
  const count = news.game;
  if (standing !== 'here') {
    return [
      count > 0
        ? t('backup.preview.new', {count})
        : t('backup.preview.newWithoutGames'),
    ];
  }
  const changes = news.profile > 0 ? [t('backup.preview.profileChanges')] : [];
  if (count > 0) {
    changes.push(t('backup.preview.more', {count}));
  } else if (news.log + news.sticker > 0) {
    changes.push(t('backup.preview.moreDetail'));
  }
  if (news.attempt > 0) {
    changes.push(t('backup.preview.moreResults'));
  }
  return changes;
}

/** What a restore would change for one pupil. */
export function PupilLine({pupil}: PupilLineProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.line}>
      <Portrait avatar={pupil.profile.avatar} size={44} />
      <View style={styles.words}>
        <Words variant="strong">{pupil.profile.name}</Words>
        {changesTo(pupil, t).map(change => (
          <Words key={change} variant="caption" color={COLORS.leaf}>
            {change}
          </Words>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: {flex: 1},
});
