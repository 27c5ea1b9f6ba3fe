import type { Department, Money } from '@outfit/contract';
import type { Db } from '../db';
import { searchProducts } from '../offers';
import type { Need } from './composer/needs';
import { type Garment, seenGarment } from './composer/garment';

export interface StockQuery {
  need: Need;
  department?: Department;
  /** For one piece. */
  budget?: Money;
  /** A piece that it should go with. */
  beside?: Garment;
}

/** Products that could fill a need. */
export type Stock = (query: StockQuery) => Promise<Garment[]>;

const CANDIDATES = 24;

/** For one request: a week asks for the same missing shoes seven times, so answers are remembered. */
export function openStock(db: Db): Stock {
  const answers = new Map<string, Promise<Garment[]>>();

  async function search({ need, department, budget, beside }: StockQuery): Promise<Garment[]> {
    const { category, types } = need;
    const query = { category, types, department, budget, embedding: beside?.embedding, limit: CANDIDATES };
    return (await searchProducts(db, query)).map((found) => ({
      ...seenGarment(found.offer.id, category, { ...found.appearance, type: found.type }, found.offer),
      department: found.department,
    }));
  }

  return (query) => {
    const key = JSON.stringify([query.need.types.toSorted(), query.department, query.budget]);
    if (!answers.has(key)) answers.set(key, search(query));
    return answers.get(key)!;
  };
}
