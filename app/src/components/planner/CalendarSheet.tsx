import { type ReactElement, useState } from 'react';
import { formatDay } from '../../i18n/format';
import { Sheet } from '../common/Sheet';
import { MonthGrid } from './MonthGrid';
import { PeriodBar } from './PeriodBar';
import { useToday } from './useToday';
import { addMonths } from './weeks';

export interface DateChoice {
  title: string;
  chosen: string;
  onChoose(date: string): void;
  onClose(): void;
}

/** A fixed share of the window keeps the arrows in place from month to month. */
export const CALENDAR_HEIGHT = 0.7;

/** Picks a day from a month that shows what is already planned. */
export function Calendar({ chosen, onChoose }: Pick<DateChoice, 'chosen' | 'onChoose'>): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(chosen);
  return (
    <>
      <PeriodBar
        title={formatDay(month, { month: 'long', year: 'numeric' })}
        onStep={(months) => setMonth(addMonths(month, months))}
      />
      <MonthGrid month={month} today={today} chosen={chosen} onChoose={onChoose} />
    </>
  );
}

export function CalendarSheet({ title, onClose, ...choice }: DateChoice): ReactElement {
  return (
    <Sheet title={title} height={CALENDAR_HEIGHT} onClose={onClose}>
      <Calendar {...choice} />
    </Sheet>
  );
}
