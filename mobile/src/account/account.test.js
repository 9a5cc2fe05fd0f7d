import {loadDevice} from './device';
import {
  buildErrorResponse,
  createFakeHttpOptions,
} from '../../testing/fakeHttp';
import {createFakeServices} from '../../testing/fakeServices';
import {createFakeStorage} from '../../testing/fakeStorage';
import {openAccountStore} from '../storage/stores';

jest.useFakeTimers();

const user = {id: 'patient-1', role: 'patient'};
const grantCredentials = () => [
  200,
  {accessToken: 'access', refreshToken: 'refresh', user},
];

const startApp = async services => (await loadDevice(services)).account;

const signInPatient = async routes => {
  const services = createFakeServices({
    'POST /auth/invite': grantCredentials,
    ...routes,
  });
  const account = await startApp(services);
  await account.redeemInvite({code: 'K7MR4WQ9', pin: '1234'});
  const openStore = area => openAccountStore(services.storage, user.id, area);
  return {services, account, openStore};
};

const submitFiveWrongPins = async account => {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await expect(account.submitPin('0000')).rejects.toMatchObject({
      code: 'invalid_pin',
    });
  }
};

it('is locked after a cold start', async () => {
  const {services} = await signInPatient();

  expect((await startApp(services)).getState()).toMatchObject({
    user,
    isLocked: true,
  });
});

it('keeps the lockout of five wrong PINs across a restart', async () => {
  const {services} = await signInPatient();
  await submitFiveWrongPins(await startApp(services));

  const account = await startApp(services);

  await expect(account.submitPin('1234')).rejects.toMatchObject({
    code: 'locked_out',
    retryAfter: 900,
  });
});

it('accepts the PIN again after 15 minutes', async () => {
  const account = await startApp((await signInPatient()).services);
  await submitFiveWrongPins(account);
  jest.advanceTimersByTime(15 * 60 * 1000);

  await account.submitPin('1234');

  expect(account.getState().isLocked).toBe(false);
});

it.each([
  ['cache', []],
  ['uploads', ['value']],
])('leaves in the %s store after sign-out: %j', async (area, expected) => {
  const {account, openStore} = await signInPatient();
  await openStore(area).writeValue('name', 'value');

  await account.signOut();

  expect(await openStore(area).listValues()).toEqual(expected);
});

it("removes a therapist's exported files at sign-out", async () => {
  const sharing = {removeSharedFiles: jest.fn()};
  const account = await startApp({...createFakeServices(), sharing});
  await account.signIn({user: {id: 'therapist-1', role: 'therapist'}});

  await account.signOut();

  expect(sharing.removeSharedFiles).toHaveBeenCalled();
});

it('signs in again by PIN after sign-out', async () => {
  const {account} = await signInPatient({'POST /auth/pin': grantCredentials});
  await account.signOut();

  await account.submitPin('1234');

  expect(account.getState().user).toEqual(user);
});

it('removes the supervised patient at sign-out', async () => {
  const services = createFakeServices();
  const account = await startApp(services);
  await account.signIn({user: {id: 'therapist-1', role: 'therapist'}});
  const store = openAccountStore(
    services.storage,
    'therapist-1',
    'supervision',
  );
  await store.writeValue('current', {profile: {displayName: 'Rosa Marín'}});

  await account.signOut();

  expect(await store.listValues()).toEqual([]);
});

it('unlocks offline after a sign-in by PIN', async () => {
  const {account, services} = await signInPatient({
    'POST /auth/pin': grantCredentials,
  });
  await account.signOut();
  await account.submitPin('1234');
  const restartedAccount = await startApp({
    ...services,
    httpOptions: createFakeHttpOptions({}),
  });

  await restartedAccount.submitPin('1234');

  expect(restartedAccount.getState().isLocked).toBe(false);
});

describe('while the revocation gets no response', () => {
  const leaveRequestPending = () => new Promise(() => {});

  it('signs out at once', async () => {
    const {account, services} = await signInPatient({
      'POST /auth/logout': leaveRequestPending,
    });

    await account.signOut();

    expect((await startApp(services)).getState().user).toBeNull();
  });

  it('requests no tokens that it would revoke', async () => {
    const handlePin = jest.fn(grantCredentials);
    const {account} = await signInPatient({
      'POST /auth/logout': leaveRequestPending,
      'POST /auth/pin': handlePin,
    });
    await account.signOut();

    account.submitPin('1234');
    await jest.advanceTimersByTimeAsync(1000);

    expect(handlePin).not.toHaveBeenCalled();
  });
});

it('revokes the tokens even if the access token has expired', async () => {
  const handleLogout = jest
    .fn(() => [204, ''])
    .mockReturnValueOnce(buildErrorResponse(401, 'token_expired'));
  const {account} = await signInPatient({
    'POST /auth/logout': handleLogout,
    'POST /auth/refresh': grantCredentials,
  });

  await account.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(handleLogout).toHaveLastReturnedWith([204, '']);
});

it('erases the data of a deleted account', async () => {
  const rejectRequest = () => buildErrorResponse(401, 'account_deleted');
  const {account, services, openStore} = await signInPatient({
    'GET /me': rejectRequest,
    'POST /auth/refresh': rejectRequest,
  });
  await openStore('uploads').writeValue('name', 'value');

  await expect(account.getState().connection.api.get('/me')).rejects.toThrow();

  expect(await services.storage.getAllKeys()).toEqual(['device/installation']);
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

it('ignores Keychain entries from before a reinstall', async () => {
  const {services} = await signInPatient();

  const account = await startApp({...services, storage: createFakeStorage()});

  expect(account.getState()).toMatchObject({user: null, registration: null});
});
