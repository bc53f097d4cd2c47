import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdultGate} from '../../hooks/useAdultGate';
import {useAppStore} from '../../hooks/useAppStore';
import {type Learning, suggestStep} from '../../progress';
import type {Profile} from '../../types/profile';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';

interface StepNoticeProps {
  profile: Profile;
  learning: Learning;
}

function levelFigures({name, difficulty, rangeMin, rangeMax}: Profile) {
  return {name, difficulty, rangeMin, rangeMax};
}

/** Offers an easier or harder level. Only an adult's tap applies it. */
export function StepNotice({
  profile,
  learning,
}: StepNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const store = useAppStore();
  const asAdult = useAdultGate();
  const [taken, setTaken] = useState(false);
  const suggestion = suggestStep(profile, learning);
  if (!suggestion) {
    return taken ? (
      <Notice
        kind="good"
        icon={Check}
        message={t('progress.step.taken', levelFigures(profile))}
      />
    ) : null;
  }
  const {direction, change, correct, answered} = suggestion;
  const changed = {...profile, ...change};
  const accept = () => {
    store.saveProfile(changed);
    setTaken(true);
  };
  return (
    <Notice
      icon={direction === 'up' ? TrendingUp : Lightbulb}
      message={t(`progress.step.${direction}`, {
        name: profile.name,
        correct,
        answered,
      })}>
      <Pill
        tone="mint"
        label={t(
          'difficulty' in change
            ? 'progress.step.difficulty'
            : 'progress.step.range',
          levelFigures(changed),
        )}
        onPress={() => asAdult(accept)}
      />
    </Notice>
  );
}
