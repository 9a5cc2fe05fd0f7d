// Green is left out, because it marks a success.
const SCENE_TONES = ['speech', 'cognitive', 'warning', 'primary', 'motor'];

export const getSceneTone = roundIndex =>
  SCENE_TONES[roundIndex % SCENE_TONES.length];
