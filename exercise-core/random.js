import {shuffler} from 'd3-array';
import {randomLcg} from 'd3-random';

/** Returns a function that yields the same numbers in [0, 1) for one `seed`. */
export const createRandom = seed => randomLcg(seed);

export const pickNumber = (random, min, max) => min + random() * (max - min);

export const pickItem = (random, items) =>
  items[Math.floor(random() * items.length)];

export const shuffleItems = (random, items) => shuffler(random)([...items]);
