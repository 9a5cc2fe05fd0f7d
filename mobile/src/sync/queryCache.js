import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';

const STALE_TIME_MS = 5000;
const STORAGE_PREFIX = 'query';

/** Returns the name under which the persister stores a query. */
export const getStoredQueryName = ({queryHash}) =>
  `${STORAGE_PREFIX}-${queryHash}`;

// The system's view of the network can be wrong, so it never blocks a request.
export const createQueryClient = persister =>
  new QueryClient({
    defaultOptions: {
      queries: {
        persister,
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });

/** Returns a query client whose queries persist in `store` and never expire. */
export const createQueryCache = store => {
  const persister = createQueryPersister({
    storage: {
      getItem: store.readValue,
      setItem: store.writeValue,
      removeItem: name => store.removeValues([name]),
    },
    // The store already converts to and from JSON.
    serialize: query => query,
    deserialize: query => query,
    prefix: STORAGE_PREFIX,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });

  return {queryClient: createQueryClient(persister.persisterFn), persister};
};
