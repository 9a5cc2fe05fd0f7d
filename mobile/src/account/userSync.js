import {getMe, updateMe} from '../api/me';

/** Returns `serverUser`, with the language of `storedUser` if the server does not have it yet. */
export const mergeUser = (storedUser, serverUser) =>
  storedUser?.id === serverUser.id &&
  storedUser.isLanguageUnsent &&
  storedUser.language !== serverUser.language
    ? {...serverUser, language: storedUser.language, isLanguageUnsent: true}
    : serverUser;

/** Returns the account's actions that keep the stored user and the server's equal. */
export const createUserSync = ({getState, storeUser}) => ({
  /** Applies `language` at once, offline too. `syncUser` sends it. */
  setLanguage: language =>
    storeUser({...getState().user, language, isLanguageUnsent: true}),

  setClinic: clinic => storeUser({...getState().user, clinic}),

  /** Resolves to the number of changes that remain unsent. */
  syncUser: async () => {
    const {user, connection} = getState();
    const serverUser = await (user.isLanguageUnsent
      ? updateMe(connection.api, {language: user.language})
      : getMe(connection.api));
    // The language may have been changed again during the request.
    const mergedUser = mergeUser(getState().user, serverUser);
    if (JSON.stringify(mergedUser) !== JSON.stringify(getState().user)) {
      await storeUser(mergedUser);
    }
    return mergedUser.isLanguageUnsent ? 1 : 0;
  },
});
