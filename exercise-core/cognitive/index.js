import * as visualScanning from './visualScanning.js';

export {visualScanning};
export {computeCenterOfCancellation} from './centerOfCancellation.js';
