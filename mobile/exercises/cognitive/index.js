export const COGNITIVE_EXERCISES = {};
