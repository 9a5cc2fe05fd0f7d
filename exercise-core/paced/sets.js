// Kept free at the end of a session, so that the last set can be confirmed.
const CONFIRMATION_RESERVE_MS = 15000;
const SIDES = ['right', 'left'];

/**
 * Returns set number `setIndex`, from 0, of a level's `parameters`. It has
 * fewer repetitions, possibly 0, if the session ends in `remainingMs`.
 */
export const createPacedSet = (
  {movements, repetitionsPerSet, moveMs, holdMs, relaxMs},
  {setIndex, remainingMs = Infinity},
) => {
  const repetitionMs = 2 * moveMs + holdMs + relaxMs;
  const availableMs = Math.max(0, remainingMs - CONFIRMATION_RESERVE_MS);
  const repetitionCount = Math.min(
    repetitionsPerSet,
    Math.floor(availableMs / repetitionMs),
  );
  return {
    movement: movements[setIndex % movements.length],
    repetitionCount,
    repetitionMs,
    durationMs: repetitionCount * repetitionMs,
    phases: [
      {name: 'move', startMs: 0, endMs: moveMs},
      {name: 'hold', startMs: moveMs, endMs: moveMs + holdMs},
      {name: 'return', startMs: moveMs + holdMs, endMs: repetitionMs - relaxMs},
      {name: 'relax', startMs: repetitionMs - relaxMs, endMs: repetitionMs},
    ],
  };
};

/**
 * Returns the position in `set` at `elapsedMs` after its start. `extent` runs
 * linearly from 0 in the start position to 1 in the end position, and
 * the phase's times are measured from the start of the set.
 */
export const getPacedPosition = ({phases, repetitionMs}, elapsedMs) => {
  'worklet';
  const repetitionIndex = Math.floor(elapsedMs / repetitionMs);
  const offsetMs = elapsedMs % repetitionMs;
  const {name, startMs, endMs} = phases.find(phase => offsetMs < phase.endMs);
  const progress = (offsetMs - startMs) / (endMs - startMs);
  return {
    repetitionIndex,
    phase: name,
    phaseStartMs: repetitionIndex * repetitionMs + startMs,
    phaseEndMs: repetitionIndex * repetitionMs + endMs,
    extent: {move: progress, hold: 1, return: 1 - progress, relax: 0}[name],
  };
};

/** Returns the side that a set trains. Unless one side is affected, the sets alternate. */
export const getTrainedSide = (affectedSide, setIndex) =>
  SIDES.includes(affectedSide) ? affectedSide : SIDES[setIndex % 2];

/** Returns the knee that a marching step lifts, starting with `trainedSide`. */
export const getMarchingSide = (trainedSide, repetitionIndex) =>
  SIDES[(SIDES.indexOf(trainedSide) + repetitionIndex) % 2];
