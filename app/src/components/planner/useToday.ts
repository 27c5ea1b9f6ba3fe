import { localDate } from '@outfit/contract';
import { useEffect, useState } from 'react';

/** Today's date, which moves on while the app is left open. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDate());
  useEffect(() => {
    const timer = setInterval(() => setToday(localDate()), 10_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}
