export const PACED_EXERCISES = {};
