import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import DateTimePicker from './DateTimePicker';
import {files} from './files';
import {notifications} from './notifications';
import {sharing} from './sharing';
import Video from './Video';

const connectivity = {
  subscribe: listener => {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, {
      signal: controller.signal,
    });
    window.addEventListener('offline', notifyListener, {
      signal: controller.signal,
    });
    notifyListener();
    return () => controller.abort();
  },
};

const locale = {
  getLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
};

const speech = {
  speak: async (text, languageTag) => {
    speechSynthesis.cancel();
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), {lang: languageTag}),
    );
  },
  stop: async () => speechSynthesis.cancel(),
};

// A desktop browser has no vibration motor, and its screen needs no wake lock.
const doNothing = () => {};

/** Returns browser stand-ins for mobile/src/services. */
export const createPreviewServices = () => ({
  httpOptions: {baseURL: `${location.origin}/api`},
  backButton: {subscribe: () => doNothing},
  connectivity,
  files,
  haptics: {playHit: doNothing, playSuccess: doNothing},
  keepAwake: {activate: doNothing, deactivate: doNothing},
  locale,
  notifications,
  secureStorage: createAsyncStorage('keychain'),
  sharing,
  speech,
  storage: createAsyncStorage('mendway'),
  DateTimePicker,
  Video,
});
