import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking} from 'react-native';

const CHANNEL_ID = 'reminders';

const createTrigger = (timestamp, {title, body}) =>
  notifee.createTriggerNotification(
    {
      id: `reminder-${timestamp}`,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm needs a permission that Android 14 denies by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );

const replaceTriggers = async (timestamps, texts) => {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: texts.channelName,
    sound: 'default',
  });
  for (const timestamp of timestamps) {
    // Notifee throws for a timestamp that has passed while this call waited.
    if (timestamp > Date.now()) {
      await createTrigger(timestamp, texts);
    }
  }
};

export const createNotifications = () => {
  let lastChange;

  // Changes run in order, so that a slow schedule cannot outlive a cancellation.
  const enqueueChange = applyChange => {
    lastChange = Promise.allSettled([lastChange]).then(applyChange);
    return lastChange;
  };

  return {
    isPermissionDenied: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus ===
      AuthorizationStatus.DENIED,
    requestPermission: () => notifee.requestPermission(),
    openSettings: () => Linking.openSettings(),
    /** Replaces all reminders. `texts` is {title, body, channelName}. */
    scheduleReminders: (timestamps, texts) =>
      enqueueChange(() => replaceTriggers(timestamps, texts)),
    cancelReminders: () =>
      enqueueChange(() => notifee.cancelAllNotifications()),
  };
};
