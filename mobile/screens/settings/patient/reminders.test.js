/** @jest-environment <rootDir>/mobile/testing/timeZoneEnvironment.js */
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {createFakeServices} from '../../../testing/fakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderPatientApp,
} from '../../../testing/patientApp';

const BANNER_TEXT = 'It is time for today’s plan.';

const getNextReminder = notifications =>
  new Date(notifications.scheduleReminders.mock.lastCall[0][0]);

beforeEach(() => {
  global.setTimeZone('Europe/Berlin');
  jest.useFakeTimers({now: new Date('2026-03-02T09:59:00+01:00')});
  AppState.addEventListener.mockClear();
});

it('reminds at the time that the patient picks', async () => {
  const {notifications, DateTimePicker} = await renderPatientApp({
    DateTimePicker: jest.fn(() => null),
  });
  await pressControl('tab', 'Settings');

  act(() =>
    DateTimePicker.mock.lastCall[0].onConfirm(new Date(2026, 0, 1, 18, 30)),
  );
  await advanceTime(1000);

  expect(getNextReminder(notifications)).toEqual(
    new Date('2026-03-02T18:30:00+01:00'),
  );
});

it('schedules nothing once reminders are off', async () => {
  const {notifications} = await renderPatientApp();
  await pressControl('tab', 'Settings');

  await pressControl('switch', 'Remind me');

  expect(notifications.scheduleReminders.mock.lastCall[0]).toEqual([]);
});

it('reschedules in a new time zone', async () => {
  const {notifications} = await renderPatientApp();

  global.setTimeZone('America/New_York');
  await advanceTime(30000);
  await advanceTime(1000);

  expect(getNextReminder(notifications)).toEqual(
    new Date('2026-03-02T10:00:00-05:00'),
  );
});

it('reschedules on resume', async () => {
  const {notifications} = await renderPatientApp();
  jest.setSystemTime(new Date('2026-03-02T15:00:00+01:00'));

  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await advanceTime(1000);

  expect(getNextReminder(notifications)).toEqual(
    new Date('2026-03-03T10:00:00+01:00'),
  );
});

it('cancels the reminders at sign-out', async () => {
  const {notifications} = await renderPatientApp();
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');

  fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByText('Sign out'),
  );
  await advanceTime(1000);

  expect(notifications.cancelReminders).toHaveBeenCalledTimes(1);
});

it('keeps the reminders when the app closes', async () => {
  const {notifications} = await renderPatientApp();

  screen.unmount();
  await advanceTime(1000);

  expect(notifications.cancelReminders).not.toHaveBeenCalled();
});

it('shows a banner from the reminder time if permission is denied', async () => {
  const {notifications} = createFakeServices();
  notifications.isPermissionDenied.mockResolvedValue(true);
  await renderPatientApp({notifications});
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();

  await advanceTime(90000);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('shows no banner if permission is granted', async () => {
  await renderPatientApp();

  await advanceTime(90000);

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
