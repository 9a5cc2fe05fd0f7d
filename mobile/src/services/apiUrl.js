import {Platform} from 'react-native';

// The Android emulator reaches its host at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.select({
  android: '10.0.2.2',
  ios: 'localhost',
});

/** Returns the server's address. Babel inlines MENDWAY_API_URL at build time. */
export const getApiUrl = () => {
  const url = process.env.MENDWAY_API_URL ?? `http://${DEVELOPMENT_HOST}:8000`;
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(`A release needs an https:// MENDWAY_API_URL, not ${url}.`);
  }
  return url.replace(/\/$/, '');
};
