import {act, screen} from '@testing-library/react-native';

import {advanceTime, pressButton, rateSession} from '../../testing/patientApp';
import {
  restoreDevice,
  startApp,
  therapistVersion1,
} from '../../testing/storedDevices';

/** A supervision has one route, so an unhandled back press would close the app. */
const openSupervision = async () => {
  const services = restoreDevice(therapistVersion1);
  await startApp(services);
  await screen.findByText('Supervised session');
  return services;
};

const pressBack = ({backButton}) => act(backButton.subscribe.mock.lastCall[0]);

it('pauses a supervised exercise', async () => {
  const services = await openSupervision();
  await pressButton('Start');
  await pressButton('I am ready');

  pressBack(services);

  expect(screen.getByRole('button', {name: 'Stop for now'})).toBeOnTheScreen();
});

it.each(['Start', 'End session'])(
  'returns to the choice of exercise after "%s"',
  async buttonName => {
    const services = await openSupervision();
    await pressButton(buttonName);

    pressBack(services);

    expect(screen.getByText('Supervised session')).toBeOnTheScreen();
  },
);

it('returns to the choice of exercise from the Summary', async () => {
  const services = await openSupervision();
  await pressButton('Start');
  await pressButton('I am ready');
  // The exercise's clock starts with the render after the countdown.
  await advanceTime(3000);
  await advanceTime(35000);
  await pressButton('Pause');
  await pressButton('Stop for now');
  await pressButton('Ask the patient to rate it');
  await rateSession();

  pressBack(services);

  expect(screen.getByText('Supervised session')).toBeOnTheScreen();
});
