import {screen} from '@testing-library/react-native';

import {buildProfile, buildTherapyRecord} from '../testing/builders';
import {pressButton, renderPatientApp} from '../testing/patientApp';

jest.useFakeTimers();

const causeRenderError = async () => {
  const {routes} = await renderPatientApp();
  const profile = buildProfile({displayName: null});
  routes['GET /me/therapy'] = () => [200, buildTherapyRecord({profile})];
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressButton('Refresh');
  return routes;
};

it('replaces a screen that fails to render', async () => {
  await causeRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('recovers with fresh data', async () => {
  const routes = await causeRenderError();
  routes['GET /me/therapy'] = () => [200, buildTherapyRecord()];

  await pressButton('Try again');

  expect(screen.getByText('Hello, Rosa')).toBeOnTheScreen();
});
