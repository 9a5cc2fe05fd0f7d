import {range} from 'd3-array';
import {
  createFigureScene,
  createPacedSet,
  fitViewBox,
  getPacedPosition,
} from 'exercise-core';

import {FRAME, drawBackground, drawLayers, drawScaled} from '../shapes.mjs';
import {figureColors, tones} from '../theme.mjs';

export const SCENE_COLORS = {...figureColors, tint: tones.primary.solid};

/** Fills the frame with `scene` at a `position` of getPacedPosition. */
export const drawFigureScene = (scene, position) => {
  const {x, y, scale} = fitViewBox(scene.viewBox, FRAME);
  return [
    drawBackground(),
    drawScaled({x: -x * scale, y: -y * scale}, scale, [
      ...scene.backdrop,
      ...drawLayers(scene.listLayers(position)),
    ]),
  ];
};

/** Returns a clip at the pace of `level`. Each repetition shows the level's next movement. */
export const createPacedClip = (rules, {level, repetitionCount}) => {
  const sets = range(repetitionCount).map(setIndex =>
    createPacedSet(rules.getLevelParameters(level), {setIndex}),
  );
  const {repetitionMs} = sets[0];
  const drawFrame = timeMs => {
    const set = sets[Math.floor(timeMs / repetitionMs)];
    return drawFigureScene(
      createFigureScene(set.movement, SCENE_COLORS),
      getPacedPosition(set, timeMs),
    );
  };
  return {durationMs: repetitionCount * repetitionMs, drawFrame};
};
