/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * One page is enough: an exercise has at most one pending recommendation.
 *
 * @returns {Promise<Schemas['Recommendation'][]>}
 */
export const listPendingRecommendations = async (api, patientId) => {
  const params = {patientId, state: 'pending'};
  return (await api.get('/recommendations', {params})).results;
};

/** @returns {Promise<Schemas['EngineRun']>} */
export const runEngine = (api, patientId) =>
  api.post(`/patients/${patientId}/engine-runs`);

/** @returns {Promise<Schemas['Plan']>} */
export const acceptRecommendations = (api, ids) =>
  api.post('/recommendations/accept', {ids});

/** @returns {Promise<Schemas['Recommendation']>} */
export const rejectRecommendation = (api, {id, rejectReason}) =>
  api.post(`/recommendations/${id}/reject`, {rejectReason});
