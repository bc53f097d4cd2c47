import type {TFunction} from 'i18next';
import {TEAM_COLORS} from '../config/teams';
import type {GameTeam} from '../game';
import {derivedId} from '../utils/ids';

/** Six players make three pairs at most. Their ids are the same on every device. */
const BUILT_IN = (['red', 'blue', 'green'] as const).map(key => ({
  key,
  id: derivedId('roomTeam', key),
}));

/** The teams that every room has, for children who bring none. */
export function roomTeams(t: TFunction): GameTeam[] {
  return BUILT_IN.map(({key, id}) => ({
    id,
    name: t(`together.teams.${key}`),
    color: TEAM_COLORS[key],
  }));
}

/** A built-in team arrives with the host's name for it, and is shown by this device's. */
export function teamNameOf(t: TFunction, team: GameTeam): string {
  const key = BUILT_IN.find(({id}) => id === team.id)?.key;
  return key ? t(`together.teams.${key}`) : team.name;
}
