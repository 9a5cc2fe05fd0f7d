import {useInfiniteQuery} from '@tanstack/react-query';

import {useApi} from '../context/DeviceContext';

// A row that is added between two requests shifts the pages, so ids can repeat.
const flattenPages = ({pages}) => [
  ...new Map(
    pages.flatMap(page => page.results).map(row => [row.id, row]),
  ).values(),
];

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
