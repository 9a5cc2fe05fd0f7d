export const SPEECH_EXERCISES = {};
