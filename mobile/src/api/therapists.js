/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Therapist'][]>} The rows of every page. */
export const listTherapists = async (api, page = 1) => {
  const {results, next} = await api.get('/therapists', {params: {page}});
  return next
    ? [...results, ...(await listTherapists(api, page + 1))]
    : results;
};
