import {createPlayer} from './player';
import {
  HIT_RESULT,
  buildJob,
  simulateInput,
  startPlaying,
} from '../../testing/jobs';

const setUpPlayer = jobFields => {
  const listeners = {
    onChange: jest.fn(),
    onUpdate: jest.fn(),
    onClose: jest.fn(),
  };
  return {
    player: createPlayer({job: buildJob(jobFields), ...listeners}),
    ...listeners,
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('fails the job when the wearer declines its symbol', () => {
  const {player, onUpdate} = setUpPlayer();

  player.decline();

  expect(onUpdate).toHaveBeenCalledWith({
    state: 'failed',
    failureCode: 'declined',
  });
});

it('measures the reach before a reaching exercise', () => {
  const {player} = setUpPlayer({exerciseId: 'reach-and-drag'});

  player.start();

  expect(player.getState().phase).toBe('calibration');
});

it.each([
  [9, 'calibration'],
  [10, 'countdown'],
])(
  'resumes after %i s of calibration with the %s phase',
  async (durationSec, expectedPhase) => {
    const {player} = setUpPlayer({exerciseId: 'reach-and-drag'});
    player.start();
    await jest.advanceTimersByTimeAsync(durationSec * 1000);
    player.pause();

    player.resume();

    expect(player.getState().phase).toBe(expectedPhase);
  },
);

it("finishes with the tally's metrics after the job's duration", async () => {
  const {player, onUpdate} = setUpPlayer({durationSec: 45});
  await startPlaying(player);
  player.recordResult(HIT_RESULT);

  await simulateInput(player, 50);

  expect(onUpdate).toHaveBeenLastCalledWith({
    state: 'done',
    result: {
      durationSec: 45,
      metrics: {score: 100, repetitionCount: 1},
      isPainful: false,
    },
  });
});

it('does not count paused time', async () => {
  const {player} = setUpPlayer();
  await startPlaying(player);
  await simulateInput(player, 20);

  player.pause();
  await simulateInput(player, 100);
  player.finish();

  expect(player.getState().result.durationSec).toBe(20);
});

it('pauses after 60 s without input', async () => {
  const {player} = setUpPlayer();
  await startPlaying(player);

  await jest.advanceTimersByTimeAsync(90000);

  expect(player.getState()).toMatchObject({phase: 'paused', elapsedSec: 60});
});

it('reports pain in the result', async () => {
  const {player} = setUpPlayer();
  await startPlaying(player);

  player.finish({isPainful: true});

  expect(player.getState().result.isPainful).toBe(true);
});

it.each([
  [119, 'playing'],
  [120, 'resting'],
])('at a rest point after %i s is %s', async (durationSec, expectedPhase) => {
  const {player} = setUpPlayer();
  await startPlaying(player);
  await simulateInput(player, durationSec);

  player.offerRest();

  expect(player.getState().phase).toBe(expectedPhase);
});

it('asks for a break after every 15 active minutes', async () => {
  const {player} = setUpPlayer({durationSec: 3600});
  await startPlaying(player);
  await simulateInput(player, 910);

  player.resume();
  await simulateInput(player, 910);

  expect(player.getState()).toMatchObject({phase: 'break', elapsedSec: 1800});
});

it('finishes a job that stays paused for 15 minutes', async () => {
  const {player} = setUpPlayer();
  await startPlaying(player);
  await simulateInput(player, 40);

  player.pause();
  await jest.advanceTimersByTimeAsync(15 * 60000);

  expect(player.getState()).toMatchObject({
    phase: 'finished',
    result: {durationSec: 40},
  });
});

it('closes the result after 30 s', async () => {
  const {player, onClose} = setUpPlayer();
  await startPlaying(player);

  player.finish();
  await jest.advanceTimersByTimeAsync(30000);

  expect(onClose).toHaveBeenCalledTimes(1);
});
