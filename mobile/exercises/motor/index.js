import {pathTracing, reachAndDrag, targetTapping} from 'exercise-core';

import ReachAndDrag from './reach/ReachAndDrag';
import TargetTapping from './TargetTapping';
import PathTracing from './tracing/PathTracing';

export const MOTOR_EXERCISES = {
  'target-tapping': {
    rules: targetTapping,
    Component: TargetTapping,
    localeKey: 'motor.targetTapping',
    summaryMetrics: ['repetitionCount', 'movementTimeMs'],
  },
  'path-tracing': {
    rules: pathTracing,
    Component: PathTracing,
    localeKey: 'motor.pathTracing',
    summaryMetrics: ['repetitionCount', 'insideCorridorPercent'],
  },
  'reach-and-drag': {
    rules: reachAndDrag,
    Component: ReachAndDrag,
    localeKey: 'motor.reachAndDrag',
    summaryMetrics: ['repetitionCount', 'movementTimeMs'],
  },
};
