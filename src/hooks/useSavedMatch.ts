import {useEffect} from 'react';
import type {Match} from '../game';
import {MatchSaver} from '../storage/matchSaver';
import {useAppStore} from './useAppStore';

const savers = new WeakMap<Match, MatchSaver>();

/** Saves the match as it goes, for as long as any caller is mounted. */
export function useSavedMatch(match: Match): MatchSaver {
  const store = useAppStore();
  const saver = savers.get(match) ?? new MatchSaver(match, store, Date.now);
  savers.set(match, saver);
  useEffect(() => saver.watch(), [saver]);
  return saver;
}
