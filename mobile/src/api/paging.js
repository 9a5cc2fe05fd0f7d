/** Returns the rows of `pages`. A row added between two requests shifts the pages, so ids can repeat. */
export const flattenPages = ({pages}) => [
  ...new Map(
    pages.flatMap(page => page.results).map(row => [row.id, row]),
  ).values(),
];

/** Resolves to the rows of every page of `listRows(api, params)`. */
export const listAllRows = async (api, listRows, params) => {
  const pages = [];
  do {
    pages.push(await listRows(api, {...params, page: pages.length + 1}));
  } while (pages.at(-1).next);
  return flattenPages({pages});
};
