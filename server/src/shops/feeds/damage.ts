import { wholeCode } from '../rules/spreadsheet';
import type { FeedRow } from './row';

const CODES = ['id', 'groupId', 'gtin', 'mpn'] as const;
/** A letter of UTF-8 that was read as two of Latin-1. */
const MISREAD_LETTER = /Ã[\u00a0-\u00bc]|â€[™œ“]/;

/** Drops codes that a spreadsheet rounded, which would join unlike products, and warns of each kind of damage once. */
export function damageCheck(warn: (warning: string) => void = () => {}): (row: FeedRow) => FeedRow {
  const told = new Set<string>();
  function tell(kind: string, warning: string): void {
    if (!told.has(kind)) warn(warning);
    told.add(kind);
  }
  return (row) => {
    for (const field of CODES) {
      const code = row[field];
      if (code && !(row[field] = wholeCode(code)))
        tell(
          field,
          `A spreadsheet rounded each ${field} like ${code}, so those are ignored. Format the column as text.`,
        );
    }
    if (MISREAD_LETTER.test(row.title ?? ''))
      tell('title', 'Some titles look like UTF-8 read in another encoding. Try --encoding utf-8.');
    return row;
  };
}
