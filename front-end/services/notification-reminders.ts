import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderKind, ReminderPermission, Reminders, Unsubscribe } from '@/types/services';

const CHANNEL_ID = 'reminders';
/** iOS truncates a trigger to whole seconds, and rejects one that is not in the future. */
const MIN_LEAD_TIME_MS = 1000;

// The text is fixed, because a notification can be read on a locked screen.
const CONTENT_BY_KIND: Record<ReminderKind, { title: string; body: string }> = {
  morning: { title: 'Morning check-in', body: 'Two questions, whenever you are ready.' },
  evening: { title: 'Evening wrap-up', body: 'A quiet minute to close the day.' },
};

let queueTail: Promise<unknown> = Promise.resolve();
let lastTappedIdentifier: string | undefined;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Morning and evening reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === 'granted') return 'granted';
  // Android sets `granted` beside a denied `status` when notifications are off in the settings.
  return canAskAgain && !granted ? 'denied' : 'blocked';
}

async function getPermission(): Promise<ReminderPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 shows the prompt only to an app that has a channel.
  await createAndroidChannel();
  return convertPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function scheduleReminders(kind: ReminderKind, instants: Date[]): Promise<void> {
  for (const date of instants) {
    if (date.getTime() - Date.now() <= MIN_LEAD_TIME_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind}-${date.getTime()}`,
      content: { ...CONTENT_BY_KIND[kind], sound: true, data: { kind } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Calls are queued: interleaved ones would leave the reminders of both schedules. */
function replaceReminders(morning: Date[], evening: Date[]): Promise<void> {
  const result = queueTail.then(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    // A delivered reminder belongs to the previous schedule, and its step may now be finished.
    await Notifications.dismissAllNotificationsAsync();
    await createAndroidChannel();
    await scheduleReminders('evening', evening);
    await scheduleReminders('morning', morning);
  });
  queueTail = result.catch(() => undefined);
  return result;
}

function addTapListener(listener: (kind: ReminderKind) => void): Unsubscribe {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    // The native module keeps the response until it is cleared, also across a reload of the app.
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    if (identifier === lastTappedIdentifier) return;
    lastTappedIdentifier = identifier;

    const kind = content.data?.kind;
    if (kind === 'morning' || kind === 'evening') listener(kind);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export const notificationReminders: Reminders = {
  getPermission,
  requestPermission,
  schedule: replaceReminders,
  cancelAll: () => replaceReminders([], []),
  addTapListener,
};
