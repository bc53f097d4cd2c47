import type {TFunction} from 'i18next';
import {teamNameOf} from '../../../network/roomTeams';
import {hasWon, type Outcome} from './outcome';

/** The winner, the team result, or a kind word where there is neither. */
export function headlineOf(
  t: TFunction,
  {game, results, teams, ownIds, stickers}: Outcome,
): string {
  const winners = results.filter(({participant}) => hasWon(game, participant));
  if (winners.length === 0) {
    return t(
      stickers.length > 0 ? 'game.summary.solved' : 'game.summary.practised',
    );
  }
  if (game.mode !== 'teamCoop') {
    const [{who}] = winners;
    return who
      ? t('game.summary.playerWins', {name: who.name})
      : t('game.summary.friendWins');
  }
  const team = teams.find(({id}) => id === game.winnerId);
  if (team) {
    return t('game.summary.teamWins', {team: teamNameOf(t, team)});
  }
  const isOwnTeam = winners.some(({participant}) =>
    ownIds.includes(participant.profileId),
  );
  return t(
    isOwnTeam ? 'game.summary.ownTeamWins' : 'game.summary.otherTeamWins',
  );
}
