import {removePin} from './pin';
import {revokeTokens} from '../api/auth';
import {openConnection} from '../api/connection';
import {openAccountStore, openSecretStore} from '../storage/stores';

/**
 * Revokes `credentials` on a connection of its own, so that sign-out need not
 * wait for the network. Offline this has no effect, but the tokens still leave
 * the device.
 */
export const revokeCredentials = (client, credentials) =>
  Promise.allSettled([revokeTokens(openConnection({client, credentials}).api)]);

/** Removes the tokens and every copy of server data. Uploads, checkpoints and drafts stay. */
export const removeSignInData = async (services, user) => {
  const secretStore = openSecretStore(services.secureStorage);
  const clearArea = area =>
    openAccountStore(services.storage, user.id, area).removeAllValues();

  // The tokens go first, or an interruption could end a supervision while signed in.
  await secretStore.removeValues(['credentials']);
  await clearArea('cache');
  if (user.role === 'patient') {
    await removePin(secretStore, user.id);
  } else {
    await clearArea('supervision');
    await services.sharing.removeSharedFiles();
  }
};
