import {createContext, useContext} from 'react';
import type {HapticName, SoundName} from '../services/device';

/** Sound and haptics, each silent when switched off in Settings. */
export interface Cues {
  sound(name: SoundName): void;
  haptic(name: HapticName): void;
}

// Silent until the preferences are read.
export const CuesContext = createContext<Cues>({sound() {}, haptic() {}});

export function useCues(): Cues {
  return useContext(CuesContext);
}
