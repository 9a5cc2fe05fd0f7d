import {mirrorTherapy} from 'exercise-core';

import {createMirrorTherapy} from './mirrorTherapy';
import {buildJob, startPlaying} from '../../testing/jobs';
import {createPlayer} from '../flow/player';

const mockShowPose = jest.fn();

// The guide needs a canvas and the hand meshes.
jest.mock('./mirrorGuide', () => ({
  createMirrorGuide: () => ({
    showSet: jest.fn(),
    markRepetition: jest.fn(),
    showPose: mockShowPose,
  }),
}));

const FRAME_MS = 500;
const TRAVEL_M = 0.03;

const setUpTask = async () => {
  const bones = ['wrist', 'thumb-tip', 'index-finger-tip'].map(name => ({
    name,
    position: {x: 0, y: 0, z: 0},
  }));
  const player = createPlayer({
    job: buildJob({exerciseId: 'mirror-therapy', level: 1}),
    onChange: jest.fn(),
    onUpdate: jest.fn(),
  });
  await startPlaying(player);
  const task = createMirrorTherapy({
    player,
    hands: {left: {model: {mirrorModel: jest.fn()}}},
    workingHands: [{side: 'right', isTracked: true, model: {bones}}],
    t: jest.fn(),
    showPrompt: jest.fn(),
    playFeedback: jest.fn(),
  });
  return {task, player, bones};
};

/** Runs the task for `durationSec` while `movingJointNames` oscillate. Returns its player. */
const simulateTask = async ({durationSec, movingJointNames}) => {
  const {task, player, bones} = await setUpTask();
  const movingBones = bones.filter(({name}) => movingJointNames.includes(name));
  for (let index = 0; index * FRAME_MS < durationSec * 1000; index += 1) {
    for (const {position} of movingBones) {
      position.x = (index % 2) * TRAVEL_M;
    }
    task.update(FRAME_MS);
    jest.advanceTimersByTime(FRAME_MS);
  }
  return player;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['a fingertip moves', ['index-finger-tip'], 6],
  ['the whole arm moves', ['wrist', 'thumb-tip', 'index-finger-tip'], 0],
  ['nothing moves', [], 0],
])(
  'counts the repetitions of a set in which %s',
  async (_, movingJointNames, expectedCount) => {
    const player = await simulateTask({durationSec: 40, movingJointNames});

    expect(player.computeMetrics().repetitionCount).toBe(expectedCount);
  },
);

it('does not pause as idle while only the thumb moves', async () => {
  const player = await simulateTask({
    durationSec: 90,
    movingJointNames: ['thumb-tip'],
  });

  expect(player.getState().phase).toBe('playing');
});

const {moveMs, holdMs} = mirrorTherapy.getLevelParameters(1);

it.each([
  ['at the start', [0], 0],
  ['halfway through the movement', [moveMs / 2], 0.5],
  ['during the hold', [moveMs, holdMs / 2], 1],
  ['after the return', [moveMs, holdMs, moveMs], 0],
])("sets the guide's extent %s", async (_, deltasMs, expectedExtent) => {
  const {task} = await setUpTask();

  deltasMs.forEach(deltaMs => task.update(deltaMs));

  const [pose] = mockShowPose.mock.lastCall;
  expect(pose.extent).toBeCloseTo(expectedExtent);
});
