import {mirrorTherapy} from 'exercise-core';

import {EXERCISES, getWorkingSide} from './exercises';
import catalogue from '../../../backend/exercises/catalogue.json';
import {HAND_SHAPES} from '../scene/handShapes';

it("has the catalogue's headset exercises", () => {
  const expectedIds = catalogue
    .filter(({devices}) => devices.includes('headset'))
    .map(({id}) => id);

  expect(Object.keys(EXERCISES).sort()).toEqual(expectedIds.sort());
});

it('has a hand shape for each mirror therapy movement', () => {
  expect(Object.keys(HAND_SHAPES)).toEqual(
    mirrorTherapy.getLevelParameters(8).movements,
  );
});

it.each([
  ['reach-and-drag', 'left', 'left'],
  ['reach-and-drag', 'both', 'either'],
  ['mirror-therapy', 'left', 'right'],
  ['mirror-therapy', 'right', 'left'],
  ['visual-scanning', 'left', 'either'],
])(
  'plays %s for the affected side %s with the hand: %s',
  (exerciseId, affectedSide, expectedSide) => {
    expect(getWorkingSide({exerciseId, affectedSide})).toBe(expectedSide);
  },
);
