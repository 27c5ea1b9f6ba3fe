import {
  dismissNotice,
  getNotificationPrefs,
  listNotices,
  type News,
  putNotificationPrefs,
  registerDevice,
} from '@outfit/contract';
import { keepNewest } from '../accounts/preferences';
import { findSession } from '../accounts/sessions';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { bearerOf } from '../http/bearer';
import type { Platform } from '../platform';
import { openPush } from '../push';
import { deliver, type Delivery, secondTryJob } from './delivery';
import { devicesOf, saveDevice } from './devices';
import { type Message, readNotices, removeNotice } from './notices';
import { readPrefs, storedPrefs } from './prefs';

export type { Delivery, Message };
export type NotifyAll = (messages: Message[]) => Promise<Delivery[]>;
export type Notify = (userId: string, news: News) => Promise<Delivery>;

export function notificationsFeature(platform: Platform): Feature & { notify: Notify; notifyAll: NotifyAll } {
  const { db } = platform;
  const senders = openPush(platform.env);

  const notifyAll: NotifyAll = (messages) => deliver(platform, senders, messages, { lastTry: false });

  function routes(api: Api): void {
    api.route(getNotificationPrefs, async ({ userId }) => ({ ...(await readPrefs(db, userId)), userId }));
    api.route(putNotificationPrefs, async ({ userId, body }) => ({
      ...(await keepNewest(db, storedPrefs, userId, body)),
      userId,
    }));
    api.route(registerDevice, async ({ body, request }) => {
      const session = await findSession(db, 'access', bearerOf(request) ?? '');
      if (!session) throw new ApiError('unauthorized');
      await saveDevice(db, { ...body, sessionId: session.sessionId });
    });
    api.route(listNotices, async ({ userId }) => ({ notices: await readNotices(db, userId) }));
    api.route(dismissNotice, ({ userId, params }) => removeNotice(db, userId, params.id));
  }

  return {
    routes,
    notifyAll,
    notify: async (userId, news) => (await notifyAll([{ userId, news }]))[0]!,
    jobs: [
      secondTryJob.handle(
        async (message) => void (await deliver(platform, senders, [message], { lastTry: true })),
      ),
    ],
    exportAccount: async (userId) => ({
      notificationPrefs: await readPrefs(db, userId),
      notices: await readNotices(db, userId),
      devices: (await devicesOf(db, userId)).map(({ platform, language }) => ({ platform, language })),
    }),
    notSetUp: [
      !senders.ios && 'APNS_KEY_FILE: push notifications on iPhones. Until then they wait in the app.',
      !senders.android && 'FCM_SERVICE_ACCOUNT_FILE: push notifications on Android.',
    ].filter((line) => line !== false),
    close: async () => void (await Promise.all(Object.values(senders).map((sender) => sender.close()))),
  };
}
