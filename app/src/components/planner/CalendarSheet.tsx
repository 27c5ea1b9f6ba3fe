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

/** Picks a day from a month that shows what is already planned. */
export function CalendarSheet({ title, chosen, onChoose, onClose }: DateChoice): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(chosen);
  return (
    // A fixed height keeps the arrows in place from month to month.
    <Sheet title={title} height={0.7} onClose={onClose}>
      <PeriodBar
        title={formatDay(month, { month: 'long', year: 'numeric' })}
        onStep={(months) => setMonth(addMonths(month, months))}
      />
      <MonthGrid month={month} today={today} chosen={chosen} onChoose={onChoose} />
    </Sheet>
  );
}
