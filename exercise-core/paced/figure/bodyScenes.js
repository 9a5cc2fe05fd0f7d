import {
  getKneeExtensionPose,
  getMarchPose,
  getSitToStandPose,
  getTableSlidePose,
} from './bodyPoses.js';
import {solveBody} from './bodySkeleton.js';
import {drawChair, drawRoom, drawTable, drawTowel} from './furniture.js';
import {
  drawFoot,
  drawForearm,
  drawHand,
  drawShank,
  drawThigh,
  drawUpperArm,
} from './limbParts.js';
import {drawHead, drawTrunk} from './trunkParts.js';

const SEATED_VIEW_BOX = {x: -76, y: -146, width: 120, height: 158};
const REACHING_VIEW_BOX = {x: -68, y: -146, width: 136, height: 158};
const STANDING_VIEW_BOX = {x: -74, y: -186, width: 124, height: 198};

const getFarSideColors = colors => ({
  ...colors,
  skin: colors.skinShade,
  sleeve: colors.shirtShade,
  trousers: colors.trousersShade,
  shoe: colors.shoeShade,
  white: colors.whiteShade,
});

const listLegLayers = (joints, colors) => [
  {part: drawFoot(colors), transform: joints.foot},
  {part: drawShank(colors), transform: joints.shank},
  {part: drawThigh(colors), transform: joints.thigh},
];

const listArmLayers = (joints, colors) => [
  {part: drawHand(colors), transform: joints.hand},
  {part: drawForearm(colors), transform: joints.forearm},
  {part: drawUpperArm(colors), transform: joints.upperArm},
];

/** Returns the layers of the joints from solveBody, back to front. */
export const listBodyLayers = ({trunk, head, near, far}, colors) => [
  ...listLegLayers(far, getFarSideColors(colors)),
  ...listArmLayers(far, getFarSideColors(colors)),
  ...listLegLayers(near, colors),
  {part: drawTrunk(colors), transform: trunk},
  {part: drawHead(colors), transform: head},
  ...listArmLayers(near, colors),
];

const createChairScene = ({viewBox, getPose}, colors) => ({
  viewBox,
  backdrop: [...drawRoom(viewBox, colors), ...drawChair(colors)],
  listLayers: position => listBodyLayers(solveBody(getPose(position)), colors),
});

const createTableScene = colors => ({
  viewBox: REACHING_VIEW_BOX,
  backdrop: [
    ...drawRoom(REACHING_VIEW_BOX, colors),
    ...drawChair(colors),
    ...drawTable(colors),
  ],
  listLayers: position => {
    const joints = solveBody(getTableSlidePose(position));
    return [
      {part: drawTowel(colors), transform: joints.near.hand},
      ...listBodyLayers(joints, colors),
    ];
  },
});

export const BODY_SCENE_FACTORIES = {
  tableSlide: createTableScene,
  march: colors =>
    createChairScene({viewBox: SEATED_VIEW_BOX, getPose: getMarchPose}, colors),
  kneeExtension: colors =>
    createChairScene(
      {viewBox: REACHING_VIEW_BOX, getPose: getKneeExtensionPose},
      colors,
    ),
  sitToStand: colors =>
    createChairScene(
      {viewBox: STANDING_VIEW_BOX, getPose: getSitToStandPose},
      colors,
    ),
};
