export type Phone = 'android' | 'ios';

export const PHONES: Phone[] = ['android', 'ios'];

/**
 * Loads fresh modules on a phone with the given native modules. Each library's
 * own JavaScript then runs for real, between the adapter and these.
 */
export function startPhone(os: Phone, modules: Record<string, object>) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  for (const [name, module] of Object.entries(modules)) {
    reactNative.NativeModules[name] = {
      addListener() {},
      removeListeners() {},
      ...module,
    };
  }
  return reactNative;
}

export const settle = () => new Promise(resolve => setTimeout(resolve));
