import { affirms } from './negation';
import type { Spotted } from './spotting';

export interface TypedWeather {
  tempC?: number;
  /** Said without a number. */
  feel?: 'cold' | 'hot';
  sky?: 'rain' | 'snow';
}

export interface TypedBudget {
  amount: number;
  /** Unset means the user's own. */
  currency?: string;
}

/** No day is this hot in Celsius. */
const SURELY_FAHRENHEIT = 50;

function readTemperature({ text, spots }: Spotted, imperial: boolean): number | undefined {
  for (const found of text.matchAll(
    /(?<![\d.,])([-−]|minus |минус |零下|영하 ?)?(\d{1,3})(?:[.,]\d)? ?(° ?[cf]?|[cf]\b)?/g,
  )) {
    const [whole, minus, digits, unit] = found;
    const end = found.index + whole.length;
    const named = spots.some(
      (s) => s.meaning === 'degrees' && (s.start === end || s.end === found.index - 1),
    );
    if (!unit && !named) continue;
    // In "10-15°" the dash is no minus.
    const degrees = Number(digits) * (minus && !/\d/.test(text[found.index - 1] ?? '') ? -1 : 1);
    const scale =
      /^\p{L}* ?(fahrenheit|celsius)/u.exec(text.slice(end))?.[1]?.[0] ?? unit?.match(/[cf]/)?.[0];
    const fahrenheit = scale ? scale === 'f' : imperial || degrees > SURELY_FAHRENHEIT;
    const tempC = fahrenheit ? Math.round(((degrees - 32) / 1.8) * 10) / 10 : degrees;
    if (Math.abs(tempC) <= 60) return tempC;
  }
  return undefined;
}

export function readWeather(spotted: Spotted, imperial: boolean): TypedWeather | undefined {
  const tempC = readTemperature(spotted, imperial);
  const feel = (['cold', 'hot'] as const).find((meaning) => affirms(spotted, meaning));
  const sky = (['snow', 'rain'] as const).find((meaning) => affirms(spotted, meaning));
  return (tempC ?? feel ?? sky) === undefined ? undefined : { tempC, feel, sky };
}

/** The first of a sign's currencies is meant, unless the user's own is among them. */
const CURRENCY_SIGNS: [RegExp, string[]][] = [
  [/€|eur[oa]?|евро|євро|ευρω|يورو|유로|ユーロ|[欧歐]元/, ['EUR']],
  [/r\$|reais/, ['BRL']],
  [
    /\$|doll?ar|bucks|доллар|долар|دولار|달러|ドル|美元/,
    ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'MXN', 'HKD', 'TWD'],
  ],
  [/£|pounds?|quid/, ['GBP']],
  [/¥|円|yen/, ['JPY', 'CNY']],
  [/元|块|塊/, ['CNY', 'TWD', 'HKD']],
  [/₹|rs\b|rupees?|रुप|ரூபா|روپ/, ['INR', 'PKR']],
  [/₽|руб/, ['RUB']],
  [/₴|грн|грив/, ['UAH']],
  [/₩|원/, ['KRW']],
  [/₺|tl\b|lira/, ['TRY']],
  [/zł/, ['PLN']],
  [/kc\b/, ['CZK']],
  [/kr\b|kron/, ['SEK', 'NOK', 'DKK']],
  [/₪|שקל/, ['ILS']],
  [/฿|บาท/, ['THB']],
];
const CODES = new Set(Intl.supportedValuesOf('currency'));
const SCALE = /^ ?(?:([万萬만])|[千천]|(?:k|mil|ribu|rb)\b|тыс\p{L}*\.?)/u;
const BUDGET_REACH = 12;

function currencyBeside(before: string, after: string, own?: string | null): string | undefined {
  const signed = CURRENCY_SIGNS.find(
    ([{ source }]) => new RegExp(`(${source}) ?$`).test(before) || new RegExp(`^ ?(${source})`).test(after),
  )?.[1];
  return signed && (own && signed.includes(own) ? own : signed[0]);
}

export function readBudget(
  { text, spots }: Spotted,
  message: string,
  own?: string | null,
): TypedBudget | undefined {
  for (const found of text.matchAll(/(\d{1,3}(?:[., ]\d{3})+|\d{1,9})(?:[.,](\d\d?))?(?!\d)/g)) {
    const [start, end] = [found.index, found.index + found[0].length];
    const [scaled = '', tenThousands] = SCALE.exec(text.slice(end)) ?? [];
    const after = text.slice(end + scaled.length);
    const scale = tenThousands ? 10_000 : scaled ? 1000 : 1;
    const amount = Number(`${found[1]!.replace(/\D/g, '')}.${found[2] ?? 0}`) * scale;
    const code = /^ ?([a-z]{3})\b/.exec(after)?.[1]?.toUpperCase() ?? '';
    const isCode = CODES.has(code) && (message.includes(code) || ['USD', 'GBP', 'CHF', 'INR'].includes(code));
    const currency = isCode ? code : currencyBeside(text.slice(0, start), after, own);
    const isCued = spots.some(
      (s) =>
        s.meaning === 'budget' && Math.min(Math.abs(start - s.end), Math.abs(s.start - end)) <= BUDGET_REACH,
    );
    const isSomethingElse =
      /^ ?(°|:|[ap]m\b|uhr|h\b|cm)/.test(after) ||
      // Hours or days, as in "von 10 bis 12".
      (amount <= 31 && /\d\.? \p{L}+ \d/u.test(text)) ||
      spots.some(
        (s) => /^(degrees|month|inDays)/.test(s.meaning) && s.start <= end + 1 && s.end >= start - 1,
      );
    if (amount > 0 && amount < 1e11 && (currency || (isCued && amount >= 10 && !isSomethingElse)))
      return { amount, currency };
  }
  return undefined;
}
