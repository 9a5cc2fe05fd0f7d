import {
  kneeExtension,
  mirrorTherapy,
  seatedMarching,
  sitToStand,
  tableSlides,
} from 'exercise-core';

import PacedExercise from './PacedExercise';

const createEntry = ({rules, localeKey, needsSafetyCheck = false}) => ({
  rules,
  localeKey,
  summaryMetrics: ['repetitionCount', 'completedSetCount'],
  keepsStateOnRotation: true,
  Component: props => (
    <PacedExercise
      {...props}
      rules={rules}
      localeKey={localeKey}
      needsSafetyCheck={needsSafetyCheck}
    />
  ),
});

export const PACED_EXERCISES = {
  'table-slides': createEntry({
    rules: tableSlides,
    localeKey: 'paced.tableSlides',
  }),
  'mirror-therapy': createEntry({
    rules: mirrorTherapy,
    localeKey: 'paced.mirrorTherapy',
  }),
  'seated-marching': createEntry({
    rules: seatedMarching,
    localeKey: 'paced.seatedMarching',
  }),
  'knee-extension': createEntry({
    rules: kneeExtension,
    localeKey: 'paced.kneeExtension',
  }),
  'sit-to-stand': createEntry({
    rules: sitToStand,
    localeKey: 'paced.sitToStand',
    needsSafetyCheck: true,
  }),
};
