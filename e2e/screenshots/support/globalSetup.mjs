export {loadDemoData as default} from '../../../dev/backend.mjs';
