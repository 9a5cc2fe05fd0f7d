import {createPacedSet, getPacedPosition, mirrorTherapy} from 'exercise-core';
import {
  computeSmoothstep,
  interpolateNumber,
} from 'exercise-core/paced/figure/kinematics.js';

import {createFingerMovementDetector} from './fingerMovement';
import {createMirrorGuide} from './mirrorGuide';
import {OPPOSITE_SIDES} from '../../../mobile/src/therapy/bodySide';

/** Eases the extent of `pose` from the start of `step` to its end. */
const interpolatePose = (pose, step, elapsedMs) => {
  const progress = computeSmoothstep(elapsedMs, step.startMs, step.endMs);
  pose.extent = interpolateNumber(step.fromExtent, step.toExtent, progress);
};

/**
 * Returns the task of paced hand movements, in which the stronger hand's reflection
 * replaces the affected hand. A repetition counts if the fingers moved during it.
 */
export const createMirrorTherapy = context => {
  const {player, hands, workingHands, t, showPrompt, playFeedback} = context;
  const {level, durationSec, neglectSide} = player.job;
  const parameters = mirrorTherapy.getLevelParameters(level);
  const [hand] = workingHands;
  const reflection = hands[OPPOSITE_SIDES[hand.side]];
  const detector = createFingerMovementDetector(hand.model.bones);
  const guide = createMirrorGuide({
    ...context,
    anchorSide: neglectSide,
    maxRepetitionCount: parameters.repetitionsPerSet,
  });
  // The running phase or rest, in milliseconds since the start of the set.
  const step = {startMs: 0, endMs: 0, fromExtent: 0, toExtent: 0};
  const pose = {shapeName: null, extent: 0};
  let setIndex = 0;
  let set;
  let elapsedMs;
  let repetitionIndex;
  let confirmedCount;
  let onStepEnd;

  const startRest = endMs => {
    Object.assign(step, {endMs, fromExtent: 0, toExtent: 0});
    onStepEnd = startSet;
    showPrompt({text: t('exercises.mirror-therapy.rest')});
  };

  const endSet = () => {
    setIndex += 1;
    startRest(set.durationMs + parameters.restMs);
    player.recordResult({pacedCount: set.repetitionCount, confirmedCount});
  };

  const endRepetition = () => {
    if (detector.hasMoved) {
      // A thumb movement leaves the index fingertip still, which alone would count as idle.
      player.recordInput();
      confirmedCount += 1;
      guide.markRepetition(repetitionIndex);
      playFeedback('success', hand);
    }
    detector.reset();
    repetitionIndex += 1;
  };

  const startPhase = () => {
    const position = getPacedPosition(set, step.endMs);
    const {phase, phaseEndMs} = position;
    if (position.repetitionIndex > repetitionIndex) {
      endRepetition();
    }
    if (repetitionIndex === set.repetitionCount) {
      endSet();
      return;
    }
    Object.assign(step, {
      startMs: step.endMs,
      endMs: phaseEndMs,
      fromExtent: position.extent,
      toExtent: getPacedPosition(set, phaseEndMs).extent,
    });
    showPrompt({
      text: t([`paced.movements.${set.movement}.${phase}`, `paced.${phase}`]),
    });
  };

  const startSet = () => {
    const remainingMs = durationSec * 1000 - player.getActiveMs();
    set = createPacedSet(parameters, {setIndex, remainingMs});
    pose.shapeName = set.movement;
    elapsedMs = 0;
    repetitionIndex = 0;
    confirmedCount = 0;
    Object.assign(step, {startMs: 0, endMs: 0});
    detector.reset();
    guide.showSet(set);
    if (set.repetitionCount === 0) {
      startRest(Infinity);
    } else {
      onStepEnd = startPhase;
      startPhase();
    }
  };

  startSet();

  return {
    update: deltaMs => {
      reflection.model.mirrorModel(hand.model);
      // The hidden hand must not press anything through its reflection.
      reflection.isTracked = false;
      if (hand.isTracked) {
        detector.recordPose();
      }
      elapsedMs += deltaMs;
      if (elapsedMs >= step.endMs) {
        onStepEnd();
      }
      interpolatePose(pose, step, elapsedMs);
      guide.showPose(pose);
    },
  };
};
