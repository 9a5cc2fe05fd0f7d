import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking} from 'react-native';

const CHANNEL_ID = 'reminders';

const getNotificationId = timestamp => `reminder-${timestamp}`;

const createTrigger = (timestamp, {title, body}) =>
  notifee.createTriggerNotification(
    {
      id: getNotificationId(timestamp),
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

// Without ids, Android resolves before it has deleted, and can then delete the next triggers too.
const cancelTriggersExcept = async keptIds => {
  const ids = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    ids.filter(id => !keptIds.includes(id)),
  );
};

const removeReminders = async () => {
  await cancelTriggersExcept([]);
  await notifee.cancelDisplayedNotifications();
};

const replaceTriggers = async (timestamps, texts) => {
  await cancelTriggersExcept(timestamps.map(getNotificationId));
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

const isPermissionDenied = async () => {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.DENIED ||
    notifee.isChannelBlocked(CHANNEL_ID)
  );
};

export const createNotifications = () => {
  let lastChange;

  // Notifee requires a handler, although a reminder only opens the app.
  notifee.onBackgroundEvent(async () => {});

  // Changes run in order, so that a slow schedule cannot outlive a cancellation.
  const enqueueChange = applyChange => {
    lastChange = Promise.allSettled([lastChange]).then(applyChange);
    return lastChange;
  };

  return {
    isPermissionDenied,
    requestPermission: () => notifee.requestPermission(),
    openSettings: () => Linking.openSettings(),
    /** Replaces all reminders. `texts` is {title, body, channelName}. */
    scheduleReminders: (timestamps, texts) =>
      enqueueChange(() => replaceTriggers(timestamps, texts)),
    cancelReminders: () => enqueueChange(removeReminders),
  };
};
