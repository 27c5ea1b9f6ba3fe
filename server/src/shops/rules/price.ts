import { SKIP, type Skip } from './skip';
import { withoutExponent } from './spreadsheet';
import { unescaped } from './text';

export type DecimalMark = '.' | ',';

export interface PriceContext {
  /** Used when the price names none. */
  currency?: string;
  /** Fixed by the format or the operator. */
  decimal?: DecimalMark;
  /** The only decimal mark that the feed's other prices use. */
  usualDecimal?: DecimalMark;
}

export interface ParsedPrice {
  amount: string;
  currency?: string;
}

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** Signs that several currencies share name none. */
// prettier-ignore
const SIGNS = new Map(Object.entries({
  '€': 'EUR', euro: 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW', '원': 'KRW', '円': 'JPY', '₺': 'TRY', tl: 'TRY', '₽': 'RUB', руб: 'RUB',
  '₴': 'UAH', грн: 'UAH', '₪': 'ILS', '₫': 'VND', '฿': 'THB', '₱': 'PHP', zł: 'PLN', kč: 'CZK', ft: 'HUF', lei: 'RON', rp: 'IDR',
  rm: 'MYR', r$: 'BRL', us$: 'USD', ca$: 'CAD', a$: 'AUD', au$: 'AUD', c$: 'CAD', nz$: 'NZD', hk$: 'HKD', s$: 'SGD', nt$: 'TWD', mx$: 'MXN',
  euros: 'EUR', rur: 'RUB', zl: 'PLN', лв: 'BGN', din: 'RSD', đ: 'VND', vnđ: 'VND', บาท: 'THB', 'e£': 'EGP', rmb: 'CNY', '৳': 'BDT', '₦': 'NGN', '₸': 'KZT', 's/': 'PEN', ksh: 'KES', kd: 'KWD',
  رس: 'SAR', دإ: 'AED', جم: 'EGP', دك: 'KWD', r: '', р: '', $: '', '¥': '', '元': '', kr: '', rs: '', fr: '', '': '',
}));

/** Priced in whole units, whatever their official minor unit. */
const WHOLE_UNIT_CURRENCIES = new Set(['COP', 'HUF', 'IDR']);

const formats = new Map<string, Intl.NumberFormat>();

function formatOf(currency = 'USD'): Intl.NumberFormat {
  let format = formats.get(currency);
  if (!format) {
    const digits = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits;
    format = new Intl.NumberFormat('en', {
      useGrouping: false,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formats.set(currency, format);
  }
  return format;
}

export function currencyOf(text: string | undefined): string | undefined {
  const name = text?.trim() ?? '';
  return CURRENCIES.has(name.toUpperCase()) ? name.toUpperCase() : SIGNS.get(name.toLowerCase()) || undefined;
}

/** The mark before a price's last one or two digits, which can only be a decimal mark. */
export const evidentDecimal = (text: string): DecimalMark | undefined =>
  /\d([.,])\d{1,2}\D*$/.exec(unescaped(text.slice(0, 60)))?.[1] as DecimalMark | undefined;

const westernDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .replaceAll('٬', ' ');

/** Reads `1.600` and `1,600`, where the mark may group thousands or start three decimals. */
function loneMarkIs(
  mark: DecimalMark,
  { currency = 'USD', decimal, usualDecimal }: PriceContext,
): 'decimal' | 'group' | undefined {
  if (decimal) return mark === decimal ? 'decimal' : 'group';
  const minorDigits = formatOf(currency).resolvedOptions().maximumFractionDigits;
  if (usualDecimal && usualDecimal !== mark) return 'group';
  if (minorDigits === 3) return mark === '.' || usualDecimal ? 'decimal' : undefined;
  if (minorDigits === 0 || WHOLE_UNIT_CURRENCIES.has(currency)) return 'group';
  return mark === ',' && !usualDecimal ? 'group' : undefined;
}

const GROUPED = /^(\d*|[1-9]\d{0,2}(?:([., '’])\d{2,3})*[., '’]\d{3})$/;

function readNumber(number: string, context: PriceContext): string | Skip {
  const [, whole = number, mark, fraction] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  let role: 'decimal' | 'group' | undefined = mark && !whole.includes(mark) ? 'decimal' : 'group';
  if (fraction?.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) role = loneMarkIs(mark as DecimalMark, context);
  if (!role) return { reason: SKIP.ambiguousPrice };
  const units = role === 'decimal' ? whole : number;
  const digits = units.replace(/\D/g, '');
  if (!GROUPED.test(units) || digits.length > 11) return { reason: SKIP.badPrice };
  return `${digits || 0}.${role === 'decimal' ? fraction : 0}`;
}

const PRICE = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)([.,/:][-–])?(\D*)$/u;

const CODE_WITH_SIGN = /^\p{Sc}?([A-Z]{3})\p{Sc}?$/u;

export function parsePrice(text: string, context: PriceContext = {}): ParsedPrice | Skip {
  const written = withoutExponent(westernDigits(text.length > 60 ? '' : unescaped(text)).trim(), 2);
  if (written === undefined) return { reason: SKIP.roundedPrice, value: text };
  const [, before = '', number, noCents, after = ''] = PRICE.exec(written) ?? [];
  const labels = [after, before].map((label) => label.replace(/[\s.'*]/g, '').replace(CODE_WITH_SIGN, '$1'));
  if (!number || labels.some((label) => !currencyOf(label) && !SIGNS.has(label.toLowerCase()))) {
    return { reason: SKIP.badPrice, value: text };
  }
  const currency = labels.map(currencyOf).find(Boolean) ?? context.currency;
  const amount = readNumber(number, { ...context, currency, ...(noCents?.[0] === ',' && { decimal: ',' }) });
  if (typeof amount !== 'string') return { ...amount, value: text };
  // Given a string, the formatter rounds in decimal.
  return { amount: formatOf(currency).format(amount as `${number}`), currency };
}

export function fromMinorUnits(amount: string, minorDigits: number): string {
  if (!/^\d+$/.test(amount) || minorDigits === 0) return amount;
  const digits = amount.padStart(minorDigits + 1, '0');
  return `${digits.slice(0, -minorDigits)}.${digits.slice(-minorDigits)}`;
}
