import { dismissNotice, listNotices, type Notice, type NotificationPrefs, wordNews } from '@outfit/contract';
import { currentLanguage, i18n } from '../../i18n';
import { createSignal } from '../../utils/signal';
import { call } from '../api';
import { storage } from '../storage';
import { accountPrefix } from '../storageTypes';
import { type Message, openSubject } from './subjects';
import { system } from './system';

const REMEMBERED = 100;
/** The server makes a scan's notice a moment after its results. */
const NOTICE_LAG_MS = 3000;

/** What waits in the app because no notification could carry it. */
export const waitingMessages = createSignal<Message[]>([]);

const seenKeys = createSignal<string[]>([]);

export function markSeen(key: string): void {
  if (!seenKeys.get().includes(key)) seenKeys.set([key, ...seenKeys.get()].slice(0, REMEMBERED));
}

/** Whoever has seen a scan's results need not be told that they are ready. */
export const markScanSeen = (scanId: string): void => markSeen(`scan/${scanId}`);

const keyOf = ({ id, news }: Notice): string =>
  news.category === 'scanReady' ? `scan/${news.scanId}` : `notice/${id}`;

export interface Inbox {
  fetchNotices(): Promise<void>;
  show(dueReminders: Message[], prefs: NotificationPrefs): void;
  close(): void;
}

export async function openInbox(userId: string): Promise<Inbox> {
  const storageKey = `${accountPrefix(userId)}seenMessages`;
  seenKeys.set((await storage.read<string[]>(storageKey)) ?? []);
  let notices: Notice[] = [];
  let reminders: Message[] = [];
  let wanted: NotificationPrefs | undefined;

  function publish(): void {
    const seen = seenKeys.get();
    // A dismissal that fails is repeated when the notice is next fetched.
    for (const { id } of notices.filter((notice) => seen.includes(keyOf(notice)))) {
      call(dismissNotice, { params: { id } }).catch(() => undefined);
    }
    notices = notices.filter((notice) => !seen.includes(keyOf(notice)));
    const news = notices.map((notice) => ({
      key: keyOf(notice),
      subject: notice.news,
      ...wordNews(notice.news, i18n.t, currentLanguage()),
    }));
    const messages = [...news, ...reminders].filter(
      ({ key, subject }) => wanted?.[subject.category] && !seen.includes(key),
    );
    const known = waitingMessages.get().map(({ key }) => key);
    waitingMessages.set(messages);
    for (const message of messages.filter(({ key }) => !known.includes(key))) {
      system.announce?.(message, () => {
        markSeen(message.key);
        openSubject(message.subject);
      });
    }
  }

  async function fetchNotices(): Promise<void> {
    ({ notices } = await call(listNotices, {}));
    publish();
  }

  let fetchSoon: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = seenKeys.subscribe(() => {
    storage.write({ [storageKey]: seenKeys.get() }).catch(() => undefined);
    publish();
    // Dismisses the notice of a scan just seen before the app is put away, or other devices would show it.
    clearTimeout(fetchSoon);
    fetchSoon = setTimeout(() => fetchNotices().catch(() => undefined), NOTICE_LAG_MS);
  });

  return {
    fetchNotices,
    show(dueReminders, prefs) {
      [reminders, wanted] = [dueReminders, prefs];
      publish();
    },
    close() {
      stopWatching();
      clearTimeout(fetchSoon);
      waitingMessages.set([]);
    },
  };
}
