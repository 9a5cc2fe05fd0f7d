/** Returns the absolute position and size of a circle {x, y, diameter}. */
export const getCircleStyle = ({x, y, diameter}) => {
  'worklet';
  return {
    left: x - diameter / 2,
    top: y - diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
};
