import {act, screen} from '@testing-library/react-native';

import {
  buildPlan,
  buildPlanItem,
  buildProfile,
  buildTherapyRecord,
} from '../../../testing/builders';
import {buildVideoResponse, createFakeFiles} from '../../../testing/fakeFiles';
import {
  advanceTime,
  pressButton,
  renderPatientApp,
} from '../../../testing/patientApp';

jest.useFakeTimers();

const openInstructions = async record => {
  const services = await renderPatientApp({
    record,
    files: createFakeFiles(() => buildVideoResponse()),
    Video: jest.fn(() => null),
  });
  await pressButton('Start');
  return services;
};

const failPlayback = async Video => {
  act(() => Video.mock.lastCall[0].onError());
  await advanceTime(1000);
};

it.each([
  ['right', 'target-tapping.mp4', 'Use your right hand.'],
  ['left', 'target-tapping-left.mp4', 'Use your left hand.'],
  ['both', 'target-tapping.mp4', 'Use each hand in turn.'],
])(
  'shows the video and the hand for affectedSide %s',
  async (affectedSide, fileName, expectedText) => {
    const {Video} = await openInstructions(
      buildTherapyRecord({profile: buildProfile({affectedSide})}),
    );

    expect(Video.mock.lastCall[0].uri).toBe(`file:///videos/${fileName}`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('removes a video that cannot be decoded', async () => {
  const {Video, files} = await openInstructions();

  await failPlayback(Video);

  expect(files.listPaths()).toEqual([]);
  expect(
    screen.getByText('This video is not available right now.'),
  ).toBeOnTheScreen();
});

it('downloads a removed video again on request', async () => {
  const {Video, files} = await openInstructions();
  await failPlayback(Video);

  await pressButton('Try again');

  expect(files.downloadFile).toHaveBeenCalledTimes(2);
  expect(
    screen.getByRole('button', {name: 'Stop the video'}),
  ).toBeOnTheScreen();
});

it('warns before the instructions of an exercise that hurt', async () => {
  const painAlerts = [
    {id: 'alert-1', exerciseId: 'target-tapping', localDate: '2026-01-02'},
  ];
  await renderPatientApp({record: buildTherapyRecord({painAlerts})});

  await pressButton('Tap the targets, Rest: it hurt');
  expect(screen.queryByText('I am ready')).toBeNull();

  await pressButton('Open anyway');
  expect(screen.getByText('I am ready')).toBeOnTheScreen();
});

it('explains the headset in place of the tablet for a headset-only item', async () => {
  const plans = [buildPlan('2026-01-01', [buildPlanItem({device: 'headset'})])];

  const {Video} = await openInstructions(buildTherapyRecord({plans}));

  expect(screen.getByText(/put the headset on/)).toBeOnTheScreen();
  expect(Video).not.toHaveBeenCalled();
});
