import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {useTotalScore} from '../../hooks/useAppStore';
import {usePlayer} from '../../hooks/usePlayer';
import type {Profile} from '../../types/profile';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Columns, useTwoColumns} from '../layout/Columns';
import {AccuracyCard} from './AccuracyCard';
import {BadgesCard} from './BadgesCard';
import {DaysCard} from './DaysCard';
import {FactGridCard} from './FactGridCard';
import {FactsToWorkOn} from './FactsToWorkOn';
import {PastGamesCard} from './PastGamesCard';
import {PlayerCard} from './PlayerCard';
import {StepNotice} from './StepNotice';
import {Unready} from './Unready';

interface ProfileSectionsProps {
  profile: Profile;
}

/** The child's part first, then what an adult reads. */
export function ProfileSections({profile}: ProfileSectionsProps): ReactElement {
  const {t} = useTranslation();
  const short = useTotalScore(profile.id) === 0;
  const beside = useTwoColumns({short});
  const player = usePlayer(profile.id);
  // The Play button does not wait for the charts below it to be drawn.
  const summary = useDeferredValue(player.value?.summary ?? null, null);
  const learning = summary?.totals.games ? summary.learning : undefined;
  const history = learning && (
    <>
      <DaysCard learning={learning} />
      <PastGamesCard profileId={profile.id} />
    </>
  );
  return (
    <Columns
      short={short}
      first={
        <>
          <PlayerCard profile={profile} player={player} />
          {summary && <BadgesCard summary={summary} />}
          {beside && history}
        </>
      }
      second={
        <>
          <Unready read={player} failure={t('progress.unreadable')} />
          {summary && !learning && (
            <Card>
              <EmptyState
                title={t('progress.empty.title')}
                message={t('progress.empty.message')}
                pose="greet"
              />
            </Card>
          )}
          {learning && (
            <>
              <StepNotice profile={profile} learning={learning} />
              <AccuracyCard games={learning.recentGames} />
              <FactsToWorkOn learning={learning} />
              <FactGridCard memory={learning.memory} skills={profile.skills} />
            </>
          )}
          {!beside && history}
        </>
      }
    />
  );
}
