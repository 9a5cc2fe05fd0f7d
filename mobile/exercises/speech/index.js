import {pictureNaming, readAloud, wordPictureMatching} from 'exercise-core';

import PictureNaming from './PictureNaming';
import ReadAloud from './ReadAloud';
import WordPictureMatching from './WordPictureMatching';

export const SPEECH_EXERCISES = {
  'read-aloud': {
    rules: readAloud,
    Component: ReadAloud,
    localeKey: 'speech.readAloud',
    summaryMetrics: ['repetitionCount', 'selfScorePercent'],
  },
  'picture-naming': {
    rules: pictureNaming,
    Component: PictureNaming,
    localeKey: 'speech.pictureNaming',
    summaryMetrics: ['repetitionCount', 'uncuedNamingPercent'],
  },
  'word-picture-matching': {
    rules: wordPictureMatching,
    Component: WordPictureMatching,
    localeKey: 'speech.wordPictureMatching',
    summaryMetrics: ['repetitionCount', 'responseTimeMs'],
  },
};
