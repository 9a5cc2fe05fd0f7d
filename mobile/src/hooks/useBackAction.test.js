import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../testing/patientApp';
import {
  restoreDevice,
  startApp,
  therapistVersion1,
} from '../../testing/storedDevices';

it('pauses a supervised exercise, which has no screen to go back to', async () => {
  const services = restoreDevice(therapistVersion1);
  await startApp(services);
  await screen.findByText('Supervised session');
  await pressButton('Start');
  await pressButton('I am ready');

  const [pressBack] = services.backButton.subscribe.mock.lastCall;
  act(pressBack);

  expect(screen.getByRole('button', {name: 'Stop for now'})).toBeOnTheScreen();
});
