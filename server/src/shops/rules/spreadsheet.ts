// What a spreadsheet makes of numbers and dates when a feed is opened and saved again.

const EXPONENT = /(\d)(?:[.,](\d+))?E(\+?)(\d{1,2})(?!\d)/i;
const SERIAL_OF_1970 = 25_569;
const DAY_MS = 86_400_000;

/**
 * Writes out a number such as `1.29900E+03`. Undefined when it lacks any of its whole digits or first `decimals`,
 * which were then rounded away. Without the plus sign it is a program's, which drops only zeros.
 */
export function withoutExponent(text: string, decimals: number): string | undefined {
  const [written, first, rest = '', plus, power] = EXPONENT.exec(text) ?? [];
  if (!written) return text;
  const places = Number(power);
  if (plus && rest.length < places + decimals) return undefined;
  const fraction = rest.slice(places).padEnd(4, '0');
  const whole = first + rest.slice(0, places).padEnd(places, '0');
  return text.replace(written, decimals > 0 ? `${whole}.${fraction}` : whole);
}

/** An id or barcode as it was, or undefined if it has been rounded. `12E345` is left as it is. */
export const wholeCode = (code: string): string | undefined =>
  /^\d([.,]\d+)?E\+\d\d$/i.test(code) ? withoutExponent(code, 0) : code.replace(/^(\d+)\.0$/, '$1');

/** A date that is shown as its number of days, from 2009 to 2091, in ISO form. */
export function withoutDaySerial(text: string): string {
  if (!/^[4-6]\d{4}([.,]\d+)?$/.test(text)) return text;
  const days = Number(text.replace(',', '.'));
  const instant = new Date(Math.round((days - SERIAL_OF_1970) * DAY_MS)).toISOString();
  return Number.isInteger(days) ? instant.slice(0, 10) : instant;
}
