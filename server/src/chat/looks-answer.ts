import { comparePrices, type Money, totalsByCurrency } from '@outfit/contract';
import { briefFor } from '../outfits/closet';
import type { Brief } from '../outfits/composer/brief';
import { coreOf, type Garment, isOneOf, seenGarment } from '../outfits/composer/garment';
import { isUnsuitable } from '../outfits/composer/suitability';
import { ownedAlike } from '../outfits/likeness';
import { openStock } from '../outfits/stock';
import { type Outfit, suggestOutfit } from '../outfits/suggest';
import { offersForPhoto } from './finds-answer';
import { type Setting, settingOf } from './occasion-day';
import { type Answer, budgetOf, formatMoney, justUnder, type Turn } from './turn';

const MOST_LOOKS = 3;

const costOf = ({ garments }: Outfit): Money[] =>
  totalsByCurrency(garments.flatMap(({ piece }) => piece.offer ?? []));

/** The photo's main piece, as the user's own if they have one like it, or else as its closest offer. */
async function anchorOf(turn: Turn): Promise<Garment[]> {
  const { photo, topic, closet } = turn;
  const item = photo.find(({ appearance }) => isOneOf(appearance, topic.wishes.wantTypes)) ?? photo[0];
  if (!item) return [];
  const seen = seenGarment('photo', item.category, item.appearance);
  const owned = ownedAlike(seen, closet);
  if (owned) return [owned];
  const [offers = []] = await offersForPhoto(turn, [item]);
  const [closest] = offers.toSorted((a, b) => b.similarity - a.similarity);
  return [seenGarment('photo', item.category, item.appearance, closest)];
}

async function composeOutfits(turn: Turn, { occasion, day }: Setting, budget?: Money): Promise<Outfit[]> {
  const { closet, topic } = turn;
  const stock = openStock(turn.db);
  const locked = await anchorOf(turn);
  const passed = new Set(topic.passed.flat());
  const outfits: Outfit[] = [];

  function favour({ id, category, piece: { offer }, toBuy }: Garment): number {
    const repeats =
      Number(passed.has(id)) + outfits.filter(({ garments }) => garments.some((g) => g.id === id)).length;
    const share = toBuy && offer && topic.cost ? Number(offer.price) / Number(topic.cost.price) : 0;
    const isCore = category === 'top' || category === 'dress' || category === 'bottom';
    return (
      -repeats * (isCore ? 0.9 : 0.3) -
      Math.min(16, 10 * topic.thrift) * share * (category === 'outerwear' ? 0.25 : 1)
    );
  }
  const flaws = ({ garments }: Outfit, brief: Brief): number =>
    garments
      .filter((garment) => garment.toBuy || isUnsuitable(garment, brief))
      .reduce((places, { category }) => places + (category === 'dress' ? 2 : 1), 0);

  while (outfits.length < MOST_LOOKS) {
    const earlier = topic.passed.map((ids) => closet.owned.filter(({ id }) => ids.includes(id)));
    const taken = [...earlier, ...outfits.map(({ garments }) => garments)];
    const brief = briefFor(closet, day, {
      occasion,
      wishes: topic.wishes,
      locked,
      taken,
      favour,
      seed: passed.size,
    });
    const outfit = await suggestOutfit(closet, stock, brief, { freely: true, budget });
    const [first] = outfits;
    // A further look is worth showing only if it is as good as the first, and not the same clothes again.
    const sameClothes = outfits.some(({ garments }) =>
      coreOf(outfit.garments).every((g) => garments.some(({ id }) => id === g.id)),
    );
    if (
      first &&
      (!outfit.look || flaws(outfit, brief) > flaws(first, brief) || (sameClothes && locked.length === 0))
    )
      break;
    outfits.push(outfit);
    if (!outfit.look) break;
  }
  return outfits;
}

/** Only looks that cost less than the last one. Leaning on price comes first, since a hard limit spoils more looks. */
async function cheaperOutfits(turn: Turn, setting: Setting, last: Money): Promise<Outfit[]> {
  const saves = (outfit: Outfit): boolean =>
    outfit.look !== null &&
    costOf(outfit).every(
      ({ price, currency }) => currency === last.currency && comparePrices(price, last.price) < 0,
    );
  for (const budget of [budgetOf(turn), justUnder(last)]) {
    const outfits = (await composeOutfits(turn, setting, budget)).filter(saves);
    if (outfits.length > 0) return outfits;
  }
  return [];
}

export async function answerWithLooks(turn: Turn): Promise<Answer> {
  const { say, language, topic } = turn;
  const setting = await settingOf(turn);
  const outfits = await (turn.cheaper && topic.cost
    ? cheaperOutfits(turn, setting, topic.cost)
    : composeOutfits(turn, setting, budgetOf(turn)));
  const [best] = outfits;
  if (!best) return { text: say('chat.nothingCheaper'), topic };
  const { occasion, day, placeName, basis, statedWeather } = setting;

  const when = new Date(day.date).toLocaleDateString(language, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  const title = say(`garments.occasion.${occasion}`);
  const heading = [title, when, placeName].filter(Boolean).join(' · ');
  const reasons = best.reasons
    .filter(
      ({ key, values }) =>
        !['reasons.occasion', 'reasons.missing'].includes(key) &&
        (statedWeather || !values || !('tempC' in values)),
    )
    .map(({ key, values }) => `• ${say(key, values)}`);
  const lacking = new Intl.ListFormat(language).format(
    best.missing.map(({ type }) => say(`garments.type.${type}`)),
  );
  const [cost] = costOf(best);

  const prices = costOf(best).map((each) => formatMoney(each, language));
  const priced = cost ? say('chat.toBuy', { price: prices.join(' + ') }) : say('chat.allYours');
  const closing = best.look ? priced : say(topic.budget ? 'chat.overBudget' : 'chat.noLook');

  const looks = outfits.flatMap(({ look }, index) =>
    look ? [{ ...look, name: say('chat.look', { number: (index + 1).toLocaleString(language) }) }] : [],
  );
  return {
    text: [
      [heading, ...basis],
      reasons,
      [...(lacking ? [say('reasons.missing', { type: lacking })] : []), closing],
    ]
      .map((lines) => lines.join('\n'))
      .filter(Boolean)
      .join('\n\n'),
    stylebook: best.look ? { title, occasion, date: day.date, weather: statedWeather, looks } : undefined,
    topic: { ...topic, cost, shown: outfits.map(({ garments }) => garments.map(({ id }) => id)) },
  };
}
