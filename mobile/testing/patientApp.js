/** Runs the whole app as a signed-in patient. Its tests need Jest's fake timers. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {buildTherapyRecord} from './builders';
import {createFakeServices} from './fakeServices';
import App from '../App';
import {EXERCISES} from '../exercises/registry';
import {
  loadInstallation,
  openDeviceStore,
  openSecretStore,
} from '../src/storage/stores';

const EXERCISE = {
  id: 'target-tapping',
  discipline: 'motor',
  domain: 'fineMotor',
  bodySide: 'affected',
  devices: ['tablet'],
  videoPath: 'videos/target-tapping.mp4',
  leftVideoPath: 'videos/target-tapping-left.mp4',
};

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses a control, and lets the screen transition end. */
export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(1000);
};

export const pressButton = name => pressControl('button', name);

/** Opens Today with `record`, and resolves to the app's services and the fake server's `routes`. */
export const renderPatientApp = async ({
  record = buildTherapyRecord(),
  ...serviceOverrides
} = {}) => {
  const routes = {
    'GET /exercises': () => [200, {results: [EXERCISE]}],
    'GET /me/therapy': () => [200, record],
  };
  const services = {...createFakeServices(routes), ...serviceOverrides};
  await loadInstallation(services);
  await openDeviceStore(services.storage).writeValue('preferences', {
    isPinRequired: false,
  });
  await openSecretStore(services.secureStorage).writeValue('credentials', {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: {
      id: record.profile.id,
      displayName: record.profile.displayName,
      role: 'patient',
      language: 'en',
      clinic: {name: 'Riverside', emergencyNumber: '112', phoneNumber: ''},
    },
  });

  // The fake server sends no live events.
  global.WebSocket = jest.fn(() => ({close: jest.fn()}));
  render(<App services={services} />);
  await screen.findByText('Hello, Rosa');
  await advanceTime(1000);
  return {...services, routes};
};

/** Starts today's exercise, and resolves to a mock that replaces its component. */
export const startMockExercise = async () => {
  const component = jest
    .spyOn(EXERCISES[EXERCISE.id], 'Component')
    .mockReturnValue(null);
  await pressButton('Start');
  await pressButton('I am ready');
  fireEvent(screen.getByText('Get ready'), 'layout', {
    nativeEvent: {layout: {width: 320, height: 500}},
  });
  await advanceTime(2000);
  return component;
};

/** Plays today's exercise for 35 s and stops it, which opens the ratings. */
export const playUntilRatings = async () => {
  await startMockExercise();
  await advanceTime(35000);
  await pressButton('Pause');
  await pressButton('Stop for now');
};

export const answerRating = async answerLabel => {
  await pressControl('radio', answerLabel);
  await pressButton('Next');
};

export const rateSession = async () => {
  await answerRating('2 Easy');
  await answerRating('0 No pain');
  await pressButton('Skip');
};
