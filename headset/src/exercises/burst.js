import {RingGeometry} from 'three';

import {createFlatMesh} from '../scene/flatMesh';
import {RENDER_ORDER, colors} from '../theme';

const BURST_DURATION_MS = 450;

/** A ring that widens and fades around a success. */
export const createBurst = board => {
  const ring = createFlatMesh(new RingGeometry(0.46, 0.5, 48), {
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
