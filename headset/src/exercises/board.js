import {InstancedMesh, Matrix4, RingGeometry} from 'three';

import {
  CARD_RADIUS_DP,
  drawAnchorBar,
  drawIcon,
  fillBox,
  fillCircle,
} from '../panels/drawing';
import {createPanel} from '../panels/panel';
import {createShape} from '../scene/shapes';
import {RENDER_ORDER, colors, tones} from '../theme';

const HILLS = [
  {path: 'M0 78Q22 66 50 77T100 70V100H0Z', opacity: 0.1},
  {path: 'M0 90Q28 80 56 89T100 85V100H0Z', opacity: 0.14},
];
const MARK_SIZE_DP = 160;
const BURST_DURATION_MS = 450;

/** Draws the tinted card with soft hills that lies behind a task. */
export const drawBoard = (context, {area, tone, anchorSide}) => {
  const {background, solid} = tones[tone];
  fillBox(context, {...area, radius: CARD_RADIUS_DP, color: background});
  context.save();
  context.clip();
  Object.assign(context, {strokeStyle: colors.surface, lineWidth: 10});
  context.stroke();
  context.scale(area.width / 100, area.height / 100);
  HILLS.forEach(({path, opacity}) => {
    Object.assign(context, {fillStyle: solid, globalAlpha: opacity});
    context.fill(new Path2D(path));
  });
  context.restore();
  drawAnchorBar(context, {...area, side: anchorSide});
};

export const drawCheckMark = (context, circle) => {
  fillCircle(context, {...circle, color: tones.success.solid});
  drawIcon(context, 'check', {
    ...circle,
    size: circle.diameter * 0.62,
    color: colors.onPrimary,
  });
};

/**
 * Stamps one drawing on circles of `board`, all in one draw call. `drawMark`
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

/** A ring that widens and fades around a success. */
export const createBurst = board => {
  const ring = createShape(new RingGeometry(0.46, 0.5, 48), {
    color: colors.accent,
    renderOrder: RENDER_ORDER.effect,
  });
  ring.visible = false;
  board.group.add(ring);

  return {
    showBurst: ({x, y, diameter}) => {
      ring.position.set(x, y, 0);
      ring.scale.setScalar(diameter);
      ring.material.opacity = 1;
      ring.visible = true;
    },
    update: deltaMs => {
      if (ring.visible) {
        const step = deltaMs / BURST_DURATION_MS;
        ring.scale.multiplyScalar(1 + step / 2);
        ring.material.opacity -= step;
        ring.visible = ring.material.opacity > 0;
      }
    },
  };
};
