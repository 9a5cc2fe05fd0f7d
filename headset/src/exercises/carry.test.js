import {createCarry} from './carry';

const FRAME_MS = 100;
const TRIAL = {
  object: {x: 100, y: 0, diameter: 80},
  target: {x: 500, y: 0, diameter: 100},
};
const PICK_UP_XS = [100, 100, 100, 100];

const moveHandAlong = xs => {
  const carry = createCarry(TRIAL);
  xs.forEach(x => carry.moveHand({x, y: 0}, FRAME_MS));
  return carry;
};

it('leaves an object that the hand only passes over', () => {
  expect(moveHandAlong([0, 100, 200, 300]).object.x).toBe(100);
});

it('keeps an object that only passes through the target', () => {
  const carry = moveHandAlong([...PICK_UP_XS, 300, 500, 700]);

  expect(carry).toMatchObject({isHeld: true, isPlaced: false});
});

it('places an object that rests in the target', () => {
  const carry = moveHandAlong([...PICK_UP_XS, 300, 500, 500, 500, 500]);

  expect(carry.isPlaced).toBe(true);
});

it('records the movement without the dwells at its ends', () => {
  const carry = moveHandAlong([...PICK_UP_XS, 100, 300, 500, 500, 500, 500]);

  expect(carry.strokes).toEqual([
    [
      {x: 100, y: 0, timeMs: 500},
      {x: 300, y: 0, timeMs: 600},
      {x: 500, y: 0, timeMs: 700},
    ],
  ]);
});

it('leaves a dropped object where it fell', () => {
  const carry = moveHandAlong([...PICK_UP_XS, 300]);

  carry.dropObject();

  expect(carry).toMatchObject({
    isHeld: false,
    isPlaced: false,
    object: {x: 300},
  });
});
