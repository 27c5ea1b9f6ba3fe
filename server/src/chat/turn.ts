import type { ChatQuestion, Find, Language, Money, Reason, Stylebook } from '@outfit/contract';
import type { Db } from '../db';
import type { Closet } from '../outfits/closet';
import type { Forecaster } from '../weather';
import type { itemsInPhoto } from './photos';
import type { Topic } from './topic';

/** All that one answer is made from. */
export interface Turn {
  db: Db;
  forecaster: Forecaster;
  closet: Closet;
  question: ChatQuestion;
  today: string;
  language: Language;
  say(key: string, values?: Reason['values']): string;
  topic: Topic;
  /** This message, and not an earlier one, asks for something cheaper. */
  cheaper: boolean;
  photo: NonNullable<Awaited<ReturnType<typeof itemsInPhoto>>>;
}

export interface Answer {
  text: string;
  stylebook?: Omit<Stylebook, 'id' | 'updatedAt'>;
  finds?: Find[];
  topic?: Topic;
}

/** A budget with no currency is in that of the prices last shown, or else in the user's own. */
export function budgetOf({ topic: { budget, cost }, closet }: Turn): Money | undefined {
  const currency = budget?.currency ?? cost?.currency ?? closet.wearer.currency ?? 'USD';
  return budget && { price: budget.amount.toFixed(2), currency };
}

/** The most that something may cost to be cheaper than this. */
export const justUnder = ({ price, currency }: Money): Money => ({
  price: Math.max(0, Number(price) - 0.01).toFixed(2),
  currency,
});

export const formatMoney = ({ price, currency }: Money, language: Language): string =>
  Number(price).toLocaleString(language, { style: 'currency', currency });
