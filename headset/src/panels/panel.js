import {
  CanvasTexture,
  CustomBlending,
  Mesh,
  MeshBasicMaterial,
  OneFactor,
  PlaneGeometry,
  SRGBColorSpace,
} from 'three';

import {RENDER_ORDER} from '../theme';

const PIXELS_PER_DP = 1.5;

/**
 * Returns a mesh for a surface that shows a canvas of `width` by `height` dp.
 * `redraw` clears the canvas, and passes its context to `drawContent`.
 */
export const createPanel = ({
  width,
  height,
  renderOrder = RENDER_ORDER.panel,
}) => {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * PIXELS_PER_DP);
  canvas.height = Math.ceil(height * PIXELS_PER_DP);
  const context = canvas.getContext('2d');

  const texture = Object.assign(new CanvasTexture(canvas), {
    colorSpace: SRGBColorSpace,
    // A surface's y axis points down, as the canvas's does.
    flipY: false,
    // Filtering would otherwise darken the edges next to transparent pixels.
    premultiplyAlpha: true,
    anisotropy: 4,
  });
  const mesh = new Mesh(
    new PlaneGeometry(width, height),
    new MeshBasicMaterial({
      map: texture,
      transparent: true,
      depthWrite: false,
      blending: CustomBlending,
      blendSrc: OneFactor,
    }),
  );
  mesh.renderOrder = renderOrder;
  mesh.position.set(width / 2, height / 2, 0);

  const redraw = drawContent => {
    context.reset();
    context.scale(PIXELS_PER_DP, PIXELS_PER_DP);
    texture.needsUpdate = true;
    drawContent(context);
  };

  return {mesh, redraw};
};
