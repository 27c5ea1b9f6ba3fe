import { type News, wordNews } from '@outfit/contract';
import { readProfile } from '../accounts/profile';
import { fromNow } from '../accounts/time';
import { translatorFor } from '../i18n';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import type { PushOutcome, PushSenders } from '../push';
import { type Device, devicesOf, forgetDevice } from './devices';
import { leaveNotice } from './notices';
import { readPrefs } from './prefs';

export type Delivery = 'off' | 'pushed' | 'delayed' | 'notice';

export interface Message {
  userId: string;
  news: News;
}

export const secondTryJob = defineJob<Message>('notifications-second-try');

/** Pushes to each of the user's phones. If none takes it, at a busy service's second try too, it waits in the app. */
export async function deliver(
  { db, jobs, log }: Platform,
  senders: PushSenders,
  { userId, news }: Message,
  { lastTry }: { lastTry: boolean },
): Promise<Delivery> {
  if (!(await readPrefs(db, userId))[news.category]) return 'off';

  async function pushTo(device: Device): Promise<PushOutcome | undefined> {
    const sender = senders[device.platform];
    if (!sender) return undefined;
    const language = (await readProfile(db, userId))?.language ?? device.language;
    const words = wordNews(news, await translatorFor(language), language);
    const outcome = await sender.send(device.token, { ...words, category: news.category, data: news });
    if (outcome.status === 'gone') await forgetDevice(db, device.token);
    if ('reason' in outcome)
      log.warn({ platform: device.platform, reason: outcome.reason }, 'A push was not taken');
    return outcome;
  }

  const outcomes = await Promise.all((await devicesOf(db, userId)).map(pushTo));
  if (outcomes.some((outcome) => outcome?.status === 'sent')) return 'pushed';
  const pauses = outcomes.flatMap((outcome) => (outcome?.status === 'busy' ? outcome.retryAfterSeconds : []));
  if (pauses.length > 0 && !lastTry) {
    await jobs.enqueue(secondTryJob, { userId, news }, { startAfter: fromNow(Math.max(...pauses) * 1000) });
    return 'delayed';
  }
  await leaveNotice(db, userId, news);
  return 'notice';
}
