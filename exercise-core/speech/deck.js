import {shuffleItems} from '../random.js';

/** Returns the items from `minContentLevel` to `maxContentLevel`, inclusive. */
export const selectPool = (itemsByLevel, {minContentLevel, maxContentLevel}) =>
  itemsByLevel.slice(minContentLevel - 1, maxContentLevel).flat();

/** Returns a deck that yields every item of `pool` before it repeats one, and none twice in a row. */
export const createDeck = ({pool, random}) => {
  let queue = [];
  let currentItem = null;

  const drawItem = () => {
    if (queue.length === 0) {
      queue = shuffleItems(random, pool);
      if (queue[0] === currentItem) {
        queue.reverse();
      }
    }
    currentItem = queue.shift();
    return currentItem;
  };

  return {drawItem};
};
