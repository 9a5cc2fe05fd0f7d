import {createRandom} from 'exercise-core';

import {createCalibration} from './calibration';
import {createMirrorTherapy} from './mirrorTherapy';
import {createReachAndDrag} from './reachAndDrag';
import {createVisualScanning} from './visualScanning';
import {getWorkingSide} from '../flow/exercises';
import {getTranslator} from '../locales';
import {createHeader} from '../panels/header';
import {disposeChildren} from '../scene/disposal';

// A headset reports late that it was taken off, but it loses the hands at once.
const HAND_LOST_TIMEOUT_MS = 5000;

/** Each positions and fills `board`, and returns {update(deltaMs), pause?}. */
const TASK_FACTORIES = {
  'reach-and-drag': createReachAndDrag,
  'visual-scanning': createVisualScanning,
  'mirror-therapy': createMirrorTherapy,
};

/** Draws one job's calibration, task and header, and forwards input to its player. */
export const createExerciseView = context => {
  const {player, stage, hands, board, headerSurface} = context;
  const {job} = player;
  const t = getTranslator(job.language);
  const random = createRandom(Math.random());
  const workingHands = hands.listHands(getWorkingSide(job));
  const calibration = createCalibration({stage, workingHands});
  const header = createHeader({surface: headerSurface, player, t});
  let handLostMs = 0;
  let task = null;

  const removeTask = () => {
    task = null;
    board.targets = [];
    disposeChildren(board.group);
  };

  const createTask = () => {
    task = TASK_FACTORIES[job.exerciseId]({
      ...context,
      t,
      random,
      workingHands,
      reachPlane: calibration.computePlane(),
      showPrompt: header.showPrompt,
    });
    header.positionAbove(board);
  };

  const renderState = () => {
    const {phase} = player.getState();
    calibration.setActive(phase === 'calibration');
    if (phase === 'playing') {
      if (!task) {
        createTask();
      }
      header.renderProgress();
      return;
    }
    handLostMs = 0;
    task?.pause?.();
    if (phase === 'calibration' || phase === 'resting') {
      removeTask();
    }
  };

  const observeHands = deltaMs => {
    handLostMs += deltaMs;
    for (let index = 0; index < workingHands.length; index += 1) {
      if (workingHands[index].isTracked) {
        handLostMs = 0;
      }
      if (workingHands[index].hasMoved) {
        player.recordInput();
      }
    }
    if (handLostMs >= HAND_LOST_TIMEOUT_MS) {
      player.pause({isHandLost: true});
    }
  };

  return {
    player,
    renderState,
    update: deltaMs => {
      const {phase} = player.getState();
      if (phase === 'calibration') {
        calibration.update();
      } else if (phase === 'playing') {
        task.update(deltaMs);
        observeHands(deltaMs);
      }
    },
    dispose: () => {
      removeTask();
      disposeChildren(headerSurface.group);
      calibration.dispose();
    },
  };
};
