/**
 * Each JSON file is a copy of the app's storage, with parsed values and with
 * placeholders for the tokens. Installed apps hold these formats, so never edit
 * a copy: a new format gets a new copy and a migration from the old one.
 */
import {fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {createFakeServices} from '../fakeServices';
import {createFakeStorage} from '../fakeStorage';
import {advanceTime, pressButton} from '../patientApp';

export {default as patientVersion1} from './patientVersion1.json';
export {default as therapistVersion1} from './therapistVersion1.json';

const restoreStorage = values =>
  createFakeStorage(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

/** Returns services that hold `storedDevice`, and sets the clock to its time. */
export const restoreDevice = (storedDevice, routes) => {
  jest.useFakeTimers({now: new Date(storedDevice.capturedAt)});
  return {
    ...createFakeServices(routes),
    secureStorage: restoreStorage(storedDevice.secureStorage),
    storage: restoreStorage(storedDevice.storage),
  };
};

export const startApp = async services => {
  render(<App services={services} />);
  await advanceTime(1000);
};

export const submitPin = async pin => {
  for (const digit of pin) {
    await pressButton(digit);
  }
  await pressButton('Continue');
};

/** Gives each view that measures itself a phone's size, because Jest computes no layout. */
export const sendLayoutEvents = () =>
  screen.root
    .findAll(({type, props}) => type === 'View' && props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {
        persist: () => {},
        nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}},
      }),
    );
