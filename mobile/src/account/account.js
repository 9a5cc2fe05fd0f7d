import {v4 as createUuid} from 'uuid';

import {removePin, storePin, verifyPin} from './pin';
import {createUserSync, mergeUser} from './userSync';
import * as authApi from '../api/auth';
import {createClient} from '../api/client';
import {openConnection} from '../api/connection';
import {createObservable} from '../storage/observable';
import {
  eraseAccountData,
  openAccountStore,
  openSecretStore,
} from '../storage/stores';

const CODES_THAT_UNREGISTER_DEVICE = ['account_deleted', 'device_revoked'];

/**
 * Loads who is signed in, and returns that state with the actions that change it.
 *
 * - user, connection: null when nobody is signed in.
 * - registration: {user, deviceSecret} of the patient who can sign in by PIN.
 * - isLocked: a patient is signed in and has not entered the PIN yet.
 * - signOutCode: why the server ended the last sign-in.
 */
export const loadAccount = async ({services, deviceId, isPinRequired}) => {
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

  const applyRefusal = async (userId, code) => {
    if (code === 'account_deleted') {
      await eraseAccountData(services.storage, userId);
    }
    if (
      CODES_THAT_UNREGISTER_DEVICE.includes(code) &&
      getState().registration?.user.id === userId
    ) {
      await secretStore.removeValues(['registration']);
      await removePin(secretStore, userId);
      updateState({registration: null, signOutCode: code});
    }
  };

  /** Clears the tokens, the cache and exported files. Queued uploads and drafts stay. */
  const disconnect = async (signOutCode = null) => {
    const {user, connection} = getState();
    if (!connection) {
      return;
    }
    connection.close();
    updateState({user: null, connection: null, isLocked: false, signOutCode});
    await secretStore.removeValues(['credentials']);
    await openAccountStore(
      services.storage,
      user.id,
      'cache',
    ).removeAllValues();
    await applyRefusal(user.id, signOutCode);
    if (user.role === 'therapist') {
      await services.sharing.removeSharedFiles();
    }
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
      onRefusal: disconnect,
    });
    updateState({
      user: credentials.user,
      connection,
      isLocked,
      signOutCode: null,
    });
  };

  const signIn = async ({user: serverUser, ...tokens}) => {
    const user = mergeUser(getState().registration?.user, serverUser);
    const credentials = {...tokens, user};
    await disconnect();
    await secretStore.writeValue('credentials', credentials);
    connect(credentials, false);
  };

  const signOut = async () => {
    // Offline, the tokens cannot be revoked, but they still leave the device.
    await Promise.allSettled([authApi.revokeTokens(getState().connection.api)]);
    await disconnect();
  };

  /** The secret is stored before it is sent, so a lost response can be retried. */
  const getPendingSecret = async () => {
    const deviceSecret =
      (await secretStore.readValue('pendingSecret')) ?? createUuid();
    await secretStore.writeValue('pendingSecret', deviceSecret);
    return deviceSecret;
  };

  const checkInvite = async code =>
    authApi.checkInvite(publicApi, {
      code,
      deviceSecret: await getPendingSecret(),
    });

  const redeemInvite = async ({code, pin}) => {
    const deviceSecret = await getPendingSecret();
    const credentials = await authApi.redeemInvite(publicApi, {
      code,
      deviceSecret,
      pin,
    });
    const registration = {user: credentials.user, deviceSecret};
    await storePin(secretStore, credentials.user.id, pin);
    await secretStore.writeValue('registration', registration);
    await secretStore.removeValues(['pendingSecret']);
    await signIn(credentials);
    updateState({registration});
  };

  /** Unlocks a signed-in patient offline, or signs a signed-out one in again. */
  const submitPin = async pin => {
    const {user, deviceSecret} = getState().registration;
    await verifyPin(secretStore, user.id, pin);
    if (getState().isLocked) {
      updateState({isLocked: false});
      return;
    }
    try {
      await signIn(
        await authApi.signInWithPin(publicApi, {
          userId: user.id,
          deviceSecret,
          pin,
        }),
      );
    } catch (error) {
      await applyRefusal(user.id, error.code);
      throw error;
    }
  };

  const storedCredentials = await secretStore.readValue('credentials');
  if (storedCredentials) {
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
    submitPin,
    ...createUserSync({getState, storeUser}),
  };
};
