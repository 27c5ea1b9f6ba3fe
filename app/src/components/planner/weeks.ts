import { addDays, consecutiveDates, daysBetween, weekdayOf } from '@outfit/contract';

/** `firstWeekday` counts from 0 for Sunday. */
export const weekOf = (date: string, firstWeekday: number): string[] =>
  consecutiveDates(addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7)), 7);

/** The first of these dates, which are in order, in the week that holds most of them. */
export function firstInFullestWeek(dates: string[], firstWeekday: number): string | undefined {
  const middle = dates[Math.floor((dates.length - 1) / 2)];
  return middle && weekOf(middle, firstWeekday).find((date) => dates.includes(date));
}

export const monthOf = (date: string): string => date.slice(0, 7);

/** The first day of the month that lies so many months away. */
export function addMonths(date: string, months: number): string {
  const day = new Date(`${monthOf(date)}-01`);
  day.setUTCMonth(day.getUTCMonth() + months);
  return day.toISOString().slice(0, 10);
}

/** The whole weeks that cover a date's month. */
export function weeksOfMonth(date: string, firstWeekday: number): string[][] {
  const start = weekOf(addMonths(date, 0), firstWeekday)[0]!;
  const count = Math.ceil(daysBetween(start, addMonths(date, 1)) / 7);
  return Array.from({ length: count }, (_, week) => consecutiveDates(addDays(start, 7 * week), 7));
}
