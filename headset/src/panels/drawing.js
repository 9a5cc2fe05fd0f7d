import {ICON_PATHS} from '../icons';
import {colors} from '../theme';

const ANCHOR_WIDTH_DP = 14;
const ANCHOR_INSET_DP = 12;

export const CARD_RADIUS_DP = 40;

export const fillBox = (
  context,
  {left = 0, top = 0, width, height, radius = height / 2, color},
) => {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(left, top, width, height, radius);
  context.fill();
};

export const fillCircle = (context, {x, y, diameter, color}) =>
  fillBox(context, {
    left: x - diameter / 2,
    top: y - diameter / 2,
    width: diameter,
    height: diameter,
    color,
  });

/** The line lies inside the circle. */
export const strokeCircle = (
  context,
  {x, y, diameter, width, color, dash = []},
) => {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
  });
  context.setLineDash(dash);
  context.beginPath();
  context.arc(x, y, (diameter - width) / 2, 0, 2 * Math.PI);
  context.stroke();
};

export const drawIcon = (context, name, {x, y, size, color}) => {
  context.save();
  context.translate(x - size / 2, y - size / 2);
  context.scale(size / 24, size / 24);
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: 2.6,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(new Path2D(ICON_PATHS[name]));
  context.restore();
};

/** Marks the neglected edge of a card, if `side` is left or right. */
export const drawAnchorBar = (context, {side, width, height}) => {
  if (side) {
    fillBox(context, {
      left:
        side === 'left'
          ? ANCHOR_INSET_DP
          : width - ANCHOR_INSET_DP - ANCHOR_WIDTH_DP,
      top: CARD_RADIUS_DP,
      width: ANCHOR_WIDTH_DP,
      height: height - 2 * CARD_RADIUS_DP,
      color: colors.accent,
    });
  }
};
