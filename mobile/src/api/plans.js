/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PlanPage']>} */
export const listPlans = (api, params) => api.get('/plans', {params});

/** @returns {Promise<Schemas['Plan'] | null>} */
export const getActivePlan = async (api, patientId) => {
  const {results} = await listPlans(api, {patientId, status: 'active'});
  return results[0] ?? null;
};

/**
 * @param {Schemas['NewPlanRequest']} plan
 * @returns {Promise<Schemas['Plan']>}
 */
export const publishPlan = (api, plan) => api.post('/plans', plan);
