import { NotificationCategory } from '@outfit/contract';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import { storage } from '../storage';
import type { Reminder } from './reminders';
import { scansOnScreen, Subject } from './subjects';
import type { NotificationSystem, Permission } from './systemTypes';

const subjectOf = ({ request }: Notifications.Notification): Subject | undefined =>
  Subject.safeParse(request.content.data).data;

/** Android shows nothing without a channel, and from version 13 will not even ask for permission. */
async function nameChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const category of NotificationCategory.options) {
    await Notifications.setNotificationChannelAsync(category, {
      name: i18n.t(`notifications.${category}.title`),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Changes with a reminder's time or words, so that only what changed is scheduled again. */
const identifierOf = ({ key, at, title, body }: Reminder): string =>
  encodeURIComponent(`${key} ${at} ${title} ${body}`);

async function schedule(reminders: Reminder[]): Promise<void> {
  const missing = new Map(reminders.map((reminder) => [identifierOf(reminder), reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await nameChannels();
  for (const [identifier, { at, subject, title, body }] of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: subject },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: subject.category,
      },
    });
  }
}

const ASKED = 'device/askedForNotifications';

/** From version 13, Android reports "denied" also before the user has been asked. */
async function permission(): Promise<Permission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'denied' && canAskAgain && !(await storage.read(ASKED)) ? 'undetermined' : status;
}

async function ask(): Promise<void> {
  await nameChannels();
  await Notifications.requestPermissionsAsync();
  await storage.write({ [ASKED]: true });
}

export const system: NotificationSystem = {
  schedule,
  permission,
  ask,
  openSettings: () => void Linking.openSettings(),

  async pushAddress() {
    await nameChannels();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
  },

  listen(onTap) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const subject = subjectOf(notification);
        const show = subject?.category !== 'scanReady' || !scansOnScreen().includes(subject.scanId);
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
    function report(response: Notifications.NotificationResponse | null): void {
      const subject = response && subjectOf(response.notification);
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      onTap(subject);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },

  async withdraw() {
    // Giving up the token stops pushes even when the server could not be told of the sign-out.
    await Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
