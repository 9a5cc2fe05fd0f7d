import {createFakeFiles} from './fakeFiles';
import {createFakeHttpOptions} from './fakeHttp';
import {createFakeStorage} from './fakeStorage';

export const createFakeServices = (routes = {}) => ({
  httpOptions: createFakeHttpOptions(routes),
  backButton: {subscribe: jest.fn(() => () => {})},
  connectivity: {subscribe: () => () => {}},
  files: createFakeFiles(),
  haptics: {playHit: jest.fn(), playSuccess: jest.fn()},
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 390, height: 844},
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
  keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  locale: {getLanguages: () => ['en']},
  notifications: {
    isPermissionDenied: jest.fn(async () => false),
    requestPermission: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    scheduleReminders: jest.fn(async () => {}),
    cancelReminders: jest.fn(async () => {}),
  },
  secureStorage: createFakeStorage(),
  sharing: {
    shareText: jest.fn(),
    shareFile: jest.fn(),
    removeSharedFiles: jest.fn(),
  },
  speech: {speak: jest.fn(async () => {}), stop: jest.fn(async () => {})},
  storage: createFakeStorage(),
  DateTimePicker: () => null,
  Video: () => null,
});
