// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

let timers = [];

const cancelReminders = async () => timers.forEach(clearTimeout);

/** The methods of mobile/src/services/notifications.js. Reminders fire while the tab is open. */
export const notifications = {
  isPermissionDenied: async () =>
    (await navigator.permissions.query({name: 'notifications'})).state ===
    'denied',
  requestPermission: () => Notification.requestPermission(),
  // A page cannot open the browser's settings.
  openSettings: () => Notification.requestPermission(),
  scheduleReminders: async (timestamps, {title, body}) => {
    cancelReminders();
    timers = timestamps
      .map(timestamp => timestamp - Date.now())
      .filter(delayMs => delayMs <= MAX_TIMER_DELAY_MS)
      .map(delayMs =>
        setTimeout(() => new Notification(title, {body}), delayMs),
      );
  },
  cancelReminders,
};
