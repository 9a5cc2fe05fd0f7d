import * as targetTapping from './targetTapping.js';

export {targetTapping};
export {computeThroughput} from './throughput.js';
