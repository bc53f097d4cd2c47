import {useStartGame} from './useStartGame';

/** Leads a child to the picker, or first to the game they left unfinished. */
export function useStartSolo(): (profileId: string) => void {
  const startGame = useStartGame();
  return id => startGame({name: 'Picker', params: {profileIds: [id]}});
}
