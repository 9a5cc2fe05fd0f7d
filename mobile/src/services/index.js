import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {getApiUrl} from './apiUrl';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {haptics} from './haptics';
import {locale} from './locale';
import {createNotifications} from './notifications';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {speech} from './speech';
import {storage} from './storage';
import Video from './Video';

/** Returns the native capabilities that App receives. */
export const createDeviceServices = () => {
  const baseURL = getApiUrl();
  return {
    httpOptions: {baseURL},
    connectivity: createConnectivity(`${baseURL}/health`),
    files,
    haptics,
    initialWindowMetrics,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    locale,
    notifications: createNotifications(),
    secureStorage,
    sharing,
    speech,
    storage,
    DateTimePicker,
    Video,
  };
};
