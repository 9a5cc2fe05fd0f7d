import {BODY_SCENE_FACTORIES} from './bodyScenes.js';
import {HAND_MOVEMENTS} from './handPoses.js';
import {createMirrorScene} from './mirrorScene.js';

/**
 * Returns the picture of `movement` for an affected right side. `colors` are
 * the figure's, plus a `tint` for the room.
 * - viewBox: the rectangle that must be visible, in centimetres.
 * - backdrop: the SVG shapes that do not move.
 * - listLayers({extent, repetitionIndex}): each {part, transform}, back to
 *   front. A part is {bounds, shapes}. Only the transforms depend on the
 *   position, so a renderer draws each part once.
 */
export const createFigureScene = (movement, colors) =>
  HAND_MOVEMENTS.includes(movement)
    ? createMirrorScene(movement, colors)
    : BODY_SCENE_FACTORIES[movement](colors);

/** Extends `viewBox` around its centre to the aspect ratio of `size`. */
export const fitViewBox = (viewBox, size) => {
  const scale = Math.min(
    size.width / viewBox.width,
    size.height / viewBox.height,
  );
  const width = size.width / scale;
  const height = size.height / scale;
  return {
    x: viewBox.x + (viewBox.width - width) / 2,
    y: viewBox.y + (viewBox.height - height) / 2,
    width,
    height,
    scale,
  };
};
