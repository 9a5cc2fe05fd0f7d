import {loadAccount} from './account';
import {loadPreferences} from '../storage/preferences';
import {loadInstallation} from '../storage/stores';

/** Reads what a cold start needs before the first screen. */
export const loadDevice = async services => {
  const {deviceId} = await loadInstallation(services);
  const preferences = await loadPreferences(services.storage);
  const account = await loadAccount({services, deviceId, preferences});
  return {preferences, account};
};
