/** Holds a state outside React, in the shape that useSyncExternalStore reads. */
export const createObservable = initialState => {
  let state = initialState;
  const listeners = new Set();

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
};
