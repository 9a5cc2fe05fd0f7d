import {computeDistance, isInsideCircle, reachAndDrag} from 'exercise-core';

const MAX_SAMPLE_COUNT = 4096;
const REST_RADIUS_DP = 8;

/** Drops the dwells at both ends of `stroke`, which are input and not movement. */
const trimStroke = stroke => {
  const isAwayFrom = origin => point =>
    computeDistance(origin, point) > REST_RADIUS_DP;
  const firstIndex = stroke.findIndex(isAwayFrom(stroke[0]));
  const lastIndex = stroke.findLastIndex(isAwayFrom(stroke.at(-1)));
  return firstIndex < 0 ? [] : stroke.slice(firstIndex - 1, lastIndex + 2);
};

/**
 * Moves one trial's object with a hand that need not grip: resting on the
 * object picks it up, and resting in the target puts it down.
 */
export const createDrag = trial => {
  const xs = new Float32Array(MAX_SAMPLE_COUNT);
  const ys = new Float32Array(MAX_SAMPLE_COUNT);
  const timesMs = new Float32Array(MAX_SAMPLE_COUNT);
  const drag = {
    object: {...trial.object},
    strokes: [],
    isHeld: false,
    isPlaced: false,
    timeMs: 0,
    dwellMs: 0,
  };
  let sampleCount = 0;

  const endStroke = () => {
    const stroke = trimStroke(
      Array.from({length: sampleCount}, (_, index) => ({
        x: xs[index],
        y: ys[index],
        timeMs: timesMs[index],
      })),
    );
    if (stroke.length > 1) {
      drag.strokes.push(stroke);
    }
    sampleCount = 0;
  };

  const moveObject = point => {
    if (sampleCount === MAX_SAMPLE_COUNT) {
      endStroke();
    }
    drag.object.x = point.x;
    drag.object.y = point.y;
    xs[sampleCount] = point.x;
    ys[sampleCount] = point.y;
    timesMs[sampleCount] = drag.timeMs;
    sampleCount += 1;
  };

  drag.dropObject = () => {
    drag.dwellMs = 0;
    if (drag.isHeld) {
      endStroke();
      drag.isHeld = false;
      drag.isPlaced = isInsideCircle(drag.object, trial.target);
    }
  };

  /** `point` is the fingertip on the board, `deltaMs` after the previous call. */
  drag.moveHand = (point, deltaMs) => {
    drag.timeMs += deltaMs;
    const goal = drag.isHeld ? trial.target : drag.object;
    drag.dwellMs = isInsideCircle(point, goal) ? drag.dwellMs + deltaMs : 0;
    if (!drag.isHeld && drag.dwellMs >= reachAndDrag.DWELL_MS) {
      drag.isHeld = true;
      drag.dwellMs = 0;
    }
    if (drag.isHeld) {
      moveObject(point);
    }
    if (drag.dwellMs >= reachAndDrag.DWELL_MS) {
      drag.dropObject();
    }
  };

  return drag;
};
