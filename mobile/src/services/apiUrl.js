import {Platform} from 'react-native';

// The Android emulator reaches its host at 10.0.2.2.
const DEVELOPMENT_URL = Platform.select({
  android: 'http://10.0.2.2:8000',
  ios: 'http://localhost:8000',
});

/** Returns the server's address. babel.config.js inlines MENDWAY_API_URL, and requires it for a release. */
export const getApiUrl = () =>
  (process.env.MENDWAY_API_URL ?? DEVELOPMENT_URL).replace(/\/$/, '');
