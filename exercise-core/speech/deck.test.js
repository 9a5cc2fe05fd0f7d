import {range} from 'd3-array';

import {createDeck, createRandom} from '../index.js';

const drawItems = (pool, drawCount) => {
  const deck = createDeck({pool, random: createRandom(3)});
  return range(drawCount).map(() => deck.drawItem());
};

it('yields every item before it repeats one', () => {
  const items = drawItems(range(20), 20);

  expect(new Set(items).size).toBe(20);
});

it('yields every item again in the second pass', () => {
  const items = drawItems(range(20), 40);

  expect(new Set(items.slice(20)).size).toBe(20);
});

it('reshuffles the pool for the second pass', () => {
  const items = drawItems(range(20), 40);

  expect(items.slice(20)).not.toEqual(items.slice(0, 20));
});

it('never yields an item twice in a row', () => {
  const items = drawItems(range(3), 300);

  expect(items.filter((item, index) => item === items[index - 1])).toEqual([]);
});
