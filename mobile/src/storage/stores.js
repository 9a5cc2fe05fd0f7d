/** The layout of everything that the app keeps on the device. */
import {v4 as createUuid} from 'uuid';

import {createJsonStore} from './jsonStore';

const STORAGE_FORMAT_VERSION = 1;

export const openSecretStore = secureStorage =>
  createJsonStore(secureStorage, 'mendway/');

export const openDeviceStore = storage => createJsonStore(storage, 'device/');

/** Opens one `area` of an account, such as its cache or its uploads. */
export const openAccountStore = (storage, userId, area) =>
  createJsonStore(storage, `account/${userId}/${area}/`);

export const eraseAccountData = (storage, userId) =>
  createJsonStore(storage, `account/${userId}/`).removeAllValues();

/** Returns {deviceId, formatVersion}, which the first start creates. */
export const loadInstallation = async ({storage, secureStorage}) => {
  const deviceStore = openDeviceStore(storage);
  const storedInstallation = await deviceStore.readValue('installation');
  if (storedInstallation) {
    return storedInstallation;
  }
  // On iOS the Keychain outlives an uninstall.
  await openSecretStore(secureStorage).removeAllValues();
  const installation = {
    deviceId: createUuid(),
    formatVersion: STORAGE_FORMAT_VERSION,
  };
  await deviceStore.writeValue('installation', installation);
  return installation;
};
