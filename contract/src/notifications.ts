import { z } from 'zod';
import { type Language, LanguageTag } from './languages';
import { Id, IdParams, Instant, OWNER } from './primitives';
import { route } from './route';
import { TrendId, trendTitle } from './trends';
import type { Translate } from './wording';

export const NotificationCategory = z.enum(['scanReady', 'lookReminder', 'plannerReminder', 'trends']);
export type NotificationCategory = z.infer<typeof NotificationCategory>;

export const NotificationPrefs = z.object({
  scanReady: z.boolean(),
  lookReminder: z.boolean(),
  plannerReminder: z.boolean(),
  trends: z.boolean(),
  updatedAt: Instant,
});
export type NotificationPrefs = z.infer<typeof NotificationPrefs>;

/** Dated so that any edit is newer. */
export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  scanReady: true,
  lookReminder: true,
  plannerReminder: true,
  trends: true,
  updatedAt: new Date(0).toISOString(),
};

/** What the server has to tell. */
export const News = z.discriminatedUnion('category', [
  z.object({ category: z.literal('scanReady'), scanId: Id, itemCount: z.int() }),
  z.object({ category: z.literal('trends'), trendId: TrendId }),
]);
export type News = z.infer<typeof News>;

export interface NotificationWords {
  title: string;
  body: string;
}

export function wordNews(news: News, t: Translate, language: Language): NotificationWords {
  const title = t(`notifications.${news.category}.title`);
  if (news.category === 'trends') return { title, body: trendTitle(news.trendId, t, language) };
  return {
    title,
    body: t(news.itemCount > 0 ? 'notifications.scanReady.found' : 'notifications.scanReady.empty'),
  };
}

const OwnedPrefs = NotificationPrefs.extend(OWNER);

export const getNotificationPrefs = route({
  method: 'GET',
  path: '/notification-prefs',
  summary: 'Which categories of notification are on',
  response: OwnedPrefs,
});

export const putNotificationPrefs = route({
  method: 'PUT',
  path: '/notification-prefs',
  summary: 'Save the toggles unless newer ones are stored; answers with those that stand',
  body: NotificationPrefs.partial({ updatedAt: true }),
  response: OwnedPrefs,
});

export const PushPlatform = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof PushPlatform>;

export const registerDevice = route({
  method: 'POST',
  path: '/devices',
  summary: "Send pushes to this device's APNs or FCM token until its session ends",
  body: z.object({
    platform: PushPlatform,
    token: z.string().regex(/^[\w:-]{1,1000}$/),
    /** The device's own, for a profile that names none. */
    language: LanguageTag.default('en'),
  }),
});

export const Notice = z.object({ id: Id, news: News, createdAt: Instant });
export type Notice = z.infer<typeof Notice>;

export const listNotices = route({
  method: 'GET',
  path: '/notices',
  summary: 'News that no push could carry, newest first',
  response: z.object({ notices: z.array(Notice) }),
});

export const dismissNotice = route({
  method: 'DELETE',
  path: '/notices/:id',
  summary: 'Dismiss a notice on every device',
  params: IdParams,
});
