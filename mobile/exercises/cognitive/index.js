import {
  goNoGo,
  memoryCards,
  sequenceRecall,
  visualScanning,
} from 'exercise-core';

import GoNoGo from './goNoGo/GoNoGo';
import MemoryCards from './memory/MemoryCards';
import VisualScanning from './scanning/VisualScanning';
import SequenceRecall from './sequence/SequenceRecall';

export const COGNITIVE_EXERCISES = {
  'visual-scanning': {
    rules: visualScanning,
    Component: VisualScanning,
    localeKey: 'cognitive.visualScanning',
    summaryMetrics: [
      'repetitionCount',
      'leftOmissionCount',
      'rightOmissionCount',
    ],
  },
  'go-no-go': {
    rules: goNoGo,
    Component: GoNoGo,
    localeKey: 'cognitive.goNoGo',
    summaryMetrics: ['repetitionCount', 'reactionTimeMs'],
  },
  'memory-cards': {
    rules: memoryCards,
    Component: MemoryCards,
    localeKey: 'cognitive.memoryCards',
    summaryMetrics: ['repetitionCount', 'avoidableErrorCount'],
  },
  'sequence-recall': {
    rules: sequenceRecall,
    Component: SequenceRecall,
    localeKey: 'cognitive.sequenceRecall',
    summaryMetrics: ['repetitionCount', 'longestSpan'],
  },
};
