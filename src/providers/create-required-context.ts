import { type Context, createContext, use } from 'react';

/** Returns a context, and a hook that throws when no provider is mounted above its caller. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useRequiredValue];
}
