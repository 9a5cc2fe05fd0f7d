import {
  darkTones,
  lightColors,
  lightTones,
} from '../../mobile/src/theme/colors';

export const colors = lightColors;
export const tones = lightTones;

/** Shading darkens a hand, so it takes the dark theme's brighter colours. */
export const HAND_COLORS = {
  wearer: darkTones.primary.solid,
  guide: darkTones.motor.solid,
};

/** Layouts use the app's unit. At arm's length, a 72 dp button is 43 mm high. */
export const METERS_PER_DP = 0.0006;

/** Flat layers share a plane, so this order, not their depth, stacks them. */
export const RENDER_ORDER = {
  panel: 1,
  target: 2,
  item: 3,
  effect: 4,
  cursor: 5,
};
