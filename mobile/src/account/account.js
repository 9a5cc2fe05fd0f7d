import {loadPendingSecret, removePendingSecret} from './pendingSecret';
import {storePin, verifyPin} from './pin';
import {removeSignInData, revokeCredentials} from './signOut';
import {createUserSync, mergeUser} from './userSync';
import * as authApi from '../api/auth';
import {createClient} from '../api/client';
import {openConnection} from '../api/connection';
import {createObservable} from '../storage/observable';
import {eraseAccountData, openSecretStore} from '../storage/stores';

const CODES_THAT_UNREGISTER_DEVICE = ['account_deleted', 'device_revoked'];

/**
 * Loads who is signed in, and returns that state with the actions that change it.
 *
 * - user, connection: null when nobody is signed in.
 * - registration: {user, deviceSecret} of the patient who can sign in by PIN.
 * - isLocked: a patient is signed in and has not entered the PIN yet.
 * - signOutCode: why the server ended the last sign-in.
 */
export const loadAccount = async ({services, deviceId, preferences}) => {
  const secretStore = openSecretStore(services.secureStorage);
  const publicApi = createClient({httpOptions: services.httpOptions, deviceId});
  const {getState, setState, subscribe} = createObservable({
    user: null,
    connection: null,
    registration: (await secretStore.readValue('registration')) ?? null,
    isLocked: false,
    signOutCode: null,
  });
  const updateState = changes => setState({...getState(), ...changes});
  let pendingRevocation = null;

  const applySignOutCode = async (userId, code) => {
    if (code === 'account_deleted') {
      await eraseAccountData(services.storage, userId);
    }
    if (
      CODES_THAT_UNREGISTER_DEVICE.includes(code) &&
      getState().registration?.user.id === userId
    ) {
      await secretStore.removeValues(['registration']);
      updateState({registration: null, signOutCode: code});
    }
  };

  const disconnect = async (signOutCode = null) => {
    const {user, connection} = getState();
    if (!connection) {
      return;
    }
    connection.close();
    updateState({user: null, connection: null, isLocked: false, signOutCode});
    await removeSignInData(services, user);
    await applySignOutCode(user.id, signOutCode);
  };

  const storeCredentials = () => {
    const {user, connection} = getState();
    return secretStore.writeValue('credentials', {
      ...connection.getCredentials(),
      user,
    });
  };

  const storeRegistration = registration => {
    updateState({registration});
    return secretStore.writeValue('registration', registration);
  };

  const storeUser = user => {
    const {registration} = getState();
    updateState({user});
    return Promise.all([
      storeCredentials(),
      registration?.user.id === user.id &&
        storeRegistration({...registration, user}),
    ]);
  };

  const connect = (credentials, isLocked) => {
    const connection = openConnection({
      client: publicApi,
      credentials,
      onRefresh: storeCredentials,
      onUnauthorized: disconnect,
    });
    updateState({
      user: credentials.user,
      connection,
      isLocked,
      signOutCode: null,
    });
  };

  /** A patient's `pin` is stored, so that it can unlock the app offline. */
  const signIn = async ({user: serverUser, ...tokens}, pin) => {
    const user = mergeUser(getState().registration?.user, serverUser);
    const credentials = {...tokens, user};
    await disconnect();
    if (pin) {
      await storePin(secretStore, user.id, pin);
    }
    await secretStore.writeValue('credentials', credentials);
    connect(credentials, false);
  };

  const signOut = () => {
    const credentials = getState().connection.getCredentials();
    pendingRevocation = revokeCredentials(publicApi, credentials);
    return disconnect();
  };

  const checkInvite = async code =>
    authApi.checkInvite(publicApi, {
      code,
      deviceSecret: await loadPendingSecret(secretStore),
    });

  const redeemInvite = async ({code, pin}) => {
    const deviceSecret = await loadPendingSecret(secretStore);
    const fields = {code, deviceSecret, pin};
    const credentials = await authApi.redeemInvite(publicApi, fields);
    if (getState().registration?.user.id !== credentials.user.id) {
      await preferences.resetPatientPreferences();
    }
    await storeRegistration({user: credentials.user, deviceSecret});
    await signIn(credentials, pin);
    await removePendingSecret(secretStore);
  };

  const unlockApp = async pin => {
    await verifyPin(secretStore, getState().user.id, pin);
    updateState({isLocked: false});
  };

  const signInWithPin = async pin => {
    const {user, deviceSecret} = getState().registration;
    const fields = {userId: user.id, deviceSecret, pin};
    // A revocation that arrived later would revoke the new tokens too.
    await pendingRevocation;
    try {
      await signIn(await authApi.signInWithPin(publicApi, fields), pin);
    } catch (error) {
      await applySignOutCode(user.id, error.code);
      throw error;
    }
  };

  const storedCredentials = await secretStore.readValue('credentials');
  if (storedCredentials) {
    const {isPinRequired} = preferences.getState();
    connect(
      storedCredentials,
      isPinRequired && storedCredentials.user.role === 'patient',
    );
  }

  return {
    getState,
    subscribe,
    publicApi,
    signIn,
    signOut,
    checkInvite,
    redeemInvite,
    submitPin: pin =>
      getState().isLocked ? unlockApp(pin) : signInWithPin(pin),
    ...createUserSync({getState, storeUser}),
  };
};
