import {loadDevice} from './device';
import {createFakeServices} from '../../testing/fakeServices';

jest.useFakeTimers();

const startApp = async services => (await loadDevice(services)).account;

const signInPatient = async () => {
  const serverUser = {
    id: 'patient-1',
    role: 'patient',
    language: 'en',
    clinic: {emergencyNumber: '112'},
  };
  const grantCredentials = () => [
    200,
    {accessToken: 'access', refreshToken: 'refresh', user: {...serverUser}},
  ];
  const services = createFakeServices({
    'POST /auth/invite': grantCredentials,
    'POST /auth/pin': grantCredentials,
    'POST /auth/refresh': grantCredentials,
    'GET /me': () => [200, {...serverUser}],
    'PATCH /me': ({body}) => [200, {...Object.assign(serverUser, body)}],
  });
  const account = await startApp(services);
  await account.redeemInvite({code: 'K7MR4WQ9', pin: '1234'});
  return {account, services, serverUser};
};

it('stores a new emergency number for use after sign-out', async () => {
  const {account, services, serverUser} = await signInPatient();
  serverUser.clinic = {emergencyNumber: '999'};

  await account.syncUser();
  await account.signOut();

  const {registration} = (await startApp(services)).getState();
  expect(registration.user.clinic.emergencyNumber).toBe('999');
});

it('sends a language that was chosen before a restart', async () => {
  const {account, services, serverUser} = await signInPatient();
  await account.setLanguage('de');

  await (await startApp(services)).syncUser();

  expect(serverUser.language).toBe('de');
});

it('keeps an unsent language across a token refresh', async () => {
  const {account} = await signInPatient();
  await account.setLanguage('de');

  await account.getState().connection.refreshTokens();

  expect(account.getState().user.language).toBe('de');
});

it('keeps an unsent language across a sign-in by PIN', async () => {
  const {account} = await signInPatient();
  await account.setLanguage('de');
  await account.signOut();

  await account.submitPin('1234');

  expect(account.getState().user.language).toBe('de');
});

it('keeps a language that is chosen during a request', async () => {
  const {account} = await signInPatient();

  const pendingSync = account.syncUser();
  await account.setLanguage('es');

  expect(await pendingSync).toBe(1);
  expect(account.getState().user.language).toBe('es');
});

it("follows the server's language once its own is sent", async () => {
  const {account, serverUser} = await signInPatient();
  await account.setLanguage('de');
  await account.syncUser();
  serverUser.language = 'es';

  await account.syncUser();

  expect(account.getState().user.language).toBe('es');
});
