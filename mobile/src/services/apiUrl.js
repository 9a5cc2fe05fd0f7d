import {Platform} from 'react-native';

// The Android emulator reaches its host at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.select({
  android: '10.0.2.2',
  ios: 'localhost',
});

/** Returns the server's address. Babel inlines MENDWAY_API_URL at build time. */
export const getApiUrl = () => {
  const configuredUrl = process.env.MENDWAY_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  if (__DEV__) {
    return `http://${DEVELOPMENT_HOST}:8000`;
  }
  throw new Error('MENDWAY_API_URL must be set when a release is built.');
};
