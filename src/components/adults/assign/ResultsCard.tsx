import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isComplete} from '../../../classroom/attempts';
import type {Attempt} from '../../../classroom/rows';
import {useAttempts} from '../../../hooks/useAttempts';
import {useFormats} from '../../../hooks/useFormats';
import {useProfilesByName} from '../../../hooks/useProfilesByName';
import {accuracyOf, sumTallies} from '../../../progress';
import {Card} from '../../common/Card';
import {Words} from '../../common/Words';
import {Unready} from '../../progress/Unready';
import {Figures} from '../Figures';
import {NameList} from '../NameList';
import {PupilRow} from '../PupilRow';
import {attemptResult} from '../wording';

interface ResultsProps {
  attempts: ReadonlyMap<string, Attempt>;
}

/** In the order of their names: children are never ranked. */
function Results({attempts}: ResultsProps): ReactElement {
  const {t} = useTranslation();
  const {percent, dateAndTime} = useFormats();
  const profiles = useProfilesByName();
  const all = [...attempts.values()];
  const accuracy = accuracyOf(sumTallies(all));
  if (accuracy === undefined) {
    return <Words soft>{t('adults.results.none')}</Words>;
  }
  const finished = all.filter(isComplete).length;
  const standing = (attempt: Attempt): string =>
    isComplete(attempt)
      ? t('adults.results.finishedAt', {
          when: dateAndTime.format(new Date(attempt.updatedAt)),
        })
      : t('adults.results.toGo', {
          count: attempt.questionCount - attempt.answered,
        });
  return (
    <>
      <Figures
        figures={[
          {
            label: t('adults.results.finished', {count: finished}),
            value: String(finished),
          },
          {
            label: t('adults.results.underWay'),
            value: String(all.length - finished),
          },
          {label: t('adults.accuracy'), value: percent.format(accuracy)},
        ]}
      />
      <View>
        {profiles.map(profile => {
          const attempt = attempts.get(profile.id);
          return (
            attempt && (
              <PupilRow
                key={profile.id}
                profile={profile}
                detail={standing(attempt)}
                figure={attemptResult(t, attempt)}
              />
            )
          );
        })}
      </View>
      <NameList
        title={t('adults.results.notStarted')}
        profiles={profiles.filter(({id}) => !attempts.has(id))}
      />
    </>
  );
}

interface ResultsCardProps {
  activityId: string;
}

export function ResultsCard({activityId}: ResultsCardProps): ReactElement {
  const {t} = useTranslation();
  const attempts = useAttempts(activityId);
  return (
    <Card paper icon={ListChecks} title={t('adults.results.here')}>
      <Unready read={attempts} failure={t('adults.unreadable')} />
      {attempts.value && <Results attempts={attempts.value} />}
    </Card>
  );
}
