import {useState} from 'react';

/** Returns RefreshControl props that spin for a pull, but not for a background refetch. */
export const usePullToRefresh = refreshContent => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    await refreshContent();
    setRefreshing(false);
  };

  return {refreshing, onRefresh};
};
