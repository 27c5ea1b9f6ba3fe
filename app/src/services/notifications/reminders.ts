import type { NotificationPrefs, Plan, Translate, WardrobeItem } from '@outfit/contract';
import type { Message } from './subjects';

export interface Reminder extends Message {
  /** Milliseconds since 1970. */
  at: number;
}

interface Sources {
  plans: Plan[];
  wardrobe: WardrobeItem[];
  prefs: NotificationPrefs;
  t: Translate;
}

const PLANNER_TIME = '08:00:00';
const WISHLIST_DAYS = 3;
/** iOS keeps 64; the rest are scheduled as these pass. */
const MOST_SCHEDULED = 60;
/** From 08:00 to midnight. */
const DUE_FOR_MS = 16 * 3_600_000;

/** 08:00 on that calendar date wherever the device is now. */
function morningOf(date: string): number {
  // A time without an offset is read as local time.
  return new Date(`${date}T${PLANNER_TIME}`).getTime();
}

/** The same time of day, also across a change of the clocks. */
function daysAfter(instant: string, days: number): number {
  const then = new Date(instant);
  return then.setDate(then.getDate() + days);
}

/** One for each planned day, however many plans it holds. */
function plannerReminders({ plans, t }: Sources): Reminder[] {
  const days = new Map<string, string[]>();
  for (const { date, label, occasion, worn, updatedAt } of plans) {
    // Whoever touched a plan that same day needs no reminding.
    if (worn || Date.parse(updatedAt) >= morningOf(date)) continue;
    const name = label || t(`garments.occasion.${occasion ?? 'everyday'}`);
    days.set(date, [...(days.get(date) ?? []), name]);
  }
  return [...days].map(([date, names]) => ({
    key: `plan/${date}`,
    at: morningOf(date),
    subject: { category: 'plannerReminder', date },
    title: t('notifications.plannerReminder.heading'),
    body: [...new Set(names)].join(' · '),
  }));
}

const lookReminders = ({ wardrobe, t }: Sources): Reminder[] =>
  wardrobe
    .filter(({ status }) => status === 'wishlist')
    .map(({ id, name, createdAt, updatedAt }) => ({
      key: `wish/${id}`,
      at: daysAfter(createdAt ?? updatedAt, WISHLIST_DAYS),
      subject: { category: 'lookReminder', itemId: id },
      title: t('notifications.lookReminder.heading'),
      body: name,
    }));

/** Every reminder that the records and toggles call for, past ones too, soonest first. */
export const remindersFor = (sources: Sources): Reminder[] =>
  [
    ...(sources.prefs.plannerReminder ? plannerReminders(sources) : []),
    ...(sources.prefs.lookReminder ? lookReminders(sources) : []),
  ].sort((a, b) => a.at - b.at);

export const upcoming = (reminders: Reminder[], now: number): Reminder[] =>
  reminders.filter(({ at }) => at > now).slice(0, MOST_SCHEDULED);

export const due = (reminders: Reminder[], now: number): Reminder[] =>
  reminders.filter(({ at }) => at <= now && now < at + DUE_FOR_MS);
