import * as pictureNaming from './pictureNaming.js';
import * as readAloud from './readAloud.js';
import * as wordPictureMatching from './wordPictureMatching.js';

export {pictureNaming, readAloud, wordPictureMatching};
export {createDeck} from './deck.js';
export {isPrematureRating} from './selfRating.js';
