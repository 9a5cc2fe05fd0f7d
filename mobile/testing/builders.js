export const buildPlanItem = overrides => ({
  id: 'item-1',
  exerciseId: 'target-tapping',
  sessionsPerWeek: 7,
  minutes: 10,
  level: 3,
  device: 'tablet',
  patientInstructions: '',
  requiresAssistance: false,
  ...overrides,
});

/** Returns a plan that was published at local noon on `publishDate`. */
export const buildPlan = (publishDate, items = [buildPlanItem()]) => ({
  createdAt: new Date(`${publishDate}T12:00:00`).toISOString(),
  items,
});

/** Returns a session that started at local noon on `localDate`. */
export const buildSession = (localDate, overrides) => ({
  id: `session-${localDate}`,
  exerciseId: 'target-tapping',
  device: 'tablet',
  level: 3,
  startedAt: new Date(`${localDate}T12:00:00`).toISOString(),
  localDate,
  durationSec: 600,
  metrics: {score: 80, repetitionCount: 100},
  ...overrides,
});

export const buildProfile = overrides => ({
  id: 'patient-1',
  displayName: 'Rosa Marín',
  affectedSide: 'right',
  neglectSide: null,
  aphasiaSupport: false,
  goal: '',
  deletionDueAt: null,
  ...overrides,
});

export const buildTherapyRecord = overrides => ({
  profile: buildProfile(),
  plans: [buildPlan('2026-01-01')],
  sessions: [],
  practiceDates: [],
  painAlerts: [],
  ...overrides,
});
