import Speech from '@mhpdev/react-native-speech';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {getApiUrl} from './apiUrl';
import {backButton} from './backButton';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {haptics} from './haptics';
import {locale} from './locale';
import {createNotifications} from './notifications';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {createSpeech} from './speech';
import {createStorage} from './storage';
import Video from './Video';

/** Returns the native capabilities that App receives. */
export const createDeviceServices = () => {
  const baseURL = getApiUrl();
  return {
    httpOptions: {baseURL},
    backButton,
    connectivity: createConnectivity(`${baseURL}/health`),
    files,
    haptics,
    initialWindowMetrics,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    locale,
    notifications: createNotifications(),
    secureStorage,
    sharing,
    speech: createSpeech(Speech),
    storage: createStorage(createAsyncStorage('mendway')),
    DateTimePicker,
    Video,
  };
};
