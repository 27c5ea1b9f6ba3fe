// Prices have at most three decimals, so whole thousandths hold them exactly.
const thousandths = (price: string): number => Math.round(Number(price) * 1000);

const asPrice = (amount: number): string => (amount / 1000).toFixed(amount % 10 === 0 ? 2 : 3);

export const comparePrices = (a: string, b: string): number => thousandths(a) - thousandths(b);

export const priceDifference = (higher: string, lower: string): string =>
  asPrice(comparePrices(higher, lower));

export interface Money {
  price: string;
  currency: string;
}

/** One sum for each currency, since prices are never converted. */
export function totalsByCurrency(amounts: readonly Money[]): Money[] {
  const sums = new Map<string, number>();
  for (const { price, currency } of amounts)
    sums.set(currency, (sums.get(currency) ?? 0) + thousandths(price));
  return [...sums].map(([currency, sum]) => ({ price: asPrice(sum), currency }));
}
