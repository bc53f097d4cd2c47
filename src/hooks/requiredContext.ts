import {createContext, useContext, type Context} from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function requiredContext<T>(
  name: string,
): [Context<T | undefined>, () => T] {
  const context = createContext<T | undefined>(undefined);
  function useRequired(): T {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`${name} is read outside its provider`);
    }
    return value;
  }
  return [context, useRequired];
}
