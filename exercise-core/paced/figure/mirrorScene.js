/**
 * The patient's view of mirror therapy: the left hand moves, and a mirror on
 * the line x = 0 shows it in place of the hidden right hand.
 */
import {
  drawFoldedFinger,
  drawPalm,
  drawRestingForearm,
  drawStraightFinger,
  drawThumbBase,
  drawThumbTip,
} from './handParts.js';
import {getHandPose} from './handPoses.js';
import {attachJoint, computeSmoothstep} from './kinematics.js';
import {drawPath, drawStroke, drawTransformed, drawTranslucent} from './svg.js';

const VIEW_BOX = {x: -27, y: -28, width: 55, height: 41};
const WRIST = {x: -12.5, y: 0, angle: 0};
const THUMB_BASE_OFFSET = {x: -1.6, y: -1.7};
const THUMB_TIP_OFFSET = {y: -4.6};
const FINGERS = [
  {knuckle: {x: -3.15, y: -9.4}, length: 6.6, fanAngle: -17, curl: 'indexCurl'},
  {knuckle: {x: -1.05, y: -10}, length: 7.2, fanAngle: -3, curl: 'otherCurl'},
  {knuckle: {x: 1.05, y: -9.7}, length: 6.7, fanAngle: 12, curl: 'otherCurl'},
  {knuckle: {x: 3.1, y: -8.9}, length: 5.2, fanAngle: 29, curl: 'otherCurl'},
];

const reflectTransform = transform => ({
  ...transform,
  x: -transform.x,
  angle: -transform.angle,
});

const reflectShapes = shapes => drawTransformed({scaleX: -1}, shapes);

// Flipped in the drawing, so that no animated view combines a flip with a rotation.
const reflectPart = ({bounds, shapes}) => ({
  bounds: {...bounds, x: -bounds.x - bounds.width},
  shapes: [reflectShapes(shapes)],
});

const solveFinger = (finger, wrist, pose) => {
  const curl = pose[finger.curl];
  const knuckle = attachJoint(
    wrist,
    finger.knuckle,
    wrist.angle + finger.fanAngle * pose.spread,
  );
  // The finger bends toward the viewer, so it shortens and then folds over the palm.
  return {
    length: finger.length,
    top: attachJoint(knuckle, {y: -finger.length * (1 - curl)}),
    foldedShare: computeSmoothstep(curl, 0.15, 1),
  };
};

const listHandLayers = (pose, colors) => {
  const wrist = {...WRIST, angle: pose.wristAngle};
  const fingers = FINGERS.map(finger => solveFinger(finger, wrist, pose));
  const thumbBase = attachJoint(
    wrist,
    THUMB_BASE_OFFSET,
    wrist.angle + pose.thumbBaseAngle,
  );
  const thumbTip = attachJoint(
    thumbBase,
    THUMB_TIP_OFFSET,
    wrist.angle + pose.thumbTipAngle,
  );
  return [
    ...fingers.map(({length, top, foldedShare}) => ({
      part: drawStraightFinger(length, colors),
      transform: {...top, scaleY: 1 - foldedShare / 4},
    })),
    {part: drawPalm(colors), transform: wrist},
    {part: drawThumbBase(colors), transform: thumbBase},
    ...fingers.map(({top, foldedShare}) => ({
      part: drawFoldedFinger(colors),
      transform: {...top, scaleY: foldedShare},
    })),
    {part: drawThumbTip(colors), transform: thumbTip},
  ];
};

const drawMirror = colors => {
  const outline = 'M0 200V-21.5L25.5 -25.5V200Z';
  const glints = 'M2.6 -16.6L5.6 -20.2M2.6 -13.8L8.4 -20.7M20 7L23.4 2.9';
  return [
    drawPath(outline, colors.glass),
    drawTranslucent(0.6, [drawStroke(glints, colors.white, 0.6)]),
    drawStroke(outline, colors.wood, 1.3),
    drawStroke('M-0.5 200V-21.5', colors.woodShade, 0.6),
  ];
};

export const createMirrorScene = (movement, colors) => ({
  viewBox: VIEW_BOX,
  backdrop: [
    drawPath('M-500 -22H500V200H-500Z', `${colors.tint}1F`),
    ...drawMirror(colors),
    drawTransformed(WRIST, drawRestingForearm(colors)),
    reflectShapes([drawTransformed(WRIST, drawRestingForearm(colors))]),
  ],
  listLayers: position => {
    const layers = listHandLayers(getHandPose(movement, position), colors);
    const reflectedLayers = layers.map(({part, transform}) => ({
      part: reflectPart(part),
      transform: reflectTransform(transform),
    }));
    return [...layers, ...reflectedLayers];
  },
});
