import { useRef, useState } from 'react';
import { waitForPaint } from './waitForPaint';

/** Wraps an asynchronous action so that a double tap runs it once and `isBusy` shows first. */
export function useBusyAction(action: () => Promise<unknown>): {
  run: () => void;
  isBusy: boolean;
} {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function run(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    void waitForPaint()
      .then(action)
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { run, isBusy };
}
