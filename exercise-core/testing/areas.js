export const PHONE_AREA = {width: 320, height: 440};
export const TABLET_AREA = {width: 1120, height: 640};

/** The board that a 360 x 640 dp phone has left under a prompt and above a footer. */
export const PHONE_BOARD = {width: 320, height: 360};

/** Returns the smallest gap between `circles` and the edges of `area`. */
export const computeMinMargin = (circles, {width, height}) =>
  Math.min(
    ...circles.map(
      ({x, y, diameter}) =>
        Math.min(x, y, width - x, height - y) - diameter / 2,
    ),
  );
