import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const CODE_POINTS = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

export const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

/** Draws the Ionicon `name` around (`x`, `y`). */
export const drawIcon = (name, {x = 0, y = 0, size}, color) =>
  `<text x="${x}" y="${y}" font-family="Ionicons" font-size="${size}" text-anchor="middle" dominant-baseline="central" fill="${color}">&#${CODE_POINTS[name]};</text>`;
