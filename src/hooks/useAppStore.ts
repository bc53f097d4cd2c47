import {useStore} from 'zustand';
import type {AppStore, StoreState} from '../storage';
import type {Profile} from '../types/profile';
import {requiredContext} from './requiredContext';

export const [AppStoreContext, useAppStore] =
  requiredContext<AppStore>('AppStore');

/** The selector must return something from the state, never a new object. */
export function useStored<T>(selector: (state: StoreState) => T): T {
  return useStore(useAppStore().state, selector);
}

export function useProfile(id: string | undefined): Profile | undefined {
  return useStored(state => state.profiles.find(profile => profile.id === id));
}

export function useTotalScore(id: string): number {
  return useStored(state => state.totals[id]?.score ?? 0);
}
