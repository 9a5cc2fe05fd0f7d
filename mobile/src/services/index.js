import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {getApiUrl} from './apiUrl';
import {createConnectivity} from './connectivity';
import {haptics} from './haptics';
import {locale} from './locale';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {speech} from './speech';
import {storage} from './storage';

/** Returns the native capabilities that App receives. */
export const createDeviceServices = () => {
  const baseURL = getApiUrl();
  return {
    httpOptions: {baseURL},
    connectivity: createConnectivity(`${baseURL}/health`),
    haptics,
    initialWindowMetrics,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    locale,
    secureStorage,
    sharing,
    speech,
    storage,
    DateTimePicker,
  };
};
