/** Resolves after pending state has been drawn, so that progress shows before a long calculation. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
