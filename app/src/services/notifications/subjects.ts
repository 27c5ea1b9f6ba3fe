import { CalendarDate, Id, News, type NotificationWords } from '@outfit/contract';
import { z } from 'zod';
import { navigationRef } from '../../navigation/navigationRef';

/** What a notification is about; it travels in the notification's data. */
export const Subject = z.union([
  News,
  z.object({ category: z.literal('plannerReminder'), date: CalendarDate }),
  z.object({ category: z.literal('lookReminder'), itemId: Id }),
]);
export type Subject = z.infer<typeof Subject>;

export interface Message extends NotificationWords {
  key: string;
  subject: Subject;
}

export function openSubject(subject: Subject): void {
  switch (subject.category) {
    case 'scanReady':
      return navigationRef.navigate('Results', { scanId: subject.scanId });
    case 'trends':
      return navigationRef.navigate('Trend', { id: subject.trendId });
    case 'lookReminder':
      return navigationRef.navigate('WardrobeItem', { id: subject.itemId });
    case 'plannerReminder':
      return navigationRef.navigate(
        'Home',
        { screen: 'Planner', params: { date: subject.date } },
        { pop: true },
      );
  }
}

/** The scans that the user is looking at, and so need not be told of. */
export function scansOnScreen(): string[] {
  const params = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params : undefined;
  const { scanId, scanIds = [] } = (params ?? {}) as { scanId?: string; scanIds?: string[] };
  return scanId ? [scanId] : scanIds;
}
