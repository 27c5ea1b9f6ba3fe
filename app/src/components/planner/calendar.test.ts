import { consecutiveDates } from '@outfit/contract';
import ICAL from 'ical.js';
import { calendarFile } from './calendarFile';
import { addMonths, firstInFullestWeek, weekOf, weeksOfMonth } from './weeks';

test('a week starts on the day that the region says', () => {
  expect([0, 1, 6].map((firstWeekday) => weekOf('2027-01-03', firstWeekday)[0])).toEqual([
    '2027-01-03',
    '2026-12-28',
    '2027-01-02',
  ]);
});

test('a week that is filled on Sunday shows from Monday, unless weeks start on Sunday', () => {
  const dates = consecutiveDates('2027-01-03', 7);
  expect([1, 0].map((firstWeekday) => firstInFullestWeek(dates, firstWeekday))).toEqual([
    '2027-01-04',
    '2027-01-03',
  ]);
});

test('stepping from the 31st skips no month', () => {
  expect([addMonths('2027-01-31', 1), addMonths('2027-01-31', -1)]).toEqual(['2027-02-01', '2026-12-01']);
});

test('a month has as many weeks as it needs', () => {
  expect(['2027-02-10', '2027-05-10', '2028-02-10'].map((date) => weeksOfMonth(date, 1).length)).toEqual([
    4, 6, 5,
  ]);
});

test('a plan is exported as a whole day, and its label stays text', () => {
  const plan = {
    id: 'p1',
    updatedAt: '2027-03-01T10:00:00+02:00',
    date: '2027-12-31',
    kind: 'event' as const,
  };
  const file = calendarFile([
    { plan, title: 'Eve; late, \\ loud\rEND:VEVENT', lines: ['قميص أبيض '.repeat(20), 'Jeans'] },
  ]);

  expect(file).toContain('DTSTART;VALUE=DATE:20271231\r\nDTEND;VALUE=DATE:20280101\r\n');
  expect(file).toContain('DTSTAMP:20270301T080000Z\r\n');
  expect(file).toContain('SUMMARY:Eve\\; late\\, \\\\ loud\\nEND:VEVENT\r\n');
  const [event, ...others] = ICAL.Component.fromString(file).getAllSubcomponents();
  expect([event?.getFirstPropertyValue('description'), others]).toEqual([
    `${'قميص أبيض '.repeat(20)}\nJeans`,
    [],
  ]);
});
