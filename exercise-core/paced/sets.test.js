import {
  createPacedSet,
  getMarchingSide,
  getPacedPosition,
  getTrainedSide,
} from '../index.js';

const PARAMETERS = {
  movements: ['fist', 'spread'],
  repetitionsPerSet: 5,
  moveMs: 2000,
  holdMs: 1000,
  relaxMs: 1000,
};
const SET = createPacedSet(PARAMETERS, {setIndex: 0});

it('rotates the movements from set to set', () => {
  const movements = [0, 1, 2].map(
    setIndex => createPacedSet(PARAMETERS, {setIndex}).movement,
  );

  expect(movements).toEqual(['fist', 'spread', 'fist']);
});

it('shortens the last set to leave time for its confirmation', () => {
  const set = createPacedSet(PARAMETERS, {setIndex: 0, remainingMs: 30000});

  expect(set).toMatchObject({repetitionCount: 2, durationMs: 12000});
});

it('has no repetition when the session is about to end', () => {
  const set = createPacedSet(PARAMETERS, {setIndex: 0, remainingMs: 5000});

  expect(set.repetitionCount).toBe(0);
});

it.each([
  [0, {repetitionIndex: 0, phase: 'move', extent: 0}],
  [2000, {repetitionIndex: 0, phase: 'hold', extent: 1}],
  [3500, {repetitionIndex: 0, phase: 'return', extent: 0.75}],
  [5000, {repetitionIndex: 0, phase: 'relax', extent: 0}],
  [7000, {repetitionIndex: 1, phase: 'move', extent: 0.5}],
])('returns the position at %i ms', (elapsedMs, expected) => {
  expect(getPacedPosition(SET, elapsedMs)).toMatchObject(expected);
});

it('measures the times of a phase from the start of the set', () => {
  expect(getPacedPosition(SET, 8500)).toMatchObject({
    phaseStartMs: 8000,
    phaseEndMs: 9000,
  });
});

it('skips a hold of 0 ms', () => {
  const set = createPacedSet({...PARAMETERS, holdMs: 0}, {setIndex: 0});

  expect(getPacedPosition(set, 2000).phase).toBe('return');
});

it.each([
  ['left', ['left', 'left', 'left']],
  ['both', ['right', 'left', 'right']],
])('chooses the side of each set for affected side %s', (side, expected) => {
  expect([0, 1, 2].map(index => getTrainedSide(side, index))).toEqual(expected);
});

it('alternates marching steps from the trained side', () => {
  const sides = [0, 1, 2].map(index => getMarchingSide('left', index));

  expect(sides).toEqual(['left', 'right', 'left']);
});
