import {RingGeometry} from 'three';

import {createFlatMesh} from '../scene/flatMesh';
import {RENDER_ORDER, colors} from '../theme';

const BURST_DURATION_MS = 450;
const GROWTH_SHARE = 0.65;

const renderBurst = ({ring, diameter, elapsedMs}) => {
  const progress = elapsedMs / BURST_DURATION_MS;
  ring.scale.setScalar(diameter * (1 + GROWTH_SHARE * progress));
  ring.material.opacity = 1 - progress;
  ring.visible = progress < 1;
};

/** A ring that widens and fades around a success. */
export const createBurst = board => {
  const ring = createFlatMesh(new RingGeometry(0.46, 0.5, 48), {
    color: colors.accent,
    renderOrder: RENDER_ORDER.effect,
  });
  const burst = {ring, diameter: 1, elapsedMs: BURST_DURATION_MS};
  renderBurst(burst);
  board.group.add(ring);

  return {
    showBurst: ({x, y, diameter}) => {
      ring.position.set(x, y, 0);
      burst.diameter = diameter;
      burst.elapsedMs = 0;
    },
    // Also runs while the ring is hidden, so that V8 optimizes it early.
    update: deltaMs => {
      burst.elapsedMs = Math.min(burst.elapsedMs + deltaMs, BURST_DURATION_MS);
      renderBurst(burst);
    },
  };
};
