/** Builders of SVG markup, which both react-native-svg and resvg render. */

export const drawPath = (data, color) => `<path d="${data}" fill="${color}"/>`;

export const drawStroke = (data, color, width) =>
  `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawCircle = ({x = 0, y = 0, radius}, color) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

export const drawEllipse = ({x = 0, y = 0, radiusX, radiusY}, color) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;

export const drawTranslucent = (opacity, shapes) =>
  `<g opacity="${opacity}">${shapes.join('')}</g>`;

export const drawTransformed = (
  {x = 0, y = 0, angle = 0, scaleX = 1, scaleY = 1},
  shapes,
) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scaleY})">${shapes.join('')}</g>`;
