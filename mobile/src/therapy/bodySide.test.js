import {describeBodySide} from './bodySide';

it('names the stronger hand for mirror therapy', () => {
  const exercise = {
    id: 'mirror-therapy',
    domain: 'upperLimb',
    bodySide: 'both',
  };

  expect(describeBodySide(exercise, 'left').side).toBe('right');
});
