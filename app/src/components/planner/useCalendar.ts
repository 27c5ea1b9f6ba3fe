import { localDate } from '@outfit/contract';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const MONDAY = 1;

/** From 0 for Sunday. Expo counts from 1, but in a browser it passes on Intl's count, where 1 is Monday and 7 is Sunday. */
export function firstWeekday(): number {
  const reported = getCalendars()[0]?.firstWeekday;
  if (!reported) return MONDAY;
  return Platform.OS === 'web' ? reported % 7 : reported - 1;
}

/** Today's date, which moves on while the app is left open. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDate());
  useEffect(() => {
    const timer = setInterval(() => setToday(localDate()), 10_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}
