import {useCallback} from 'react';
import {entrantOf, type Entrant} from '../network/lobby';
import {useStoreRead, type Loaded} from './useStoreRead';

/** This device's players as a room sees them, opened so that a game can save. */
export function useEntrants(profileIds: readonly string[]): Loaded<Entrant[]> {
  return useStoreRead(
    useCallback(
      async store => {
        await Promise.all(profileIds.map(id => store.openPlayer(id)));
        const {profiles, teams} = store.state.getState();
        return profileIds
          .flatMap(id => profiles.filter(profile => profile.id === id))
          .map(profile => entrantOf(profile, teams));
      },
      [profileIds],
    ),
  );
}
