import {Group} from 'three';

import {drawBoard} from './board';
import {createMarkLayer, drawCheckMark} from './marks';
import {fillCircle} from '../panels/drawing';
import {createPanel} from '../panels/panel';
import {drawText} from '../panels/text';
import {createHandModel} from '../scene/handModel';
import {HAND_COLORS, colors, tones} from '../theme';

const BOARD_BOUNDS = {
  width: 760,
  height: 480,
  centerY: -0.04,
  distance: 0.54,
};
const DP_PER_HAND_METER = 1350;
const WRIST_Y_DP = 345;
const WRIST_POSITION_M = [0.09, 0, 0.035];
const DOT_DIAMETER_DP = 40;
const DOT_PITCH_DP = 56;
const DOT_Y_DP = 434;

/** Fills `board` with two hands that demonstrate a movement, and a dot for each repetition. */
export const createMirrorGuide = ({
  board,
  handScenes,
  t,
  anchorSide,
  maxRepetitionCount,
}) => {
  const {area} = board;
  board.setBounds(BOARD_BOUNDS);
  const background = createPanel(area);
  const checkMarks = createMarkLayer(board, maxRepetitionCount, drawCheckMark);
  const [left, right] = ['left', 'right'].map(side =>
    createHandModel(handScenes, side, HAND_COLORS.guide),
  );
  const handGroup = new Group().add(left.object, right.object);
  handGroup.position.set(area.width / 2, WRIST_Y_DP, 0);
  handGroup.scale.set(1, -1, 1).multiplyScalar(DP_PER_HAND_METER);
  board.group.add(background.mesh, handGroup);

  // Fingers up, and the palm toward the wearer.
  const [wrist] = right.bones;
  wrist.position.fromArray(WRIST_POSITION_M);
  wrist.rotation.set(Math.PI / 2, 0, Math.PI);
  const upright = wrist.quaternion.clone();
  let dots;

  return {
    showSet: ({movement, repetitionCount}) => {
      dots = Array.from({length: repetitionCount}, (_, index) => ({
        x: area.width / 2 + (index - (repetitionCount - 1) / 2) * DOT_PITCH_DP,
        y: DOT_Y_DP,
        diameter: DOT_DIAMETER_DP,
      }));
      checkMarks.clearMarks();
      background.redraw(context => {
        drawBoard(context, {area, tone: 'motor', anchorSide});
        drawText(context, t(`paced.movements.${movement}.name`), {
          x: area.width / 2,
          middle: 46,
          size: 28,
          weight: 600,
          color: tones.motor.foreground,
        });
        dots.forEach(dot =>
          fillCircle(context, {...dot, color: colors.surface}),
        );
      });
    },
    markRepetition: index => checkMarks.addMark(dots[index]),
    showPose: pose => {
      wrist.quaternion.copy(upright);
      right.applyPose(pose);
      left.mirrorModel(right);
    },
  };
};
