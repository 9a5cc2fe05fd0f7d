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

export const buildTherapyRecord = overrides => ({
  plans: [buildPlan('2026-01-01')],
  sessions: [],
  practiceDates: [],
  painAlerts: [],
  ...overrides,
});
