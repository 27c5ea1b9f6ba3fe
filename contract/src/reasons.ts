import { z } from 'zod';
import { closestLanguage, isRightToLeft } from './languages';

/** A sentence as a translation key. Word it with `wordReason`. */
export const Reason = z.object({
  key: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Reason = z.infer<typeof Reason>;

export interface Wording {
  t(key: string, values?: Record<string, string | number>): string;
  language: string;
  units?: 'metric' | 'imperial' | null;
}

export function formatTemperature(tempC: number, { language, units }: Omit<Wording, 't'>): string {
  const imperial = units === 'imperial';
  // Adding 0 turns a rounded -0 into 0.
  const degrees = Math.round(imperial ? tempC * 1.8 + 32 : tempC) + 0;
  const written = `${new Intl.NumberFormat(language).format(degrees)}${imperial ? '°F' : '°C'}`;
  // Isolated, or a right-to-left sentence would show it as "C°11".
  return isRightToLeft(closestLanguage([language])) ? `\u2066${written}\u2069` : written;
}

/** A value named `tempC` is a temperature, and one whose name ends in `Key` is a translation key itself. */
export function wordReason({ key, values = {} }: Reason, wording: Wording): string {
  const worded = Object.entries(values).map(([name, value]): [string, string | number] => {
    if (name === 'tempC') return ['temperature', formatTemperature(Number(value), wording)];
    return name.endsWith('Key') ? [name.slice(0, -3), wording.t(String(value))] : [name, value];
  });
  return wording.t(key, Object.fromEntries(worded));
}
