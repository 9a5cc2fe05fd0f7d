import {act, render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import ErrorBanner from '../components/ErrorBanner';
import TextField from '../components/fields/TextField';
import QueryContent from '../components/QueryContent';
import {
  advanceTime,
  answerRating,
  playUntilRatings,
  pressButton,
  renderPatientApp,
  startMockExercise,
} from '../testing/patientApp';
import {createWrapper} from '../testing/providers';

jest.useFakeTimers();

const getLastAnnouncement = () =>
  AccessibilityInfo.announceForAccessibility.mock.lastCall[0];

const stopAndRateEffort = async () => {
  await renderPatientApp();
  await playUntilRatings();
  await answerRating('2 Easy');
};

it('announces the end of a round', async () => {
  await renderPatientApp();
  const [{onInputExpectedChange, onRestPoint}] = (await startMockExercise())
    .mock.lastCall;
  act(() => onInputExpectedChange(false));
  await advanceTime(121000);

  act(() => onRestPoint());

  expect(getLastAnnouncement()).toBe('Round 1 done. Rest as long as you like.');
});

it('announces the next question', async () => {
  await stopAndRateEffort();

  expect(getLastAnnouncement()).toBe('Did it hurt?');
});

it('announces the saved ratings with the Summary', async () => {
  await stopAndRateEffort();
  await answerRating('0 No pain');

  await pressButton('Skip');

  expect(getLastAnnouncement()).toBe(
    'Your answers are saved.\nWell done!\nScore: 0\nTargets hit: 0',
  );
});

it.each([
  [
    'a failed action',
    <ErrorBanner error={{code: 'invalid_code'}} />,
    'Code invalid or expired',
  ],
  [
    'an invalid field',
    <TextField label="Name" error="Enter a name." />,
    'Name: Enter a name.',
  ],
  [
    'a failed query',
    <QueryContent queries={[{isError: true, error: {code: 'unreachable'}}]} />,
    "This did not load. Can't connect. Check the internet and try again.",
  ],
])('announces %s', async (_, element, expected) => {
  render(element, {wrapper: createWrapper()});
  await advanceTime(0);

  expect(getLastAnnouncement()).toBe(expected);
});
