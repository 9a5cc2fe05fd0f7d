import {Color, Mesh, RingGeometry, ShaderMaterial} from 'three';

import {RENDER_ORDER, colors} from '../theme';

const BURST_DURATION_MS = 450;

// The shaders animate the ring, so JavaScript has no fractional number to box.
const VERTEX_SHADER = `
  const float GROWTH_SHARE = 0.65;
  uniform float elapsedMs;
  uniform float durationMs;
  varying float opacity;

  void main() {
    float progress = elapsedMs / durationMs;
    vec3 scaledPosition = position * (1.0 + GROWTH_SHARE * progress);
    opacity = 1.0 - progress;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(scaledPosition, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 color;
  varying float opacity;

  void main() {
    gl_FragColor = vec4(color, opacity);
    #include <colorspace_fragment>
  }
`;

/**
 * A ring that widens and fades around a success. It is also drawn while fully
 * transparent, so that compiling its shaders does not stall the first success.
 */
export const createBurst = board => {
  const elapsedMs = {value: BURST_DURATION_MS};
  const material = new ShaderMaterial({
    uniforms: {
      elapsedMs,
      durationMs: {value: BURST_DURATION_MS},
      color: {value: new Color(colors.accent)},
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: true,
    depthWrite: false,
  });
  const ring = new Mesh(new RingGeometry(0.46, 0.5, 48), material);
  Object.assign(ring, {frustumCulled: false, renderOrder: RENDER_ORDER.effect});
  board.group.add(ring);

  return {
    showBurst: ({x, y, diameter}) => {
      ring.position.set(x, y, 0);
      ring.scale.setScalar(diameter);
      elapsedMs.value = 0;
    },
    update: deltaMs => {
      elapsedMs.value = Math.min(elapsedMs.value + deltaMs, BURST_DURATION_MS);
    },
  };
};
