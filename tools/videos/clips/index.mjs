import {
  kneeExtension,
  mirrorTherapy,
  seatedMarching,
  sitToStand,
  tableSlides,
} from 'exercise-core';

import {createPacedClip} from './paced.mjs';
import {targetTappingClip} from './targetTapping.mjs';

/** Each exercise's clip, by id: {durationMs, drawFrame(timeMs)}. */
export const CLIPS = {
  'target-tapping': targetTappingClip,
  'table-slides': createPacedClip(tableSlides, {level: 1, repetitionCount: 2}),
  'mirror-therapy': createPacedClip(mirrorTherapy, {
    level: 2,
    repetitionCount: 2,
  }),
  'seated-marching': createPacedClip(seatedMarching, {
    level: 1,
    repetitionCount: 4,
  }),
  'knee-extension': createPacedClip(kneeExtension, {
    level: 1,
    repetitionCount: 2,
  }),
  'sit-to-stand': createPacedClip(sitToStand, {level: 1, repetitionCount: 1}),
};
