// Calendar dates are counted in UTC, which has no clock changes.
const DAY_MS = 86_400_000;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const consecutiveDates = (from: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(from, index));

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

/** The date on this machine's own calendar at that instant. */
export const localDate = (instant: Date = new Date()): string =>
  new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())).toISOString().slice(0, 10);
