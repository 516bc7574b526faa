import { createContext, useContext, type Context } from 'react';

/** A context, and a hook that reads it and throws outside its provider. */
export const requiredContext = <Value>(provider: string): [Context<Value | null>, () => Value] => {
  const context = createContext<Value | null>(null);
  const useValue = (): Value => {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`This hook must be used inside ${provider}`);
    }
    return value;
  };
  return [context, useValue];
};
