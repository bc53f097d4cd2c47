import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../hooks/useAppStore';
import {useStoreRead} from '../../hooks/useStoreRead';
import {roomTeams} from '../../network/roomTeams';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {NotLoaded} from './NotLoaded';
import {NextSteps, Replay} from './summary/NextSteps';
import {storedOutcome} from './summary/outcome';
import {SummaryPage} from './summary/SummaryPage';

/** The summary of a stored game: one just played here, or one from the history. */
export function SummaryScreen({route}: ScreenProps<'Summary'>): ReactElement {
  const {gameId, profileIds, justPlayed} = route.params;
  const {t} = useTranslation();
  const screens = useScreens();
  const profiles = useStored(state => state.profiles);
  const teams = useStored(state => state.teams);
  const sides = useStoreRead(
    useCallback(
      store => Promise.all(profileIds.map(id => store.readGame(id, gameId))),
      [profileIds, gameId],
    ),
  );
  const records = sides.value?.flatMap(side => side?.record ?? []) ?? [];
  if (records.length === 0) {
    return <NotLoaded game={sides} />;
  }
  const outcome = storedOutcome(records, profiles, [...teams, ...roomTeams(t)]);
  const Actions = justPlayed ? NextSteps : Replay;
  return (
    <SummaryPage
      outcome={outcome}
      past={!justPlayed}
      actions={
        <Actions profileIds={profileIds} tangramId={outcome.game.tangramId} />
      }
      onHome={() => screens.popToTop()}
    />
  );
}
