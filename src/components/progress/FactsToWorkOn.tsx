import Sprout from 'lucide-react-native/icons/sprout';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FACTS_TO_WORK_ON} from '../../config/progress';
import {RADIUS, SPACE} from '../../config/tokens';
import {spokenFact, writtenStep} from '../../i18n/mathWords';
import {type Learning, type MissedFact, mostMissedFacts} from '../../progress';
import {factKey, resultOf} from '../../questions';
import type {Fact} from '../../types/question';
import {Card} from '../common/Card';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {FactDialog} from './FactDialog';

interface FactTileProps extends MissedFact {
  onPress(): void;
}

function FactTile({fact, misses, onPress}: FactTileProps): ReactElement {
  const {t} = useTranslation();
  const {face} = useTone('quiet');
  const sentence = `${writtenStep(t, fact)} =\u00A0${resultOf(fact)}`;
  return (
    <Springy
      label={t('progress.work.label', {
        fact: spokenFact(t, fact),
        count: misses,
      })}
      onPress={onPress}
      style={[styles.tile, face]}>
      <Words variant="heading" centered>
        {sentence}
      </Words>
      <Words variant="caption" soft>
        {t('progress.work.misses', {count: misses})}
      </Words>
    </Springy>
  );
}

interface FactsToWorkOnProps {
  learning: Learning;
}

export function FactsToWorkOn({learning}: FactsToWorkOnProps): ReactElement {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<Fact>();
  const facts = mostMissedFacts([learning], FACTS_TO_WORK_ON);
  return (
    <Card paper icon={Sprout} title={t('progress.work.title')}>
      <Words variant="caption" soft>
        {t(facts.length > 0 ? 'progress.work.about' : 'progress.work.none')}
      </Words>
      {facts.length > 0 && (
        <View style={styles.tiles}>
          {facts.map(missed => (
            <FactTile
              key={factKey(missed.fact)}
              {...missed}
              onPress={() => setOpened(missed.fact)}
            />
          ))}
        </View>
      )}
      {opened && (
        <FactDialog fact={opened} onClose={() => setOpened(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  tile: {
    flexGrow: 1,
    flexBasis: 136,
    justifyContent: 'center',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
