import {jest} from '@jest/globals';

export const buildJob = fields => ({
  id: 'job-1',
  state: 'running',
  failureCode: null,
  symbol: 'teapot',
  exerciseId: 'visual-scanning',
  level: 3,
  durationSec: 300,
  language: 'en',
  affectedSide: 'left',
  neglectSide: null,
  ...fields,
});

export const HIT_RESULT = {type: 'selection', item: {kind: 'target'}};

/** Advances a job without calibration to its playing phase, on fake timers. */
export const startPlaying = async player => {
  player.confirmSymbol();
  player.start();
  await jest.advanceTimersByTimeAsync(3000);
};

/** Advances the fake timers by `durationSec`, with input in every second. */
export const simulateInput = async (player, durationSec) => {
  for (let second = 0; second < durationSec; second += 1) {
    player.recordInput();
    await jest.advanceTimersByTimeAsync(1000);
  }
};
