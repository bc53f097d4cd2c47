import Award from 'lucide-react-native/icons/award';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {
  badgeStandings,
  latestBadges,
  nextBadge,
  type ProgressSummary,
} from '../../progress';
import {Card} from '../common/Card';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {BadgeMedal} from './BadgeMedal';
import {BadgeRow} from './BadgeRow';

interface BadgesCardProps {
  summary: ProgressSummary;
}

const SHELF_SIZE = 3;

export function BadgesCard({summary}: BadgesCardProps): ReactElement {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const standings = badgeStandings(summary);
  const earned = standings.filter(standing => standing.earned);
  const waiting = standings.filter(standing => !standing.earned);
  const next = nextBadge(standings);
  return (
    <Card icon={Award} title={t('progress.badges.title')}>
      {earned.length > 0 && (
        <View style={styles.shelf}>
          {latestBadges(summary.learning, SHELF_SIZE).map(badge => (
            <View key={badge.id} style={styles.place}>
              <BadgeMedal badge={badge} size={76} />
              <Words variant="caption" centered>
                {t(`progress.badges.names.${badge.id}`)}
              </Words>
            </View>
          ))}
        </View>
      )}
      {next && (
        <View style={styles.next}>
          <Words variant="caption" soft>
            {t('progress.badges.next')}
          </Words>
          <BadgeRow {...next} />
        </View>
      )}
      <Pill
        label={t('progress.badges.all', {
          done: earned.length,
          total: standings.length,
        })}
        onPress={() => setShowsAll(true)}
      />
      {showsAll && (
        <Dialog
          wide
          title={t('progress.badges.title')}
          onClose={() => setShowsAll(false)}>
          <View style={styles.all}>
            {[...earned, ...waiting].map(standing => (
              <View key={standing.badge.id} style={styles.entry}>
                <BadgeRow {...standing} />
              </View>
            ))}
          </View>
          <Pill label={t('common.done')} onPress={() => setShowsAll(false)} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shelf: {flexDirection: 'row', gap: SPACE.xs},
  place: {flex: 1, alignItems: 'center', gap: SPACE.xs},
  all: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.md,
    columnGap: SPACE.xl,
  },
  entry: {flexBasis: 250, flexGrow: 1},
  next: {gap: SPACE.xs},
});
