import { decodeHTMLStrict } from 'entities';

/** One line of storable text. Shops often escape titles as HTML even outside HTML. */
export const plainText = (value: string | undefined, maxLength: number): string =>
  decodeHTMLStrict(value ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize()
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '');

/** Lower case without accents, for comparing words. */
export const fold = (value: string): string =>
  /^[ -~]*$/.test(value)
    ? value.toLowerCase()
    : value
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
        .normalize();

/** Letters and digits alone, so that `Image Link`, `image_link` and `imageLink` agree. */
export const squeeze = (value: string): string => fold(value).replace(/[^\p{L}\p{N}]/gu, '');

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/).map(fold));
