const FINGERS = ['index', 'middle', 'ring', 'pinky'];
const FINGER_SEGMENTS = [
  'metacarpal',
  'phalanx-proximal',
  'phalanx-intermediate',
  'phalanx-distal',
  'tip',
];

/** The joints of a WebXR hand, each after its parent. */
export const JOINT_NAMES = [
  'wrist',
  'thumb-metacarpal',
  'thumb-phalanx-proximal',
  'thumb-phalanx-distal',
  'thumb-tip',
  ...FINGERS.flatMap(finger =>
    FINGER_SEGMENTS.map(segment => `${finger}-finger-${segment}`),
  ),
];

const bendFinger = (finger, [proximal, intermediate, distal]) => ({
  [`${finger}-finger-phalanx-proximal`]: {flexion: proximal},
  [`${finger}-finger-phalanx-intermediate`]: {flexion: intermediate},
  [`${finger}-finger-phalanx-distal`]: {flexion: distal},
});

/**
 * The end position of each mirror therapy movement, in degrees from a flat
 * hand. `flexion` bends toward the palm, and `deviation` toward the thumb's side.
 */
export const HAND_SHAPES = {
  fist: {
    ...bendFinger('index', [72, 92, 55]),
    ...bendFinger('middle', [76, 92, 55]),
    ...bendFinger('ring', [78, 92, 55]),
    ...bendFinger('pinky', [80, 88, 55]),
    'thumb-metacarpal': {deviation: 12, flexion: 12},
    'thumb-phalanx-proximal': {flexion: 32},
    'thumb-phalanx-distal': {flexion: 50},
  },
  wristTilt: {wrist: {deviation: -30}},
  spread: {
    'thumb-metacarpal': {flexion: -22},
    'index-finger-phalanx-proximal': {deviation: 22},
    'middle-finger-phalanx-proximal': {deviation: 7},
    'ring-finger-phalanx-proximal': {deviation: -7},
    'pinky-finger-phalanx-proximal': {deviation: -26},
  },
  thumbAcross: {
    'thumb-metacarpal': {flexion: 36},
    'thumb-phalanx-proximal': {flexion: 46},
    'thumb-phalanx-distal': {flexion: 40},
  },
  pinch: {
    ...bendFinger('index', [46, 48, 28]),
    'thumb-metacarpal': {flexion: 22},
    'thumb-phalanx-proximal': {flexion: 16},
    'thumb-phalanx-distal': {flexion: 18},
  },
};
