import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ReducedMotionConfig, ReduceMotion} from 'react-native-reanimated';
import {useAppStore, useStored} from '../../hooks/useAppStore';
import {ComfortContext} from '../../hooks/useComfort';
import {CuesContext, type Cues} from '../../hooks/useCues';
import {useServices} from '../../hooks/useServices';
import {useSystemStillness} from '../../hooks/useSystemStillness';
import {chooseLanguage} from '../../i18n';

/** Applies the choices made in Settings to everything inside it. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const {i18n} = useTranslation();
  const {motion, highContrast, leftHanded, language} = useStored(
    state => state.preferences,
  );

  const systemStill = useSystemStillness();
  const reducedMotion =
    motion === 'system' ? systemStill : motion === 'reduced';
  const comfort = useMemo(
    () => ({reducedMotion, highContrast, leftHanded}),
    [reducedMotion, highContrast, leftHanded],
  );

  const cues = useMemo<Cues>(
    () => ({
      sound: name =>
        store.state.getState().preferences.sound && services.playSound(name),
      haptic: name =>
        store.state.getState().preferences.haptics && services.vibrate(name),
    }),
    [services, store],
  );

  useLayoutEffect(() => {
    const chosen = chooseLanguage(language, services.languages());
    if (chosen !== i18n.language) {
      void i18n.changeLanguage(chosen);
    }
  }, [i18n, language, services]);

  return (
    <ComfortContext value={comfort}>
      {motion !== 'system' && (
        <ReducedMotionConfig
          mode={reducedMotion ? ReduceMotion.Always : ReduceMotion.Never}
        />
      )}
      <CuesContext value={cues}>{children}</CuesContext>
    </ComfortContext>
  );
}
