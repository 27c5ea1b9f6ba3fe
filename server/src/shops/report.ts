import { plainText } from './rules/text';
import type { ImportReport, SkipCount } from './types';

const PROGRESS_EVERY_MS = 2000;

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const skipLines = (skipped: readonly SkipCount[]): string[] =>
  skipped
    .toSorted((a, b) => b.count - a.count)
    .map(
      ({ reason, count, example }) => `  ${count} skipped: ${reason} (such as ${plainText(example, 200)})`,
    );

export const reportLines = (
  name: string,
  { offered, embedded, withdrawn, skipped }: ImportReport,
): string[] => [
  `${name}: ${counted(offered, 'product')} offered, ${counted(embedded, 'picture')} embedded, ${withdrawn} withdrawn`,
  ...skipLines(skipped),
];

/** Prints now and then, however often it is called. */
export function occasionally(print: (line: string) => void): (line: () => string) => void {
  let printedAt = Date.now();
  return (line) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    print(line());
  };
}
