import { addDays, type Plan } from '@outfit/contract';
import ICAL from 'ical.js';

export interface CalendarEntry {
  plan: Plan;
  title: string;
  /** The look's pieces. */
  lines: string[];
}

/** The library escapes only line feeds; any other break would end the property. */
const asText = (words: string): string => words.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

function eventOf({ plan, title, lines }: CalendarEntry): unknown[] {
  const properties = [
    // The same id on each export, so that a calendar updates its copy.
    ['uid', {}, 'text', plan.id],
    ['dtstamp', {}, 'date-time', `${new Date(plan.updatedAt).toISOString().slice(0, 19)}Z`],
    ['dtstart', {}, 'date', plan.date],
    ['dtend', {}, 'date', addDays(plan.date, 1)],
    ['summary', {}, 'text', asText(title)],
    ['description', {}, 'text', asText(lines.join('\n'))],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  return ['vevent', properties, []];
}

/** An iCalendar file of all-day entries that leave the day free. */
export const calendarFile = (entries: CalendarEntry[]): string =>
  ICAL.stringify([
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Outfit Finder//Planner//EN'],
    ],
    entries.map(eventOf),
  ]);
