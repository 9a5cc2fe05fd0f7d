import {Color} from 'three';

import {colors, tones} from '../theme';

/** Mixes in sRGB, as a design tool does. */
const mixColors = (from, to, share) =>
  new Color(from)
    .convertLinearToSRGB()
    .lerp(new Color(to).convertLinearToSRGB(), share)
    .convertSRGBToLinear();

const {primary, motor, cognitive, speech, success, warning} = tones;

export const SCENERY_COLORS = {
  zenith: mixColors(cognitive.background, cognitive.solid, 0.38),
  haze: mixColors(primary.background, primary.solid, 0.14),
  horizon: mixColors(warning.background, speech.solid, 0.1),
  sun: mixColors(colors.accent, colors.surface, 0.25),
  cloud: mixColors(speech.background, colors.surface, 0.55),
  farRidge: mixColors(primary.background, primary.solid, 0.27),
  middleRidge: mixColors(primary.background, cognitive.solid, 0.45),
  nearRidge: mixColors(cognitive.background, motor.solid, 0.55),
  lake: mixColors(motor.background, cognitive.solid, 0.22),
  shore: mixColors(warning.background, colors.accent, 0.12),
  meadow: mixColors(success.background, success.solid, 0.36),
  terrace: mixColors(warning.background, colors.divider, 0.6),
  rug: mixColors(primary.background, primary.solid, 0.16),
  trunk: mixColors(warning.foreground, colors.divider, 0.4),
  conifer: mixColors(motor.solid, motor.background, 0.15),
  foliage: mixColors(success.solid, warning.background, 0.42),
  lupin: mixColors(primary.background, primary.solid, 0.5),
  blossom: mixColors(speech.background, speech.solid, 0.3),
};
