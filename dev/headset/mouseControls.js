import {Euler, Quaternion, Vector3} from 'three';

// Within touching distance of every panel and board.
const FINGERTIP_DISTANCE_M = 0.505;
// iwer positions a hand by its ray's origin. This is the offset from there to the right index fingertip.
const FINGERTIP_OFFSET_M = {x: -0.034, y: 0.064, z: -0.033};
const FIELD_OF_VIEW_RAD = 1.35;
const TURN_STEP_RAD = 0.08;
const TURNS_BY_KEY = {
  ArrowLeft: {pitch: 0, yaw: 1},
  ArrowRight: {pitch: 0, yaw: -1},
  ArrowUp: {pitch: 1, yaw: 0},
  ArrowDown: {pitch: -1, yaw: 0},
};

/** Keeps a fingertip of `device` under the mouse pointer. */
export const attachMouseControls = device => {
  const headRotation = new Euler(0, 0, 0, 'YXZ');
  const mouse = {clientX: innerWidth / 2, clientY: innerHeight};
  let side = 'right';
  // With the eyes in one point, the picture and the pointer share a perspective.
  device.ipd = 0;
  device.fovy = FIELD_OF_VIEW_RAD;

  const updateDevice = () => {
    const scale = (2 * Math.tan(device.fovy / 2)) / innerHeight;
    const direction = new Vector3(
      (mouse.clientX - innerWidth / 2) * scale,
      (innerHeight / 2 - mouse.clientY) * scale,
      -1,
    ).applyEuler(headRotation);
    const offset = new Vector3().copy(FINGERTIP_OFFSET_M);
    offset.x *= side === 'right' ? 1 : -1;
    const position = direction
      .multiplyScalar(FINGERTIP_DISTANCE_M / -direction.z)
      .add(device.position)
      .sub(offset);

    device.quaternion.set(...new Quaternion().setFromEuler(headRotation));
    device.hands.left.connected = side === 'left';
    device.hands.right.connected = side === 'right';
    device.hands[side].position.set(...position);
  };

  addEventListener('pointermove', ({clientX, clientY}) => {
    Object.assign(mouse, {clientX, clientY});
    updateDevice();
  });

  addEventListener('keydown', event => {
    if (!device.activeSession) {
      return;
    }
    if (event.code in TURNS_BY_KEY) {
      headRotation.x += TURNS_BY_KEY[event.code].pitch * TURN_STEP_RAD;
      headRotation.y += TURNS_BY_KEY[event.code].yaw * TURN_STEP_RAD;
    } else if (event.code === 'KeyH') {
      side = side === 'right' ? 'left' : 'right';
    } else if (event.code === 'Space') {
      event.preventDefault();
      device.hands[side].updatePinchValue(1);
    } else if (event.code === 'Escape') {
      device.activeSession.end();
    }
    updateDevice();
  });

  addEventListener('keyup', () => device.hands[side].updatePinchValue(0));
  updateDevice();
};
