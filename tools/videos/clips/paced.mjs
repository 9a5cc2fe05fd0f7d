import {
  createFigureScene,
  createPacedSet,
  fitViewBox,
  getPacedPosition,
} from 'exercise-core';

import {FRAME, drawBackground, drawLayers, drawScaled} from '../shapes.mjs';
import {figureColors, tones} from '../theme.mjs';

const SCENE_COLORS = {...figureColors, tint: tones.primary.solid};

const drawRepetition = (set, timeMs) => {
  const scene = createFigureScene(set.movement, SCENE_COLORS);
  const {x, y, scale} = fitViewBox(scene.viewBox, FRAME);
  return [
    drawBackground(),
    drawScaled({x: -x * scale, y: -y * scale}, scale, [
      ...scene.backdrop,
      ...drawLayers(scene.listLayers(getPacedPosition(set, timeMs))),
    ]),
  ];
};

/** Returns a clip at the pace of `level`. Each repetition shows the level's next movement. */
export const createPacedClip = (rules, {level, repetitionCount}) => {
  const sets = Array.from({length: repetitionCount}, (_, setIndex) =>
    createPacedSet(rules.getLevelParameters(level), {setIndex}),
  );
  const {repetitionMs} = sets[0];
  return {
    durationMs: repetitionCount * repetitionMs,
    drawFrame: timeMs =>
      drawRepetition(sets[Math.floor(timeMs / repetitionMs)], timeMs),
  };
};
