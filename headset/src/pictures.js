import games from '../../mobile/assets/pictures/games.json';
import interfacePictures from '../../mobile/assets/pictures/interface.json';

const SVG_BODIES = {...interfacePictures, ...games};
const images = new Map();

export const getPictureUrl = name =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${SVG_BODIES[name]}</svg>`,
  )}`;

/** Decodes the app's pictures, so that a canvas can draw them without waiting. */
export const loadPictures = () =>
  Promise.all(
    Object.keys(SVG_BODIES).map(name => {
      const image = Object.assign(new Image(), {src: getPictureUrl(name)});
      images.set(name, image);
      return image.decode();
    }),
  );

export const drawPicture = (context, name, {x, y, size}) =>
  context.drawImage(images.get(name), x - size / 2, y - size / 2, size, size);
