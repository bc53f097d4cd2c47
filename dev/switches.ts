/**
 * The preview's switches. They live in localStorage, so the panel and every
 * device, in a frame or in a tab of its own, see the same values.
 */
export interface Switch<Value extends string = string> {
  key: string;
  /** The first is the default. */
  values: readonly Value[];
  get(): Value;
  set(value: Value): void;
  /** Hears changes made from another frame or tab. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function defineSwitch<const Value extends string>(
  name: string,
  values: readonly Value[],
): Switch<Value> {
  const key = `switch:${name}`;
  const get = (): Value =>
    values.find(value => value === localStorage.getItem(key)) ?? values[0];
  return {
    key,
    values,
    get,
    set: value => localStorage.setItem(key, value),
    subscribe(listener) {
      const hear = (event: StorageEvent): void => {
        if (event.key === key) {
          listener(get());
        }
      };
      addEventListener('storage', hear);
      return () => removeEventListener('storage', hear);
    },
  };
}

/** `none` gives the app what a phone has, and is read when a device starts. */
const PROVIDER_STATES = [
  'none',
  'working',
  'slow',
  'offline',
  'refuse',
] as const;
export type ProviderState = (typeof PROVIDER_STATES)[number];

export const cloudSwitch = defineSwitch('cloud', PROVIDER_STATES);
export const classroomSwitch = defineSwitch('classroom', PROVIDER_STATES);

export function wifiSwitch(
  device: string,
): Switch<'on' | 'off' | 'no discovery' | 'refused'> {
  return defineSwitch(`wifi:${device}`, [
    'on',
    'off',
    'no discovery',
    'refused',
  ]);
}
