import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Strings in the Keychain, with the method names of AsyncStorage. */
export const secureStorage = {
  getItem: async key => {
    const entry = await getGenericPassword({service: key});
    return entry ? entry.password : null;
  },
  setItem: (key, value) =>
    setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeMany: keys =>
    Promise.all(keys.map(key => resetGenericPassword({service: key}))),
  getAllKeys: () => getAllGenericPasswordServices(),
};
