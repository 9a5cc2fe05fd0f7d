import {AxiosError} from 'axios';

import {createFakeFiles} from './fakeFiles';

/** Returns an in-memory storage with the methods of AsyncStorage. */
export const createFakeStorage = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
};

/** Returns the [status, body] of a refusal in the server's format. */
export const buildRefusal = (status, code) => [status, {code, detail: code}];

/**
 * Returns axios options whose requests go to `routes`. A key is "METHOD /path",
 * and its function returns [status, body]. Any other request gets no response.
 */
export const createFakeHttpOptions = routes => ({
  baseURL: 'https://mendway.example',
  adapter: async config => {
    const handleRequest =
      routes[`${config.method.toUpperCase()} ${config.url}`];
    if (!handleRequest) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    const [status, data] = await handleRequest({
      ...config,
      body: config.data && JSON.parse(config.data),
    });
    const response = {config, status, data, headers: {}};
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  },
});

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
