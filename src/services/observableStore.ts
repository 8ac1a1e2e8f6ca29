/** A value with subscribers, in the shape that React's `useSyncExternalStore` takes. */
export type ObservableStore<State> = {
  getState: () => State;
  setState: (state: State) => void;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

export function createObservableStore<State>(initialState: State): ObservableStore<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: nextState => {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
