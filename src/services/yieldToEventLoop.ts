/** Lets pending renders and touches run between the steps of a long calculation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
