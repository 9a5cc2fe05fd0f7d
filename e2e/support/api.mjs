/** Sets up and inspects test data through the public API. */
import {randomUUID} from 'node:crypto';

import {waitForPasswordCode} from './mail.mjs';

const PASSWORD = 'a long test password';

export const createApi = accessToken => {
  const sendRequest = async (method, path, body) => {
    const response = await fetch(process.env.PREVIEW_API_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${accessToken}`,
        Connection: 'close',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  };
  return {
    get: path => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
};

const setFirstPassword = async (email, code) => {
  const {accessToken, user} = await createApi().post('/auth/password', {
    email,
    code,
    password: PASSWORD,
  });
  return {email, password: PASSWORD, user, api: createApi(accessToken)};
};

/** Creates a clinic, and returns its admin: {email, password, user, api}. */
export const createClinicAdmin = async runCommand => {
  const email = `${randomUUID()}@example.org`;
  const output = await runCommand([
    'create_clinic',
    '--name=Riverside',
    '--country=GB',
    `--admin-email=${email}`,
    '--admin-name=Maya Lindqvist',
  ]);
  return setFirstPassword(email, output.trim().split(' ').at(-1));
};

/** Adds a therapist who has no password yet, and returns their row. */
export const inviteTherapist = (admin, fields) =>
  admin.api.post('/therapists', {
    displayName: 'Jonas Weber',
    email: `${randomUUID()}@example.org`,
    ...fields,
  });

/** Adds a therapist with a password, and returns {email, password, user, api}. */
export const createColleague = async (admin, fields) => {
  const {email} = await inviteTherapist(admin, fields);
  return setFirstPassword(email, await waitForPasswordCode(email));
};

export const createPatient = (therapist, fields) =>
  therapist.api.post('/patients', {
    displayName: 'Rosa Marín',
    birthYear: 1958,
    strokeDate: '2024-10-12',
    affectedSide: 'left',
    disciplines: ['motor', 'cognitive'],
    language: 'en',
    goal: 'cook for my family again',
    ...fields,
  });

/** Publishes the next plan version. Each of `items` overrides a daily tapping item at level 3. */
export const publishPlan = async (therapist, patient, items = [{}]) => {
  const {results: plans} = await therapist.api.get(
    `/plans?patientId=${patient.id}`,
  );
  return therapist.api.post('/plans', {
    patientId: patient.id,
    baseVersion: plans[0]?.version ?? 0,
    items: items.map(item => ({
      exerciseId: 'target-tapping',
      sessionsPerWeek: 7,
      minutes: 5,
      level: 3,
      device: 'tablet',
      ...item,
    })),
  });
};

/** Redeems the patient's invite code, and returns their API. */
export const activatePatient = async patient => {
  const {accessToken} = await createApi().post('/auth/invite', {
    code: patient.inviteCode,
    pin: '1234',
  });
  return createApi(accessToken);
};

export const recordSession = (api, planItem, fields) =>
  api.post('/sessions', {
    id: randomUUID(),
    planItemId: planItem.id,
    device: 'tablet',
    startedAt: new Date().toISOString(),
    durationSec: 300,
    metrics: {score: 85, repetitionCount: 120},
    effort: 2,
    pain: 0,
    ...fields,
  });

export const listSessions = async (therapist, patient) =>
  (await therapist.api.get(`/sessions?patientId=${patient.id}`)).results;
