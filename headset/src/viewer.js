import {
  Euler,
  Group,
  Matrix4,
  PerspectiveCamera,
  Scene,
  WebGLRenderer,
} from 'three';

import {createFeedback} from './input/feedback';
import {createHands} from './input/hands';
import {loadFonts} from './panels/text';
import {loadPictures} from './pictures';
import {loadHandScenes} from './scene/handModel';
import {createLandscape} from './scene/landscape';
import {createStageView} from './stageView';

const SESSION_MODE = 'immersive-vr';
const NEAR_PLANE_M = 0.05;
const FAR_PLANE_M = 500;
// A stalled frame must not complete a dwell.
const MAX_FRAME_DELTA_MS = 250;

/** Returns insecure or unsupported, or null if this browser can show the exercises. */
export const findMissingRequirement = async () => {
  if (!window.isSecureContext) {
    return 'insecure';
  }
  const isSupported = await navigator.xr?.isSessionSupported(SESSION_MODE);
  return isSupported ? null : 'unsupported';
};

/** Moves `group` to the head and turns it the same way, but keeps it level. */
const alignWithHead = (group, headTransform) => {
  // Passing its DOMPoint to Vector3.copy would make V8 box numbers in every later copy.
  const matrix = new Matrix4().fromArray(headTransform.matrix);
  const yaw = new Euler().setFromRotationMatrix(matrix, 'YXZ').y;
  group.position.setFromMatrixPosition(matrix);
  group.rotation.set(0, yaw, 0);
  group.updateMatrix();
};

/** Loads and builds the scene. `enterSession` must be called during a user gesture. */
export const createViewer = async client => {
  const [handScenes] = await Promise.all([
    loadHandScenes(),
    loadFonts(),
    loadPictures(),
  ]);
  const renderer = new WebGLRenderer({antialias: true});
  const {xr} = renderer;
  xr.enabled = true;
  xr.setReferenceSpaceType('local');
  // Foveation would blur the edges that a scanning exercise trains.
  xr.setFoveation(0);

  // The stage has its origin between the eyes, and faces where the wearer does.
  const stage = new Group();
  const surroundings = new Group().add(createLandscape());
  const scene = new Scene().add(surroundings, stage);
  const camera = new PerspectiveCamera(90, 1, NEAR_PLANE_M, FAR_PLANE_M);
  const {enableSound, playFeedback} = createFeedback();
  const hands = createHands({xr, stage, handScenes});
  const stageView = createStageView({
    client,
    stage,
    hands,
    handScenes,
    playFeedback,
    onExit: () => xr.getSession().end(),
  });
  const groupsToRecenter = new Set();
  let previousTimeMs = 0;

  const requestRecenter = () => groupsToRecenter.add(stage).add(surroundings);

  const recenterGroups = frame => {
    const pose = frame.getViewerPose(xr.getReferenceSpace());
    if (pose) {
      groupsToRecenter.forEach(group => alignWithHead(group, pose.transform));
      groupsToRecenter.clear();
    }
  };

  const renderFrame = (timestamp, frame) => {
    // Outside a session the loop runs without a frame, and the page is shown.
    if (!frame) {
      return;
    }
    if (groupsToRecenter.size > 0) {
      recenterGroups(frame);
    }
    hands.update();
    // V8 passes an integer without allocating.
    const timeMs = Math.round(timestamp);
    stageView.update(Math.min(timeMs - previousTimeMs, MAX_FRAME_DELTA_MS));
    previousTimeMs = timeMs;
    renderer.render(scene, camera);
  };

  let currentPlayer = null;
  client.subscribe(() => {
    const {player} = client.getState();
    if (player && player !== currentPlayer) {
      groupsToRecenter.add(stage);
    }
    currentPlayer = player;
  });

  xr.addEventListener('sessionstart', () => {
    const session = xr.getSession();
    session.addEventListener('visibilitychange', () => {
      requestRecenter();
      client.setWorn(session.visibilityState === 'visible');
    });
    xr.getReferenceSpace().addEventListener('reset', requestRecenter);
    requestRecenter();
    client.setWorn(true);
  });

  xr.addEventListener('sessionend', () => {
    client.setWorn(false);
    client.getState().player?.exit();
  });

  renderer.setAnimationLoop(renderFrame);

  return {
    enterSession: async () => {
      enableSound();
      await xr.setSession(
        await navigator.xr.requestSession(SESSION_MODE, {
          optionalFeatures: ['hand-tracking'],
        }),
      );
    },
  };
};
