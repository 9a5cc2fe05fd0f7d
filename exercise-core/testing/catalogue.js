import catalogue from '../../backend/exercises/catalogue.json';

export const getCatalogueEntry = exerciseId =>
  catalogue.find(entry => entry.id === exerciseId);

/** Returns the score from which the engine proposes a higher level. */
export const getRaiseThreshold = exerciseId =>
  0.8 * getCatalogueEntry(exerciseId).target_score;

export const listLevels = exerciseId =>
  Array.from(
    {length: getCatalogueEntry(exerciseId).max_level},
    (_, index) => index + 1,
  );
