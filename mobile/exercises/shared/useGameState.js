import {useState, useSyncExternalStore} from 'react';

import {createObservable} from '../../src/storage/observable';

/**
 * Returns [state, store]. Touches can arrive faster than React renders, so
 * their handlers read `store.getState()` and not the rendered `state`.
 */
export const useGameState = createInitialState => {
  const [store] = useState(() => createObservable(createInitialState()));
  return [useSyncExternalStore(store.subscribe, store.getState), store];
};
