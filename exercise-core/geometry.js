export const computeDistance = (from, to) => {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
};

export const isInsideCircle = (point, circle) => {
  'worklet';
  return computeDistance(point, circle) <= circle.diameter / 2;
};
