import {COGNITIVE_EXERCISES} from './cognitive';
import {MOTOR_EXERCISES} from './motor';
import {PACED_EXERCISES} from './paced';
import {SPEECH_EXERCISES} from './speech';

/**
 * Each exercise of the catalogue, by id:
 * - rules: its namespace in exercise-core.
 * - Component: draws the task and forwards input. docs/exercises.md lists its props.
 * - localeKey: the locale entry that holds its `steps` and plain `metrics` labels.
 * - summaryMetrics: what the patient's Summary shows after the score.
 * - keepsStateOnRotation: the component adapts to a new `area`, so the player does not remount it.
 */
export const EXERCISES = {
  ...MOTOR_EXERCISES,
  ...PACED_EXERCISES,
  ...COGNITIVE_EXERCISES,
  ...SPEECH_EXERCISES,
};
