/** The videos use the app's light theme. */
export {
  lightColors as colors,
  lightTones as tones,
} from '../../mobile/src/theme/colors.js';
export {lightFigureColors as figureColors} from '../../mobile/src/theme/figureColors.js';
