import { type Context, createContext, use } from 'react';

/** A context that has no sensible default, and the hook that reads it. */
export function requiredContext<T>(name: string): [Context<T | undefined>, () => T] {
  const context = createContext<T | undefined>(undefined);
  function useValue(): T {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} is not provided`);
    return value;
  }
  return [context, useValue];
}
