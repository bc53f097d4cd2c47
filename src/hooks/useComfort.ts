import {createContext, useContext} from 'react';

export interface Comfort {
  reducedMotion: boolean;
  highContrast: boolean;
  leftHanded: boolean;
}

// The default serves the screens that show before the preferences are read.
export const ComfortContext = createContext<Comfort>({
  reducedMotion: true,
  highContrast: false,
  leftHanded: false,
});

export function useComfort(): Comfort {
  return useContext(ComfortContext);
}
