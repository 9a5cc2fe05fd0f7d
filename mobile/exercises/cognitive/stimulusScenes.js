// A similar picture resembles the target in colour or shape, but never differs by colour alone.
const SCENES = [
  {
    tone: 'cognitive',
    target: ['red-apple'],
    similar: ['strawberry', 'cherries', 'tomato'],
    different: ['key', 'umbrella', 'four-leaf-clover', 'anchor'],
  },
  {
    tone: 'success',
    target: ['sunflower'],
    similar: ['sun', 'blossom', 'rosette'],
    different: ['teapot', 'butterfly', 'grapes', 'anchor'],
  },
  {
    tone: 'motor',
    target: ['fish'],
    similar: ['dolphin', 'spouting-whale', 'shark'],
    different: ['carrot', 'bell', 'tulip', 'cactus'],
  },
  {
    tone: 'primary',
    target: ['tangerine'],
    similar: ['peach', 'mango', 'basketball'],
    different: ['bicycle', 'umbrella', 'herb', 'camera'],
  },
  {
    tone: 'warning',
    target: ['maple-leaf'],
    similar: ['fire', 'fallen-leaf', 'crab'],
    different: ['glasses', 'turtle', 'droplet', 'eggplant'],
  },
];

export const getStimulusScene = roundIndex =>
  SCENES[roundIndex % SCENES.length];

/** Returns the picture for a stimulus of `kind`. `index` varies it. */
export const getStimulusPicture = (scene, kind, index = 0) =>
  scene[kind][index % scene[kind].length];

export const getStimulusLabelKey = kind =>
  kind === 'target' ? 'cognitive.target' : 'cognitive.distractor';
