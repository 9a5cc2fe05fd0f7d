/** @jest-environment <rootDir>/mobile/testing/timeZoneEnvironment.js */
import {screen} from '@testing-library/react-native';

import {loadPreferences} from './preferences';
import {loadInstallation} from './stores';
import {createFakeServices} from '../../testing/fakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  rateSession,
} from '../../testing/patientApp';
import {
  patientVersion1,
  restoreDevice,
  sendLayoutEvents,
  startApp,
  submitPin,
  therapistVersion1,
} from '../../testing/storedDevices';

const PATIENT_ID = patientVersion1.secureStorage['mendway/credentials'].user.id;
const RECORD_KEY = `account/${PATIENT_ID}/cache/query-["therapyRecord"]`;
const UNREADABLE_TEXTS = ['{"kind":"sess', '{"unknown":true}', 'null'];

const findButton = name => screen.findByRole('button', {name});

const openToday = async services => {
  await startApp(services);
  await submitPin('1234');
  await screen.findByText('Hello, Rosa');
};

/** Starts the app on `storedDevice` with a server, and resolves to the uploaded `bodies` and the `storage`. */
const collectUploads = async (storedDevice, prepareStorage) => {
  const bodies = [];
  const acceptUpload = ({body}) => {
    bodies.push(body);
    return [201, body];
  };
  const services = restoreDevice(storedDevice, {
    'POST /sessions': acceptUpload,
    'POST /pain-alerts': acceptUpload,
  });
  await prepareStorage?.(services.storage);
  await startApp(services);
  await advanceTime(1000);
  return {bodies, storage: services.storage};
};

beforeEach(() => global.setTimeZone('UTC'));

it('gives a new installation the version of the stored copies', async () => {
  const {formatVersion} = await loadInstallation(createFakeServices());

  expect(patientVersion1.storage['device/installation']).toMatchObject({
    formatVersion,
  });
});

describe("a patient's device in format 1", () => {
  it('keeps its preferences', async () => {
    const {storage} = restoreDevice(patientVersion1);

    const preferences = await loadPreferences(storage);

    expect(preferences.getState().isReminderEnabled).toBe(false);
  });

  it('shows the plan with its queued pain alert offline', async () => {
    await openToday(restoreDevice(patientVersion1));

    expect(
      await findButton('Tap the targets, To do · 4 min'),
    ).toBeOnTheScreen();
    expect(await findButton('Memory cards, Rest: it hurt')).toBeOnTheScreen();
  });

  it('counts the cached and the queued session offline', async () => {
    await openToday(restoreDevice(patientVersion1));

    await pressControl('tab', 'Progress');

    // Each has 5 repetitions.
    expect(screen.getByLabelText('10 repetitions this week')).toBeOnTheScreen();
  });

  it('saves the interrupted session offline', async () => {
    await openToday(restoreDevice(patientVersion1));
    await findButton('Rate and save');

    await pressButton('Rate and save');
    await rateSession();

    expect(screen.getByText(/^2 of 5 minutes/)).toBeOnTheScreen();
  });

  it('uploads its queue', async () => {
    const {bodies} = await collectUploads(patientVersion1);

    expect(bodies).toMatchObject([
      {durationSec: 30, effort: 3, pain: 1, metrics: {repetitionCount: 5}},
      {exerciseId: 'memory-cards', pain: 8},
    ]);
  });
});

describe("a therapist's device in format 1", () => {
  const openPatient = async () => {
    await startApp(restoreDevice(therapistVersion1));
    await findButton('End session');
    await pressButton('End session');
    await submitPin('2580');
    await findButton(/Rosa Marín/);
    await pressButton(/Rosa Marín/);
    await screen.findByText('Overview');
    sendLayoutEvents();
    await findButton('Edit plan');
  };

  it('resumes its supervision offline', async () => {
    await startApp(restoreDevice(therapistVersion1));

    expect(await screen.findByText('Supervised session')).toBeOnTheScreen();
    expect(screen.getByText('Tap the targets')).toBeOnTheScreen();
  });

  it('opens the assessment draft offline', async () => {
    await openPatient();

    await pressButton('New assessment');

    expect(await screen.findByDisplayValue('Tires quickly')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: '6'})).toBeChecked();
  });

  it('opens the plan draft offline', async () => {
    await openPatient();

    await pressButton('Edit plan');

    expect(await screen.findByDisplayValue('Sit upright')).toBeOnTheScreen();
  });

  it('uploads its supervised session', async () => {
    const {bodies} = await collectUploads(therapistVersion1);

    expect(bodies).toMatchObject([{therapistNote: 'Needed elbow support'}]);
  });
});

describe.each(UNREADABLE_TEXTS)('the unreadable entry %s', text => {
  const entryKey = `account/${PATIENT_ID}/uploads/unreadable`;
  const addEntry = storage => storage.setItem(entryKey, text);

  it('is refetched if it is in the cache', async () => {
    const record = patientVersion1.storage[RECORD_KEY].state.data;
    const services = restoreDevice(patientVersion1, {
      'GET /me/therapy': () => [200, record],
    });
    await services.storage.setItem(RECORD_KEY, text);

    await openToday(services);
    await advanceTime(1000);

    const {state} = JSON.parse(await services.storage.getItem(RECORD_KEY));
    expect(state.data).toEqual(record);
  });

  it('is kept if it is in the queue', async () => {
    const {storage} = await collectUploads(patientVersion1, addEntry);

    expect(await storage.getItem(entryKey)).toBe(text);
  });

  it('does not block the rest of the queue', async () => {
    const {bodies} = await collectUploads(patientVersion1, addEntry);

    expect(bodies).toHaveLength(2);
  });
});
