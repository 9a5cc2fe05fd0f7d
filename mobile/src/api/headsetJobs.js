/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['NewJobRequest']} job
 * @returns {Promise<Schemas['HeadsetJob']>}
 */
export const createJob = (api, job) => api.post('/headset-jobs', job);

/** @returns {Promise<Schemas['HeadsetJobPage']>} */
export const listPendingJobs = (api, params) =>
  api.get('/headset-jobs/pending', {params});

/** @returns {Promise<Schemas['HeadsetJob']>} */
export const getJob = (api, jobId) => api.get(`/headset-jobs/${jobId}`);

/**
 * Rejects with status 409 if the job has left `job.state`.
 * @returns {Promise<Schemas['HeadsetJob']>}
 */
export const cancelJob = (api, job) =>
  api.patch(`/headset-jobs/${job.id}`, {
    state: 'cancelled',
    expectedState: job.state,
  });

/** @returns {Promise<Schemas['HeadsetJob']>} */
export const acknowledgeResult = (api, jobId) =>
  api.post(`/headset-jobs/${jobId}/acknowledge`);
