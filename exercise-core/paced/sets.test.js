import {createPacedSet, getPacedPosition} from '../index.js';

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
  [0, {repetitionIndex: 0, phase: 'move', phaseEndMs: 2000, extent: 0}],
  [2000, {repetitionIndex: 0, phase: 'hold', phaseEndMs: 3000, extent: 1}],
  [3500, {repetitionIndex: 0, phase: 'return', phaseEndMs: 5000, extent: 0.75}],
  [5000, {repetitionIndex: 0, phase: 'relax', phaseEndMs: 6000, extent: 0}],
  [7000, {repetitionIndex: 1, phase: 'move', phaseEndMs: 8000, extent: 0.5}],
])('returns the position at %i ms', (elapsedMs, expected) => {
  expect(getPacedPosition(SET, elapsedMs)).toEqual(expected);
});

it('skips a hold of 0 ms', () => {
  const set = createPacedSet({...PARAMETERS, holdMs: 0}, {setIndex: 0});

  expect(getPacedPosition(set, 2000).phase).toBe('return');
});
