import {
  arrangeOffers,
  CATEGORY_OF_TYPE,
  comparePrices,
  type Find,
  type Money,
  type Offer,
} from '@outfit/contract';
import { matchItem, offersFor, searchProducts } from '../offers';
import { type Answer, budgetOf, justUnder, type Turn } from './turn';

const MOST_FINDS = 6;
const CANDIDATES = 30;

export async function offersForPhoto({ db, closet }: Turn, items: Turn['photo']): Promise<Offer[][]> {
  const shopper = { department: closet.department, currency: closet.wearer.currency ?? undefined };
  return offersFor(db, await Promise.all(items.map((item) => matchItem(db, item, shopper))), shopper);
}

const costsAtMost = (offer: Money, limit: Money): boolean =>
  offer.currency === limit.currency && comparePrices(offer.price, limit.price) <= 0;

/** Candidates for each thing asked about, most relevant first. */
async function candidatesFor(turn: Turn, budget?: Money): Promise<Find[][]> {
  const { photo, topic, closet, db } = turn;
  const { wantTypes = [], wantColors = [] } = topic.wishes;
  const named = photo.filter(({ category }) => wantTypes.some((type) => CATEGORY_OF_TYPE[type] === category));
  const items = wantTypes.length > 0 ? named : photo.slice(0, MOST_FINDS);
  if (items.length > 0) {
    return (await offersForPhoto(turn, items)).map((offers, index) =>
      offers
        .toSorted((a, b) => b.similarity - a.similarity)
        .map((offer) => ({ category: items[index]!.category, offer })),
    );
  }
  const colors = wantColors.length > 0 ? wantColors : undefined;
  return Promise.all(
    wantTypes.map((type) =>
      searchProducts(db, {
        category: CATEGORY_OF_TYPE[type],
        types: [type],
        colors,
        department: closet.department,
        budget,
        limit: CANDIDATES,
      }),
    ),
  );
}

export async function answerWithFinds(turn: Turn): Promise<Answer> {
  const { topic, say, closet } = turn;

  const budget = turn.cheaper && topic.cost ? justUnder(topic.cost) : budgetOf(turn);
  const passed = topic.passed.flat();
  const candidates = await candidatesFor(turn, budget);

  const finds = candidates.flatMap((found) => {
    const chosen = found
      .filter(({ offer }) => !passed.includes(offer.id) && (!budget || costsAtMost(offer, budget)))
      .slice(0, Math.floor(MOST_FINDS / candidates.length));
    const arranged = arrangeOffers(
      chosen.map(({ offer }) => offer),
      closet.wearer.currency,
    );
    return arranged.map((offer) => ({ category: chosen[0]!.category, offer }));
  });
  if (finds.length === 0) {
    return {
      text: say(turn.cheaper ? 'chat.nothingCheaper' : budget ? 'chat.overBudget' : 'chat.noFinds'),
      topic,
    };
  }
  const { price, currency } = finds[0]!.offer;
  return {
    text: say('chat.finds'),
    finds,
    topic: { ...topic, cost: { price, currency }, shown: [finds.map(({ offer }) => offer.id)] },
  };
}
