import { type Language, type News, wordNews } from '@outfit/contract';
import pMap from 'p-map';
import { fromNow } from '../accounts/time';
import { userTopic } from '../db/signals';
import { translatorFor } from '../i18n';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';
import type { PushOutcome, PushSenders } from '../push';
import { type Device, forgetDevice } from './devices';
import { leaveNotices, type Message } from './notices';
import { readRecipients } from './recipients';

export type Delivery = 'off' | 'pushed' | 'delayed' | 'notice';

export const secondTryJob = defineJob<Message>('notifications-second-try');

const USERS_AT_ONCE = 32;

/**
 * Pushes each message, of which a user has at most one, to that user's phones. If none takes it,
 * at a busy service's second try too, it waits in the app.
 */
export async function deliver(
  { db, jobs, log, signals }: Platform,
  senders: PushSenders,
  messages: Message[],
  { lastTry }: { lastTry: boolean },
): Promise<Delivery[]> {
  const recipients = await readRecipients(
    db,
    messages.map(({ userId }) => userId),
  );

  async function pushTo(device: Device, news: News, language: Language): Promise<PushOutcome | undefined> {
    const sender = senders[device.platform];
    if (!sender) return undefined;
    const words = wordNews(news, await translatorFor(language), language);
    const outcome = await sender.send(device.token, { ...words, category: news.category, data: news });
    if (outcome.status === 'gone') await forgetDevice(db, device.token);
    if ('reason' in outcome)
      log.warn({ platform: device.platform, reason: outcome.reason }, 'A push was not taken');
    return outcome;
  }

  async function send({ userId, news }: Message): Promise<Delivery> {
    const recipient = recipients.get(userId);
    if (!recipient?.prefs[news.category]) return 'off';
    const outcomes = await Promise.all(
      recipient.devices.map((device) => pushTo(device, news, recipient.language ?? device.language)),
    );
    if (outcomes.some((outcome) => outcome?.status === 'sent')) return 'pushed';
    const pauses = outcomes.flatMap((outcome) =>
      outcome?.status === 'busy' ? outcome.retryAfterSeconds : [],
    );
    if (pauses.length === 0 || lastTry) return 'notice';
    await jobs.enqueue(secondTryJob, { userId, news }, { startAfter: fromNow(Math.max(...pauses) * 1000) });
    return 'delayed';
  }

  const deliveries = await pMap(messages, send, { concurrency: USERS_AT_ONCE });
  const left = messages.filter((_, index) => deliveries[index] === 'notice');
  await leaveNotices(db, left);
  for (const { userId } of left) signals.deliver(userTopic(userId));
  return deliveries;
}
