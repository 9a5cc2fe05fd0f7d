import {targetTapping} from 'exercise-core';

import TargetTapping from './TargetTapping';

export const MOTOR_EXERCISES = {
  'target-tapping': {
    rules: targetTapping,
    Component: TargetTapping,
    localeKey: 'motor.targetTapping',
    summaryMetrics: ['repetitionCount', 'movementTimeMs'],
  },
};
