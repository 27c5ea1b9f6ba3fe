import { CATEGORY_OF_TYPE, TYPES_BY_CATEGORY } from '@outfit/contract';
import { labOfColor } from '../vision/describe/color';
import type { Lab } from '../vision/describe/types';
import { unit } from '../vision/describe/vectors';
import type { Item } from './matching';
import { namesOf, type Change, type Wish } from './words';

export type EmbedText = (text: string) => Promise<Float32Array>;

/** How far each wish turns the item's embedding, which has length 1. */
const STRENGTH = 1.3;
const LIGHTNESS_STEP = 25;

/** What a change moves towards, and away from. */
const POLES: Partial<Record<Change, [string, string]>> = {
  longer: ['long maxi', 'short cropped mini'],
  shorter: ['short cropped mini', 'long maxi'],
  looser: ['loose oversized wide', 'tight skinny fitted'],
  tighter: ['tight skinny fitted', 'loose oversized wide'],
  darker: ['dark', 'pale'],
  lighter: ['pale', 'dark'],
};

const spoken = (name: string): string => name.replaceAll('_', ' ');

/** The item as it would look with the wish granted; the item itself when the wish says nothing of its looks. */
export async function applyWish(item: Item, wish: Wish, embedText: EmbedText): Promise<Item> {
  const { appearance } = item;
  const [wantedType] = namesOf(wish.wanted, 'type');
  const {
    type = appearance.type,
    color = appearance.color,
    pattern = appearance.pattern,
  } = {
    type: wantedType,
    color: namesOf(wish.wanted, 'color')[0],
    pattern: namesOf(wish.wanted, 'pattern')[0],
  };
  const changes = namesOf(wish.wanted, 'change');
  const garment = spoken(type);
  const described = (words: string): string => `a ${spoken(words)} ${garment}`;

  const moves: [towards: string, from: string][] = [];
  const move = (towards: string, from: string): void =>
    void (towards !== from && moves.push([towards, from]));
  move(described(''), `a  ${spoken(appearance.type)}`);
  move(described(color), described(appearance.color));
  move(described(pattern), described(appearance.pattern));
  move(described(wish.wantedText), described(''));
  move(described(''), described(wish.unwantedText));
  for (const { name } of wish.unwanted) move(described(''), described(name));
  for (const poles of changes.map((change) => POLES[change]))
    if (poles) move(described(poles[0]), described(poles[1]));
  if (moves.length === 0) return item;

  let { embedding } = appearance;
  for (const phrases of moves) {
    const [towards, from] = await Promise.all(phrases.map(embedText));
    const direction = unit(towards!.map((value, index) => value - from![index]!));
    embedding = embedding.map((value, index) => value + STRENGTH * direction[index]!);
  }

  // Free words may well ask for another type: a shirt "with a hood" is a hoodie.
  const isOpenEnded = wish.wantedText !== '' || wish.unwantedText !== '';
  const anyType = Object.fromEntries(
    TYPES_BY_CATEGORY[item.category].map((other) => [other, other === type ? 1 : 0.7]),
  );
  const typeOdds = wantedType ? undefined : isOpenEnded ? anyType : appearance.typeOdds;
  const [lightness, ...hue] = color === appearance.color ? appearance.lab : labOfColor(color);
  const shift = LIGHTNESS_STEP * (Number(changes.includes('lighter')) - Number(changes.includes('darker')));
  const lab: Lab = [Math.min(100, Math.max(0, lightness + shift)), ...hue];
  return {
    category: wantedType ? CATEGORY_OF_TYPE[wantedType] : item.category,
    appearance: {
      embedding: unit(embedding),
      type,
      typeOdds,
      color,
      lab,
      pattern,
    },
  };
}
