import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {useTherapyRecord, useToday} from './therapyRecord';
import {useClockValue, useLocalDate} from './useLocalDate';
import {useAccount, usePreferences} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {getLocalDate, getLocalTimestamp} from '../schedule/dates';
import {listReminderTimestamps} from '../schedule/reminders';

const PERMISSION_KEY = ['notificationPermission'];

const getUtcOffset = () => new Date().getTimezoneOffset();

/** Returns `applyChange(change)`, which calls `change(notifications)` and shows its failure. */
const useNotificationChange = mutationOptions => {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: change => change(notifications),
    onError: () => showToast(t('reminders.failed')),
    ...mutationOptions,
  }).mutate;
};

/** Asks for permission when `isNeeded` becomes true. The system limits how often it prompts. */
const usePermissionRequest = isNeeded => {
  const queryClient = useQueryClient();
  const applyChange = useNotificationChange({
    onSuccess: () => queryClient.resetQueries({queryKey: PERMISSION_KEY}),
  });

  useEffect(() => {
    if (isNeeded) {
      applyChange(notifications => notifications.requestPermission());
    }
  }, [isNeeded, applyChange]);
};

/** Keeps the device's reminders synchronized with the patient's plan, settings and time zone. */
export const useReminderScheduling = () => {
  const {t} = useTranslation();
  const {isReminderEnabled, reminderTime} = usePreferences();
  const record = useTherapyRecord();
  const localDate = useLocalDate();
  const utcOffset = useClockValue(getUtcOffset);
  const applyChange = useNotificationChange();
  usePermissionRequest(isReminderEnabled && record.plans.length > 0);

  useEffect(() => {
    const scheduleReminders = () =>
      applyChange(notifications =>
        notifications.scheduleReminders(
          isReminderEnabled
            ? listReminderTimestamps(record, reminderTime, Date.now())
            : [],
          t('reminders.notification', {returnObjects: true}),
        ),
      );
    scheduleReminders();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        scheduleReminders();
      }
    });
    return () => subscription.remove();
  }, [
    applyChange,
    record,
    isReminderEnabled,
    reminderTime,
    localDate,
    utcOffset,
    t,
  ]);
};

/**
 * Cancels the reminders whenever no patient is signed in. It cannot be the
 * cleanup of useReminderScheduling, because Android also unmounts a closed app.
 */
export const useReminderCancellation = () => {
  const isPatientSignedIn = useAccount().user?.role === 'patient';
  const applyChange = useNotificationChange();

  useEffect(() => {
    if (!isPatientSignedIn) {
      applyChange(notifications => notifications.cancelReminders());
    }
  }, [isPatientSignedIn, applyChange]);
};

/** Tells whether reminders are on while the system denies notifications. */
export const useIsReminderBlocked = () => {
  const {notifications} = useServices();
  const {isReminderEnabled} = usePreferences();
  const {data: isDenied = false} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.isPermissionDenied(),
    persister: undefined,
    staleTime: 0,
  });
  return isReminderEnabled && isDenied;
};

/** Tells whether the app itself must show today's reminder. */
export const useIsReminderBannerDue = () => {
  const {reminderTime} = usePreferences();
  const isBlocked = useIsReminderBlocked();
  const {nextItem} = useToday();
  const hasTimePassed = useClockValue(
    () => Date.now() >= getLocalTimestamp(getLocalDate(), reminderTime),
  );
  return isBlocked && hasTimePassed && nextItem !== undefined;
};

export const useOpenNotificationSettings = () => {
  const applyChange = useNotificationChange();
  return () => applyChange(notifications => notifications.openSettings());
};
