export * from './exercises.js';
export * from './figure/scenes.js';
export * from './sets.js';
