import { createContext, use } from 'react';
import { durations } from '../theme';

export const ReducedMotionContext = createContext(false);

/** Returns the duration of a transition: zero while Reduce Motion is on. */
export function useTransitionMs(): number {
  return use(ReducedMotionContext) ? 0 : durations.transitionMs;
}
