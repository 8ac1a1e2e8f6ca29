import { createContext, use } from 'react';

export const NowContext = createContext(new Date(0));

/** Returns the current time, updated every minute and on return to the foreground. */
export function useNow(): Date {
  return use(NowContext);
}
