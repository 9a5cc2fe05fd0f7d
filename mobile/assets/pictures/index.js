// SVG bodies from Fluent Emoji Flat (MIT). `npm run add-pictures` extends a set.
import interfacePictures from './interface.json';

export const PICTURES = {...interfacePictures};
