import {createDrag} from './drag';

const FRAME_MS = 100;
const TRIAL = {
  object: {x: 100, y: 0, diameter: 80},
  target: {x: 500, y: 0, diameter: 100},
};
const PICK_UP_XS = [100, 100, 100, 100];

const moveHandAlong = xs => {
  const drag = createDrag(TRIAL);
  xs.forEach(x => drag.moveHand({x, y: 0}, FRAME_MS));
  return drag;
};

it('leaves an object that the hand only passes over', () => {
  expect(moveHandAlong([0, 100, 200, 300]).object.x).toBe(100);
});

it('keeps an object that only passes through the target', () => {
  const drag = moveHandAlong([...PICK_UP_XS, 300, 500, 700]);

  expect(drag).toMatchObject({isHeld: true, isPlaced: false});
});

it('places an object that rests in the target', () => {
  const drag = moveHandAlong([...PICK_UP_XS, 300, 500, 500, 500, 500]);

  expect(drag.isPlaced).toBe(true);
});

it('records the movement without the dwells at its ends', () => {
  const drag = moveHandAlong([...PICK_UP_XS, 100, 300, 500, 500, 500, 500]);

  expect(drag.strokes).toEqual([
    [
      {x: 100, y: 0, timeMs: 500},
      {x: 300, y: 0, timeMs: 600},
      {x: 500, y: 0, timeMs: 700},
    ],
  ]);
});

it('leaves a dropped object where it fell', () => {
  const drag = moveHandAlong([...PICK_UP_XS, 300]);

  drag.dropObject();

  expect(drag).toMatchObject({
    isHeld: false,
    isPlaced: false,
    object: {x: 300},
  });
});
