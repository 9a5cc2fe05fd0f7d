import {createMirrorTherapy} from './mirrorTherapy';
import {buildJob, startPlaying} from '../../testing/jobs';
import {createPlayer} from '../flow/player';

// The guide needs a canvas and the hand meshes.
jest.mock('./mirrorGuide', () => ({
  createMirrorGuide: () => ({
    showSet: jest.fn(),
    markRepetition: jest.fn(),
    showExtent: jest.fn(),
  }),
}));

const FRAME_MS = 500;
const TRAVEL_M = 0.03;

/** Runs the task for `durationSec` while `movingJointNames` oscillate. Returns its player. */
const simulateTask = async ({durationSec, movingJointNames}) => {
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

  const movingBones = bones.filter(({name}) => movingJointNames.includes(name));
  for (let index = 0; index * FRAME_MS < durationSec * 1000; index += 1) {
    for (const {position} of movingBones) {
      position.x = (index % 2) * TRAVEL_M;
    }
    task.update();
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
