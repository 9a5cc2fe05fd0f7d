import {
  kneeExtension,
  seatedMarching,
  sitToStand,
  tableSlides,
} from 'exercise-core';

import {goNoGoClip} from './goNoGo.mjs';
import {memoryCardsClip} from './memoryCards.mjs';
import {mirrorTherapyClip} from './mirrorTherapy.mjs';
import {createPacedClip} from './paced.mjs';
import {pathTracingClip} from './pathTracing.mjs';
import {reachAndDragClip} from './reachAndDrag.mjs';
import {pictureNamingClip, readAloudClip} from './selfRatedSpeech.mjs';
import {sequenceRecallClip} from './sequenceRecall.mjs';
import {targetTappingClip} from './targetTapping.mjs';
import {visualScanningClip} from './visualScanning.mjs';
import {wordPictureMatchingClip} from './wordPictureMatching.mjs';

/** Each exercise's clip, by id: {durationMs, drawFrame(timeMs)}. */
export const CLIPS = {
  'target-tapping': targetTappingClip,
  'path-tracing': pathTracingClip,
  'reach-and-drag': reachAndDragClip,
  'table-slides': createPacedClip(tableSlides, {level: 1, repetitionCount: 2}),
  'mirror-therapy': mirrorTherapyClip,
  'seated-marching': createPacedClip(seatedMarching, {
    level: 1,
    repetitionCount: 4,
  }),
  'knee-extension': createPacedClip(kneeExtension, {
    level: 1,
    repetitionCount: 2,
  }),
  'sit-to-stand': createPacedClip(sitToStand, {level: 1, repetitionCount: 1}),
  'visual-scanning': visualScanningClip,
  'go-no-go': goNoGoClip,
  'memory-cards': memoryCardsClip,
  'sequence-recall': sequenceRecallClip,
  'read-aloud': readAloudClip,
  'picture-naming': pictureNamingClip,
  'word-picture-matching': wordPictureMatchingClip,
};
