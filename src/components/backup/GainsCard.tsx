import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFormats} from '../../hooks/useFormats';
import type {RestoreGains} from '../../storage';
import {CatCard} from '../common/CatCard';
import {Notice} from '../common/Notice';
import {Words} from '../common/Words';

interface GainsCardProps {
  createdAt: string;
  gains: RestoreGains;
  hasChoices: boolean;
}

const FIGURES = ['players', 'games', 'answers', 'stickers'] as const;
const SENTENCES = ['edits', 'teams', 'activities', 'results'] as const;

/** A backup may be last year's. */
const WITH_YEAR = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

export function GainsCard({
  createdAt,
  gains,
  hasChoices,
}: GainsCardProps): ReactElement {
  const {t, i18n} = useTranslation();
  const formats = useFormats();
  // With choices below, the figures stay put so that nothing moves under a finger.
  const isNothingNew = !hasChoices && !Object.values(gains).some(Boolean);
  return (
    <CatCard paper title={t('backup.preview.adds')} icon={ArchiveRestore}>
      {isNothingNew ? (
        <Notice
          kind="good"
          icon={CircleCheck}
          message={t('backup.preview.nothingNew')}
        />
      ) : (
        <View role="list" style={styles.figures}>
          {FIGURES.map(figure => (
            <View key={figure} accessible role="listitem" style={styles.figure}>
              <Words variant="title" color={COLORS.violet}>
                {formats.number.format(gains[figure])}
              </Words>
              <Words variant="caption" centered>
                {t(`backup.preview.${figure}`, {count: gains[figure]})}
              </Words>
            </View>
          ))}
        </View>
      )}
      {SENTENCES.filter(gain => gains[gain] > 0).map(gain => (
        <Words key={gain}>
          {t(`backup.preview.${gain}`, {count: gains[gain]})}
        </Words>
      ))}
      <Words variant="caption" soft>
        {t('backup.preview.madeAt', {
          when: new Date(createdAt).toLocaleString(i18n.language, WITH_YEAR),
        })}
      </Words>
    </CatCard>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paperShade,
  },
});
