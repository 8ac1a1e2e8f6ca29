import { createContext, use, type ReactNode } from 'react';

export type Overlays = {
  /** Shows a bottom sheet. Resolves with the value passed to `close`, or undefined if dismissed. */
  showSheet: <Value = never>(
    render: (close: (value?: Value) => void) => ReactNode,
  ) => Promise<Value | undefined>;
  showToast: (message: string) => void;
  /** Blocks input and shows `label` before `task` starts. `onProgress` takes 0 to 1. */
  runWithProgress: <Value>(
    label: string,
    task: (onProgress: (fraction: number) => void) => Promise<Value>,
  ) => Promise<Value>;
};

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('OverlayContext has no provider above this component');
  return overlays;
}
