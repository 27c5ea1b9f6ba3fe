import { z } from 'zod';
import { SKIP } from '../../rules/skip';
import { isAffirmative } from '../../rules/stock';
import { type Cells, type FeedRow, firstOf, jsonText, type Layout } from '../row';

const HANDLE = ['handle', 'urlhandle'];
const PRICE = ['variantprice', 'price'];
const MOST_VARIANTS = 2048;
const OPTION_NUMBERS = [1, 2, 3] as const;

const productPath = (handle: string): string => `products/${encodeURIComponent(handle.toWellFormed())}`;

/** A variant whose stock Shopify does not count, or may oversell, can always be bought. */
function availabilityOf(cells: Cells): string | undefined {
  const isUncounted = ['variantinventorytracker', 'inventorytracker'].some((name) => cells.get(name) === '');
  const policy = firstOf(cells, 'variantinventorypolicy', 'continuesellingwhenoutofstock') ?? '';
  return isUncounted || /^(continue|true)$/i.test(policy)
    ? undefined
    : firstOf(cells, 'variantinventoryqty', 'inventoryquantity');
}

function parentOf(cells: Cells, handle: string): FeedRow {
  const isHidden = ['published', 'publishedononlinestore', 'status'].some(
    (name) => isAffirmative(cells.get(name) ?? '') === false,
  );
  const isGiftCard = isAffirmative(cells.get('giftcard') ?? '');
  return {
    isParent: true,
    groupId: handle,
    title: firstOf(cells, 'title'),
    brand: firstOf(cells, 'vendor'),
    link: productPath(handle),
    picture: firstOf(cells, 'imagesrc', 'productimageurl'),
    category: firstOf(cells, 'productcategory', 'googleshoppinggoogleproductcategory'),
    productType: firstOf(cells, 'type'),
    tags: firstOf(cells, 'tags'),
    gender: firstOf(cells, 'googleshoppinggender'),
    ageGroup: firstOf(cells, 'googleshoppingagegroup'),
    options: OPTION_NUMBERS.map((number) => ({ name: firstOf(cells, `option${number}name`) })),
    skip: isHidden ? { reason: SKIP.unpublished } : isGiftCard ? { reason: SKIP.notClothing } : undefined,
  };
}

export const shopifyCsv: Layout = {
  needs: { Handle: HANDLE, Title: ['title'], 'Variant Price': PRICE },
  rowsOf(cells) {
    const handle = firstOf(cells, ...HANDLE);
    if (!handle)
      return [{ title: firstOf(cells, 'title'), skip: { reason: SKIP.malformed, value: 'no handle' } }];
    const variant: FeedRow = {
      id: firstOf(cells, 'variantsku', 'sku')?.replace(/^'/, '') ?? handle,
      groupId: handle,
      picture: firstOf(cells, 'variantimage', 'variantimageurl'),
      price: firstOf(cells, ...PRICE),
      wasPrice: firstOf(cells, 'variantcompareatprice', 'compareatprice'),
      availability: availabilityOf(cells),
      gtin: firstOf(cells, 'variantbarcode', 'barcode', 'variantbarcodes', 'barcodes'),
      mpn: firstOf(cells, 'googleshoppingmpn', 'googleshoppingmanufacturerpartnumbermpn'),
      options: OPTION_NUMBERS.map((number) => ({ value: firstOf(cells, `option${number}value`) })),
    };
    if (cells.get('title')) return [parentOf(cells, handle), variant];
    // A later row without a price only adds a picture.
    return [
      variant.price
        ? variant
        : { isParent: true, groupId: handle, picture: firstOf(cells, 'imagesrc', 'productimageurl') },
    ];
  },
};

export const ShopifyProduct = z.object({
  id: jsonText,
  handle: z.string(),
  title: jsonText,
  vendor: jsonText,
  product_type: jsonText,
  tags: z.union([z.array(z.string()), z.string()]).nullish(),
  options: z.array(z.object({ name: jsonText })).nullish(),
  images: z.array(z.object({ src: jsonText, variant_ids: z.array(jsonText).nullish() })).nullish(),
  variants: z
    .array(
      z.object({
        id: jsonText,
        price: jsonText,
        compare_at_price: jsonText,
        available: jsonText,
        barcode: jsonText,
        option1: jsonText,
        option2: jsonText,
        option3: jsonText,
        featured_image: z.object({ src: jsonText }).nullish(),
      }),
    )
    .max(MOST_VARIANTS),
});

export const shopifyRows = (product: z.infer<typeof ShopifyProduct>): FeedRow[] =>
  product.variants.map((variant) => ({
    id: variant.id,
    groupId: product.id ?? product.handle,
    title: product.title,
    brand: product.vendor,
    link:
      productPath(product.handle) +
      (variant.id && product.variants.length > 1 ? `?variant=${variant.id}` : ''),
    picture:
      variant.featured_image?.src ??
      (product.images?.find((image) => image.variant_ids?.includes(variant.id)) ?? product.images?.[0])?.src,
    price: variant.price,
    wasPrice: variant.compare_at_price,
    decimal: '.',
    availability: variant.available,
    gtin: variant.barcode,
    productType: product.product_type,
    tags: String(product.tags ?? '') || undefined,
    options: OPTION_NUMBERS.map((number) => ({
      name: product.options?.[number - 1]?.name,
      value: variant[`option${number}`],
    })),
  }));
