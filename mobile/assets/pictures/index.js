// SVG bodies from Fluent Emoji Flat (MIT). `npm run add-pictures` extends a set.
import games from './games.json';
import interfacePictures from './interface.json';
import paced from './paced.json';
import patient from './patient.json';
import therapist from './therapist.json';
import words from './words.json';

export const PICTURES = {
  ...interfacePictures,
  ...patient,
  ...therapist,
  ...games,
  ...paced,
  ...words,
};
