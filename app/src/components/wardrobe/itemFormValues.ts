import { Currency, defaultTraits, Price, WardrobeItem } from '@outfit/contract';
import { z } from 'zod';
import { withLatinDigits } from '../../utils/digits';

/** A typed price as a decimal string. "1,299" could be either of two amounts, so it is not guessed at. */
export function readPrice(typed: string): string | undefined {
  const plain = withLatinDigits(typed)
    .replace(/[\s'’٬]/g, '')
    .replace('٫', '.');
  const [, whole, fraction] =
    /^(\d+|\d{1,3}(?:,\d{3})+(?=\.)|\d{1,3}(?:\.\d{3})+(?=,))(?:[.,](\d{1,2}))?$/.exec(plain) ?? [];
  return whole && Price.safeParse(whole.replace(/\D/g, '') + (fraction ? `.${fraction}` : '')).data;
}

export type ItemFormOutput = Pick<
  WardrobeItem,
  | 'name'
  | 'notes'
  | 'category'
  | 'type'
  | 'color'
  | 'status'
  | 'warmth'
  | 'formality'
  | 'seasons'
  | 'inWash'
  | 'price'
  | 'currency'
>;
export type ItemFormInput = Omit<ItemFormOutput, 'price' | 'currency'> & { price: string; currency: string };

const { name, notes, category, type, color, status, warmth, formality, seasons, inWash } = WardrobeItem.shape;

/** Each message is a translation key. A price that came with the item needs no reading. */
export const itemFormSchema = (item: WardrobeItem): z.ZodType<ItemFormOutput, ItemFormInput> =>
  z
    .object({
      ...{ notes, category, type, color, status, warmth, formality, seasons, inWash },
      name: name.trim().min(1, 'wardrobe.nameMissing'),
      price: z.string().transform((typed, context) => {
        const price = typed === item.price ? typed : typed.trim() === '' ? null : readPrice(typed);
        if (price === undefined) context.addIssue('wardrobe.priceInvalid');
        return price;
      }),
      currency: z.string().trim().toUpperCase(),
    })
    .refine(({ price, currency }) => (!price && !currency) || Currency.safeParse(currency).success, {
      path: ['currency'],
      message: 'wardrobe.currencyInvalid',
    })
    .transform((values) => ({ ...values, currency: values.currency || null }));

export function itemFormValues(item: WardrobeItem, usualCurrency: string | null): ItemFormInput {
  const usual = defaultTraits(item.category, item.type);
  return {
    ...{
      name: item.name,
      category: item.category,
      type: item.type ?? null,
      color: item.color,
      status: item.status,
    },
    notes: item.notes ?? '',
    warmth: item.warmth ?? usual.warmth,
    formality: item.formality ?? usual.formality,
    seasons: item.seasons ?? usual.seasons,
    inWash: Boolean(item.inWash),
    price: item.price ?? '',
    currency: item.currency ?? usualCurrency ?? '',
  };
}
