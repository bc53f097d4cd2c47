import type {ReactElement} from 'react';
import type {Match} from '../../game';
import {useBackButton} from '../../hooks/useBackButton';
import {useMatchState} from '../../hooks/useMatchState';
import {useSavedMatch} from '../../hooks/useSavedMatch';
import {liveOutcome} from './summary/outcome';
import {SummaryPage, type SummaryPageProps} from './summary/SummaryPage';

interface MatchSummaryProps extends Pick<
  SummaryPageProps,
  'inRoom' | 'notice' | 'actions' | 'onHome'
> {
  match: Match;
}

/** The summary of a match that may still be going on for others. */
export function MatchSummary({
  match,
  ...page
}: MatchSummaryProps): ReactElement {
  const state = useMatchState(match, whole => whole);
  useSavedMatch(match);
  useBackButton(page.onHome);
  return (
    <SummaryPage
      outcome={liveOutcome(state, match.profileIds)}
      onBack={page.onHome}
      {...page}
    />
  );
}
