export * from './exercises.js';
export * from './sets.js';
