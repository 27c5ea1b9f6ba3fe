import { decodeHTMLStrict } from 'entities';

/** Tags that style text. Others stay, since a title may hold `<3` or a size in angle brackets. */
export const STYLING_TAGS = 'b|i|u|em|strong|span|font|small|mark|sub|sup|br|p|div|h[1-6]';
const TAG = new RegExp(`</?(?:${STYLING_TAGS})(?:\\s[^<>]{0,300}|/)?>|<a\\s[^<>]{0,300}>|</a>`, 'gi');

/** Shops often write HTML's entities even outside HTML, and escape them twice. */
export const unescaped = (value: string): string =>
  value.includes('&') ? decodeHTMLStrict(value.replaceAll('&amp;', '&')) : value;

/** What databases and people write for an empty cell. */
export const isPlaceholder = (value: string): boolean =>
  /^(-+|#?n\/a|null|none|nan|\\n|0000-00-00[0 :/-]*)$/i.test(value);

/** One line of storable text. */
export const plainText = (value: string | undefined, maxLength: number): string =>
  unescaped(value ?? '')
    .replace(TAG, (tag) => (/^<\/?(br|p|div|h\d)/i.test(tag) ? ' ' : ''))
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
