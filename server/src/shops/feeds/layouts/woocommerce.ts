import { z } from 'zod';
import { fromMinorUnits } from '../../rules/price';
import { SKIP } from '../../rules/skip';
import { isAffirmative } from '../../rules/stock';
import { type Cells, type FeedRow, firstOf, jsonText, type Layout } from '../row';

function optionsOf(cells: Cells): FeedRow['options'] {
  const options = [];
  for (let number = 1; cells.has(`attribute${number}name`); number++) {
    options.push({
      name: firstOf(cells, `attribute${number}name`),
      value: firstOf(cells, `attribute${number}values`),
    });
  }
  return options;
}

export const wooCommerceCsv: Layout = {
  needs: { Type: ['type'], Name: ['name'], 'Regular price': ['regularprice'], Images: ['images'] },
  rowsOf(cells) {
    const types = (cells.get('type') ?? '')
      .toLowerCase()
      .split(',')
      .map((type) => type.trim());
    const [id, sku] = [firstOf(cells, 'id')?.replace(/\.0$/, ''), firstOf(cells, 'sku')];
    const isHidden = isAffirmative(cells.get('published') ?? '') === false;
    const row: FeedRow = {
      id: id ?? sku,
      picture: firstOf(cells, 'images')?.split(/,\s+|,(?=https?:)/)[0],
      price: firstOf(cells, 'regularprice'),
      salePrice: firstOf(cells, 'saleprice'),
      saleStart: firstOf(cells, 'datesalepricestarts'),
      saleEnd: firstOf(cells, 'datesalepriceends'),
      availability: firstOf(cells, 'instock'),
      gtin: firstOf(cells, 'gtinupceanorisbn'),
      options: optionsOf(cells),
      skip: isHidden
        ? { reason: SKIP.unpublished }
        : types.includes('virtual')
          ? { reason: SKIP.notClothing }
          : undefined,
    };
    if (types.includes('variation'))
      return [{ ...row, groupId: firstOf(cells, 'parent')?.replace(/^id:\s*/i, 'id:') }];

    const product: FeedRow = {
      ...row,
      title: firstOf(cells, 'name'),
      brand: firstOf(cells, 'brands'),
      // The export has no permalink, but WordPress redirects an id to it.
      link: firstOf(cells, 'externalurl') ?? (id && `?post_type=product&p=${encodeURIComponent(id)}`),
      productType: firstOf(cells, 'categories'),
      tags: firstOf(cells, 'tags'),
    };
    const byId = id && `id:${id}`;
    // Its bare id could be another product's SKU.
    if (!types.includes('variable')) return [{ ...product, groupId: product.title && byId }];
    // Variations name their parent by either.
    return [sku, byId].flatMap((groupId) =>
      groupId ? [{ ...product, groupId, isParent: true, availability: undefined }] : [],
    );
  },
};

const Names = z.array(z.object({ name: z.string() })).default([]);

export const WooCommerceProduct = z.object({
  id: jsonText,
  parent: jsonText,
  type: jsonText,
  /** Such as `Colour: Blue, Size: M`. */
  variation: jsonText,
  name: jsonText,
  permalink: jsonText,
  is_in_stock: jsonText,
  prices: z.object({
    price: jsonText,
    regular_price: jsonText,
    currency_code: jsonText,
    currency_minor_unit: z.coerce.number().int().min(0).max(8),
  }),
  images: z.array(z.object({ src: jsonText })).default([]),
  categories: Names,
  tags: Names,
  brands: Names,
  attributes: z
    .array(z.object({ name: jsonText, has_variations: z.boolean().nullish(), terms: Names }))
    .default([]),
});

const joined = (named: z.infer<typeof Names>, separator: string): string | undefined =>
  named.map(({ name }) => name).join(separator) || undefined;

const variedOptions = (variation = ''): NonNullable<FeedRow['options']> =>
  variation.split(/, (?=[^,:]+: )/).flatMap((option) => {
    const [, name, value] = /^([^:]+): (.+)/.exec(option) ?? [];
    return value ? { name, value } : [];
  });

export function wooCommerceRows(product: z.infer<typeof WooCommerceProduct>): FeedRow[] {
  const {
    price,
    regular_price: regular,
    currency_code: currency,
    currency_minor_unit: minorDigits,
  } = product.prices;
  return [
    {
      id: product.id,
      groupId: Number(product.parent) ? product.parent : product.id,
      mayBeParent: product.type === 'variable' || undefined,
      title: product.name,
      brand: product.brands[0]?.name,
      link: product.permalink,
      picture: product.images[0]?.src,
      price: price && fromMinorUnits(price, minorDigits),
      wasPrice: regular && fromMinorUnits(regular, minorDigits),
      decimal: '.',
      currency,
      availability: product.is_in_stock,
      productType: joined(product.categories, ' > '),
      tags: joined(product.tags, ', '),
      options: [
        ...variedOptions(product.variation),
        // Which of the varied values are in stock is known only from the variations themselves.
        ...product.attributes
          .filter((attribute) => !attribute.has_variations)
          .map(({ name, terms }) => ({ name, value: joined(terms, ', ') })),
      ],
    },
  ];
}
