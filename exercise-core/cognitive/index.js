import * as goNoGo from './goNoGo.js';
import * as memoryCards from './memoryCards.js';
import * as sequenceRecall from './sequenceRecall.js';
import * as visualScanning from './visualScanning.js';

export {goNoGo, memoryCards, sequenceRecall, visualScanning};
export {computeCenterOfCancellation} from './centerOfCancellation.js';
