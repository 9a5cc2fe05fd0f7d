import {screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../testing/fakeHttp';
import {advanceTime, pressButton} from '../testing/patientApp';
import {
  patientVersion1,
  restoreDevice,
  startApp,
  submitPin,
} from '../testing/storedDevices';

const RESPONSE_DELAY_MS = 5000;

const rejectRevokedDevice = async () => {
  await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
  return buildErrorResponse(401, 'device_revoked');
};

it('asks for a new code if the device is unregistered while Help is open', async () => {
  const services = restoreDevice(patientVersion1, {
    'POST /auth/pin': rejectRevokedDevice,
  });
  await services.secureStorage.removeMany(['mendway/credentials']);
  await startApp(services);
  await submitPin('1234');
  await pressButton('Get help');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(
    await screen.findByRole('heading', {name: 'Enter your code'}),
  ).toBeOnTheScreen();
});
