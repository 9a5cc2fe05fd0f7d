import {sum} from 'd3-array';

const ITEM_FIELDS = [
  'level',
  'sessionsPerWeek',
  'minutes',
  'device',
  'patientInstructions',
  'requiresAssistance',
];

export const SESSIONS_PER_WEEK_RANGE = {min: 1, max: 14};
export const MINUTES_RANGE = {min: 5, max: 60};

export const createPlanItem = exercise => ({
  exerciseId: exercise.id,
  level: exercise.minLevel,
  sessionsPerWeek: 5,
  minutes: 10,
  device: exercise.devices.includes('headset') ? 'either' : 'tablet',
  patientInstructions: '',
  requiresAssistance: exercise.isStanding,
});

export const computeWeeklyMinutes = items =>
  sum(items, item => item.sessionsPerWeek * item.minutes);

const findItem = (items, exerciseId) =>
  items.find(item => item.exerciseId === exerciseId);

/**
 * Returns what turns `baseItems` into `items`. Each change is
 * {kind: 'added' | 'removed' | 'changed', exerciseId}; the last kind adds
 * {field, from, to}.
 */
export const listPlanChanges = (baseItems, items) => [
  ...items.flatMap(item => {
    const {exerciseId} = item;
    const baseItem = findItem(baseItems, exerciseId);
    if (!baseItem) {
      return [{kind: 'added', exerciseId}];
    }
    return ITEM_FIELDS.filter(field => item[field] !== baseItem[field]).map(
      field => ({
        kind: 'changed',
        exerciseId,
        field,
        from: baseItem[field],
        to: item[field],
      }),
    );
  }),
  ...baseItems
    .filter(({exerciseId}) => !findItem(items, exerciseId))
    .map(({exerciseId}) => ({kind: 'removed', exerciseId})),
];

/**
 * Applies the draft's changes since `baseItems` to `latestItems`, which a
 * colleague published meanwhile. Where both changed a value, the draft wins.
 */
export const mergePlanItems = ({baseItems, draftItems, latestItems}) => {
  const merged = new Map(latestItems.map(item => [item.exerciseId, item]));
  for (const {kind, exerciseId, field, to} of listPlanChanges(
    baseItems,
    draftItems,
  )) {
    if (kind === 'removed') {
      merged.delete(exerciseId);
    } else if (kind === 'changed' && merged.has(exerciseId)) {
      merged.set(exerciseId, {...merged.get(exerciseId), [field]: to});
    } else {
      merged.set(exerciseId, findItem(draftItems, exerciseId));
    }
  }
  return [...merged.values()];
};
