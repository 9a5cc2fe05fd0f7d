/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AssessmentPage']>} */
export const listAssessments = (api, params) =>
  api.get('/assessments', {params});

/**
 * @param {Schemas['NewAssessmentRequest']} assessment
 * @returns {Promise<Schemas['AssessmentResult']>}
 */
export const submitAssessment = (api, assessment) =>
  api.post('/assessments', assessment);
