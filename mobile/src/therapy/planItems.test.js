import {mergePlanItems} from './planItems';
import {buildPlanItem} from '../../testing/builders';

const tappingItem = buildPlanItem({level: 3, minutes: 10});
const memoryItem = buildPlanItem({exerciseId: 'memory-cards'});
const readingItem = buildPlanItem({exerciseId: 'read-aloud'});

const mergeFromTapping = (draftItems, latestItems) =>
  mergePlanItems({baseItems: [tappingItem], draftItems, latestItems});

it('keeps changes to different fields of one item', () => {
  expect(
    mergeFromTapping(
      [{...tappingItem, level: 4}],
      [{...tappingItem, minutes: 15}],
    ),
  ).toMatchObject([{level: 4, minutes: 15}]);
});

it('keeps the value of the draft when both changed a field', () => {
  expect(
    mergeFromTapping(
      [{...tappingItem, level: 4}],
      [{...tappingItem, level: 2}],
    ),
  ).toMatchObject([{level: 4}]);
});

it('keeps the additions of both', () => {
  expect(
    mergeFromTapping([tappingItem, memoryItem], [tappingItem, readingItem]),
  ).toEqual([tappingItem, readingItem, memoryItem]);
});

it('keeps the removal of an item that the draft left unchanged', () => {
  expect(mergeFromTapping([tappingItem, memoryItem], [])).toEqual([memoryItem]);
});
