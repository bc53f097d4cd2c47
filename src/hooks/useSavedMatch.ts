import {useEffect} from 'react';
import type {Match} from '../game';
import {MatchSaver} from '../storage/matchSaver';
import {useAppStore} from './useAppStore';

const savers = new WeakMap<Match, MatchSaver>();

/** Saves the match as it goes, for as long as any caller is mounted. */
export function useSavedMatch(match: Match): MatchSaver {
  const store = useAppStore();
  if (!savers.has(match)) {
    savers.set(match, new MatchSaver(match, store, Date.now));
  }
  const saver = savers.get(match)!;
  useEffect(() => saver.watch(), [saver]);
  return saver;
}
