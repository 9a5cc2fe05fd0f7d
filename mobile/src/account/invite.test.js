import {loadDevice} from './device';
import {buildErrorResponse} from '../../testing/fakeHttp';
import {createFakeServices} from '../../testing/fakeServices';

jest.useFakeTimers();

// In these tests, a patient's invite code is also their id.
const ROSA = {code: 'rosa', pin: '1234'};
const HENRIK = {code: 'henrik', pin: '5678'};
const WRITTEN_KEYS = [
  'mendway/registration',
  'mendway/pin/henrik',
  'mendway/credentials',
];

/** Returns services whose server accepts a code again only with its first deviceSecret. */
const createServices = () => {
  const secretsByCode = {};
  return createFakeServices({
    'POST /auth/invite': ({body: {code, deviceSecret}}) => {
      secretsByCode[code] ??= deviceSecret;
      return secretsByCode[code] === deviceSecret
        ? [200, {accessToken: 'access', user: {id: code, role: 'patient'}}]
        : buildErrorResponse(400, 'invalid_code');
    },
  });
};

const redeemAfterRestart = async (services, invite) => {
  const device = await loadDevice(services);
  await device.account.redeemInvite(invite);
  return device;
};

/** Redeems Henrik's code on Rosa's locked device, and stops at the write of `failingKey`. */
const interruptSecondInvite = async failingKey => {
  const services = createServices();
  await redeemAfterRestart(services, ROSA);
  const secureStorage = {
    ...services.secureStorage,
    setItem: (key, value) =>
      key === failingKey
        ? Promise.reject(new Error('Interrupted'))
        : services.secureStorage.setItem(key, value),
  };
  await expect(
    redeemAfterRestart({...services, secureStorage}, HENRIK),
  ).rejects.toThrow('Interrupted');
  return services;
};

it.each(WRITTEN_KEYS)(
  'accepts the code again after an interruption at %s',
  async key => {
    const services = await interruptSecondInvite(key);

    const {account} = await redeemAfterRestart(services, HENRIK);

    expect(account.getState().user.id).toBe('henrik');
  },
);

it("does not unlock the previous patient with an interrupted invite's PIN", async () => {
  const services = createServices();
  await redeemAfterRestart(services, ROSA);
  jest
    .spyOn(services.secureStorage, 'removeMany')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(redeemAfterRestart(services, HENRIK)).rejects.toThrow(
    'Interrupted',
  );

  const {account} = await loadDevice(services);

  await expect(account.submitPin(HENRIK.pin)).rejects.toMatchObject({
    code: 'invalid_pin',
  });
});

describe("after Rosa's changes to the settings", () => {
  const changes = {isPinRequired: false, reminderTime: '06:30'};

  const redeemNextInvite = async invite => {
    const services = createServices();
    const {preferences} = await redeemAfterRestart(services, ROSA);
    await preferences.updatePreferences(changes);
    const {httpOptions} = createServices();
    await redeemAfterRestart({...services, httpOptions}, invite);
    return (await loadDevice(services)).preferences.getState();
  };

  it('gives the next patient the defaults', async () => {
    expect(await redeemNextInvite(HENRIK)).toMatchObject({
      isPinRequired: true,
      reminderTime: '10:00',
    });
  });

  it('keeps them when she redeems a new invite', async () => {
    expect(await redeemNextInvite(ROSA)).toMatchObject(changes);
  });
});
