import {useInfiniteQuery} from '@tanstack/react-query';

import {flattenPages} from '../api/paging';
import {useApi} from '../context/DeviceContext';

/** Queries a paged list. `data` is the rows of every page loaded so far. */
export const usePagedQuery = ({listRows, params, ...options}) => {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({pageParam}) => listRows(api, {...params, page: pageParam}),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) =>
      lastPage.next ? pages.length + 1 : null,
    select: flattenPages,
    ...options,
  });
};
