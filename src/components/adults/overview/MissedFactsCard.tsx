import Sprout from 'lucide-react-native/icons/sprout';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CLASS_MISSED_FACTS} from '../../../config/classroom';
import {RADIUS, SPACE} from '../../../config/tokens';
import {spokenFact, writtenStep} from '../../../i18n/mathWords';
import {
  mostMissedFacts,
  type MissedFact,
  type ProgressSummary,
} from '../../../progress';
import {factKey, resultOf} from '../../../questions';
import type {Fact} from '../../../types/question';
import {Card} from '../../common/Card';
import {Springy} from '../../common/Springy';
import {useTone} from '../../common/tones';
import {Words} from '../../common/Words';
import {FactDialog} from '../../progress/FactDialog';

interface FactRowProps extends MissedFact {
  onPress(): void;
}

function FactRow({fact, misses, players, onPress}: FactRowProps): ReactNode {
  const {t} = useTranslation();
  const {face} = useTone('quiet');
  const note = [
    t('progress.work.misses', {count: misses}),
    t('adults.facts.pupils', {count: players}),
  ].join(' · ');
  return (
    <Springy
      label={`${spokenFact(t, fact)} ${note}`}
      onPress={onPress}
      style={[styles.row, face]}>
      <Words variant="heading">
        {writtenStep(t, fact)} = {resultOf(fact)}
      </Words>
      <Words variant="caption" soft>
        {note}
      </Words>
    </Springy>
  );
}

interface MissedFactsCardProps {
  summaries: Record<string, ProgressSummary>;
}

/** What the class as a whole should go over. It names no child. */
export function MissedFactsCard({summaries}: MissedFactsCardProps): ReactNode {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<Fact>();
  const rows = mostMissedFacts(
    Object.values(summaries).map(({learning}) => learning),
    CLASS_MISSED_FACTS,
  ).map(missed => (
    <FactRow
      key={factKey(missed.fact)}
      {...missed}
      onPress={() => setOpened(missed.fact)}
    />
  ));
  return (
    rows.length > 0 && (
      <Card paper icon={Sprout} title={t('adults.facts.title')}>
        <Words variant="caption" soft>
          {t('adults.facts.about')}
        </Words>
        <View style={styles.rows}>{rows}</View>
        {opened && (
          <FactDialog fact={opened} onClose={() => setOpened(undefined)} />
        )}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  rows: {gap: SPACE.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
