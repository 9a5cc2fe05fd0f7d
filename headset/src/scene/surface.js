import {Group} from 'three';

import {METERS_PER_DP} from '../theme';

/**
 * An upright plane that faces the wearer. Its children use the coordinates of
 * a canvas and of an exercise's `area`: dp from the top left corner.
 */
export const createSurface = stage => {
  const group = new Group();
  const {position: corner, scale} = group;
  const area = {width: 0, height: 0};
  group.visible = false;
  stage.add(group);

  /** Sets `point` to the dp under `position`, and its z to the gap in metres. */
  const projectPosition = (position, point) => {
    point.subVectors(position, corner);
    point.x /= scale.x;
    point.y /= scale.y;
  };

  const containsPoint = ({x, y}) =>
    group.visible && x >= 0 && x <= area.width && y >= 0 && y <= area.height;

  return {
    group,
    area,
    targets: [],
    projectPosition,
    containsPoint,

    /** `width` and `height` are in dp, and the centre is in metres from the eyes. */
    setBounds: ({
      width,
      height,
      centerX = 0,
      centerY,
      distance,
      metersPerDp = METERS_PER_DP,
    }) => {
      Object.assign(area, {width, height});
      scale.set(metersPerDp, -metersPerDp, metersPerDp);
      corner.set(
        centerX - (width * metersPerDp) / 2,
        centerY + (height * metersPerDp) / 2,
        -distance,
      );
    },

    unprojectPoint: (point, position) =>
      position.copy(point).setZ(0).multiply(scale).add(corner),

    /** Returns whether the ray meets the surface, and sets `point` to where. */
    intersectRay: (origin, direction, point) => {
      const length = (corner.z - origin.z) / direction.z;
      point.x = origin.x + direction.x * length;
      point.y = origin.y + direction.y * length;
      point.z = corner.z;
      projectPosition(point, point);
      return length > 0 && containsPoint(point);
    },
  };
};
