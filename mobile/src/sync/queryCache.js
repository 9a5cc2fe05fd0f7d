import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient, hashKey} from '@tanstack/react-query';

const STALE_TIME_MS = 5000;
const STORAGE_PREFIX = 'query';

/** Options for a query that is not persisted, and is removed once no component observes it. */
export const UNCACHED_QUERY_OPTIONS = {persister: undefined, gcTime: 0};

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
  const queryClient = createQueryClient(persister.persisterFn);

  /** Applies `updateData` to a query in memory and on disk, even if no screen has restored it yet. */
  const updateStoredQuery = async (queryKey, updateData) => {
    const storedData =
      queryClient.getQueryData(queryKey) ??
      (await persister.retrieveQuery(hashKey(queryKey)));
    if (storedData === undefined) {
      return;
    }
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, data => updateData(data ?? storedData));
    // The server has the data, so a full disk loses nothing.
    await Promise.allSettled([
      persister.persistQueryByKey(queryKey, queryClient),
    ]);
  };

  return {queryClient, updateStoredQuery};
};
