import * as pathTracing from './pathTracing.js';
import * as reachAndDrag from './reachAndDrag.js';
import * as targetTapping from './targetTapping.js';

export {pathTracing, reachAndDrag, targetTapping};
export {computePathEfficiency} from './pathEfficiency.js';
export {computeSparc} from './sparc.js';
export {computeThroughput} from './throughput.js';
