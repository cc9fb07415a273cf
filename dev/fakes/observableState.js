/** Immutable state with the `subscribe` and `getState` that `useSyncExternalStore` takes. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
