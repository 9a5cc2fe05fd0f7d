import {setTimeout} from 'node:timers/promises';

// Chromium treats a moving finger's lift as a fling, and consumes the next tap to stop it.
const LIFT_DELAY_MS = 120;

export const getCenter = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

/** Returns two independent touches. Playwright's own touchscreen can only tap. */
export const createTouchscreen = async page => {
  const session = await page.context().newCDPSession(page);

  const createTouch = id => {
    let position;
    const dispatchEvent = (type, point) => {
      position = point;
      return session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{id, ...point}],
      });
    };
    const press = point => dispatchEvent('touchStart', point);
    const move = point => dispatchEvent('touchMove', point);
    const lift = () => dispatchEvent('touchEnd', position);
    const stopAndLift = async () => {
      await setTimeout(LIFT_DELAY_MS);
      await lift();
    };
    const tap = async locator => {
      await press(await getCenter(locator));
      await lift();
    };
    return {press, move, lift, stopAndLift, tap};
  };

  return {finger: createTouch(1), palm: createTouch(2)};
};
