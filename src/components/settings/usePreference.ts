import {useAppStore, useStored} from '../../hooks/useAppStore';
import type {Preferences} from '../../types/preferences';

interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** One preference, as the props of the control that changes it. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Binding<Preferences[Name]> {
  const store = useAppStore();
  return {
    value: useStored(state => state.preferences[name]),
    onChange: value => store.setPreferences({[name]: value}),
  };
}
