import {isInsideCircle, reachAndDrag} from 'exercise-core';
import {Vector3} from 'three';

import {drawBoard} from './board';
import {createBurst} from './burst';
import {createDrag} from './drag';
import {getReachScene} from '../../../mobile/exercises/motor/reach/reachScenes';
import {fillCircle, strokeCircle} from '../panels/drawing';
import {createPanel} from '../panels/panel';
import {drawPicture} from '../pictures';
import {METERS_PER_DP, RENDER_ORDER, colors, tones} from '../theme';

const DISC_SIZE_DP = 240;
const PICK_UP_DISTANCE_M = 0.1;
const DROP_DISTANCE_M = 0.2;
const NEXT_TRIAL_DELAY_MS = 800;
// A hand that reaches through the board stays visible.
const BOARD_OPACITY = 0.85;

const createDisc = (board, name, renderOrder) => {
  const size = DISC_SIZE_DP;
  const {mesh, redraw} = createPanel({width: size, height: size, renderOrder});
  mesh.name = name;
  board.group.add(mesh);
  return {
    mesh,
    drawDisc: ({picture, outlineColor, dash}) =>
      redraw(context => {
        const circle = {x: size / 2, y: size / 2, diameter: size};
        fillCircle(context, {...circle, color: colors.surface});
        strokeCircle(context, {
          ...circle,
          width: 12,
          color: outlineColor,
          dash,
        });
        drawPicture(context, picture, {...circle, size: size * 0.62});
      }),
  };
};

const positionDisc = ({mesh}, circle) => {
  mesh.position.set(circle.x, circle.y, 0);
  mesh.scale.setScalar(circle.diameter / DISC_SIZE_DP);
};

/** Sets `point` under the fingertip, and returns whether that is within `distance` of `board`. */
const locateHand = (hand, board, distance, point) => {
  board.projectPosition(hand.tip, point);
  return hand.isTracked && point.z <= distance;
};

/** Returns the task of dragging an object to its target, on a board that fits the measured reach. */
export const createReachAndDrag = ({
  player,
  board,
  reachPlane,
  workingHands,
  random,
  t,
  showPrompt,
  playFeedback,
}) => {
  const {level, affectedSide, neglectSide} = player.job;
  const {area} = board;
  const scene = getReachScene(player.getState().roundIndex);
  const {tone} = scene;
  board.setBounds({
    ...reachPlane,
    width: reachPlane.width / METERS_PER_DP,
    height: reachPlane.height / METERS_PER_DP,
  });
  const background = createPanel(area);
  background.redraw(context => {
    context.globalAlpha = BOARD_OPACITY;
    drawBoard(context, {area, tone, anchorSide: neglectSide});
  });
  board.group.add(background.mesh);
  const targetDisc = createDisc(board, 'target', RENDER_ORDER.target);
  const objectDisc = createDisc(board, 'object', RENDER_ORDER.item);
  const burst = createBurst(board);
  const point = new Vector3();
  let remainingDelayMs = 0;
  let trial;
  let drag;
  let hand = workingHands[0];

  const renderGrip = () =>
    objectDisc.drawDisc({
      picture: scene.object,
      outlineColor: drag.isHeld ? colors.accent : colors.primary,
    });

  const startTrial = () => {
    trial = reachAndDrag.createTrial({level, random, area, affectedSide});
    drag = createDrag(trial);
    positionDisc(targetDisc, trial.target);
    positionDisc(objectDisc, trial.object);
    renderGrip();
  };

  const completeTrial = () => {
    remainingDelayMs = NEXT_TRIAL_DELAY_MS;
    positionDisc(objectDisc, {
      ...trial.target,
      diameter: trial.object.diameter,
    });
    burst.showBurst(trial.target);
    playFeedback('success', hand);
    player.recordResult({level, strokes: drag.strokes});
  };

  const findHandOnObject = () => {
    for (let index = 0; index < workingHands.length; index += 1) {
      hand = workingHands[index];
      if (
        locateHand(hand, board, PICK_UP_DISTANCE_M, point) &&
        isInsideCircle(point, drag.object)
      ) {
        return true;
      }
    }
    return false;
  };

  const updateDrag = deltaMs => {
    const wasHeld = drag.isHeld;
    const isHandInRange = wasHeld
      ? locateHand(hand, board, DROP_DISTANCE_M, point)
      : findHandOnObject();
    if (isHandInRange) {
      drag.moveHand(point, deltaMs);
      positionDisc(objectDisc, drag.object);
    } else {
      drag.dropObject();
    }
    if (drag.isHeld !== wasHeld && !drag.isPlaced) {
      renderGrip();
    }
  };

  targetDisc.drawDisc({
    picture: scene.target,
    outlineColor: tones[tone].solid,
    dash: [24, 20.77],
  });
  showPrompt({text: t(`motor.reachAndDrag.prompts.${scene.name}`)});
  startTrial();

  return {
    update: deltaMs => {
      burst.update(deltaMs);
      if (remainingDelayMs > 0) {
        remainingDelayMs -= deltaMs;
        if (remainingDelayMs <= 0) {
          startTrial();
          player.offerRest();
        }
        return;
      }
      // A pause may already have dropped the object into its target.
      if (!drag.isPlaced) {
        updateDrag(deltaMs);
      }
      if (drag.isPlaced) {
        completeTrial();
      }
    },
    pause: () => {
      if (drag.isHeld) {
        drag.dropObject();
        renderGrip();
      }
    },
  };
};
