/** Expo reports no first weekday in browsers. Intl counts from 1 for Monday, and not every browser has it. */
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
