import {mergePlanItems} from './planItems';
import {buildPlanItem} from '../../testing/builders';

const tapping = buildPlanItem({level: 3, minutes: 10});
const memory = buildPlanItem({exerciseId: 'memory-cards'});
const reading = buildPlanItem({exerciseId: 'read-aloud'});

const mergeFromTapping = (draftItems, latestItems) =>
  mergePlanItems({baseItems: [tapping], draftItems, latestItems});

it('keeps changes to different fields of one item', () => {
  expect(
    mergeFromTapping([{...tapping, level: 4}], [{...tapping, minutes: 15}]),
  ).toMatchObject([{level: 4, minutes: 15}]);
});

it('keeps the value of the draft when both changed a field', () => {
  expect(
    mergeFromTapping([{...tapping, level: 4}], [{...tapping, level: 2}]),
  ).toMatchObject([{level: 4}]);
});

it('keeps the additions of both', () => {
  expect(mergeFromTapping([tapping, memory], [tapping, reading])).toEqual([
    tapping,
    reading,
    memory,
  ]);
});

it('keeps the removal of an item that the draft left unchanged', () => {
  expect(mergeFromTapping([tapping, memory], [])).toEqual([memory]);
});
