import {InstancedMesh, Matrix4} from 'three';

import {drawIcon, fillCircle} from '../panels/drawing';
import {createPanel} from '../panels/panel';
import {RENDER_ORDER, colors, tones} from '../theme';

const MARK_SIZE_DP = 160;

export const drawCheckMark = (context, circle) => {
  fillCircle(context, {...circle, color: tones.success.solid});
  drawIcon(context, 'check', {
    ...circle,
    size: circle.diameter * 0.62,
    color: colors.onPrimary,
  });
};

/**
 * Repeats one drawing on circles of `board`, all in one draw call. `drawMark`
 * receives a context and the circle to draw in.
 */
export const createMarkLayer = (board, maxCount, drawMark) => {
  const size = MARK_SIZE_DP;
  const {mesh, redraw} = createPanel({width: size, height: size});
  redraw(context =>
    drawMark(context, {x: size / 2, y: size / 2, diameter: size}),
  );
  const marks = Object.assign(
    new InstancedMesh(mesh.geometry, mesh.material, maxCount),
    {count: 0, frustumCulled: false, renderOrder: RENDER_ORDER.item},
  );
  board.group.add(marks);

  return {
    addMark: ({x, y, diameter}) => {
      const scale = diameter / size;
      const matrix = new Matrix4().makeScale(scale, scale, 1);
      marks.setMatrixAt(marks.count, matrix.setPosition(x, y, 0));
      marks.count += 1;
      marks.instanceMatrix.needsUpdate = true;
    },
    clearMarks: () => {
      marks.count = 0;
    },
  };
};
