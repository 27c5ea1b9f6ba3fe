import { ShopError } from '../../shop-error';
import { SKIP } from '../../rules/skip';
import { isAffirmative } from '../../rules/stock';
import { isPlaceholder, plainText, squeeze } from '../../rules/text';
import { type FeedRow, type Field, FIELDS, firstOf, type Layout } from '../row';

/** Best first: Google Merchant's names, Awin's, Partner-ads', then everyday ones. A tracked link goes before any other. */
const NAMES: Record<Field, string> = {
  id: 'id merchantproductid awproductid produktid productid offerid sku',
  groupId: 'itemgroupid parentproductid styleid groupid parentid',
  title: 'title productname produktnavn name producttitle',
  brand: 'brand brandname manufacturer vendor',
  merchant: 'merchantname metaadvertisername forhandler',
  link: 'awdeeplink link merchantdeeplink vareurl producturl url deeplink',
  picture: 'imagelink merchantimageurl largeimage awimageurl billedurl imageurl image picture',
  price: 'price searchprice nypris regularprice pricevalue',
  salePrice: 'saleprice salepricevalue specialprice',
  wasPrice: 'productpriceold glpris priceold oldprice compareatprice wasprice',
  saleDates: 'salepriceeffectivedate',
  saleStart: 'salestart specialfromdate',
  saleEnd: 'saleend specialtodate',
  currency: 'currency pricecurrency currencycode currencyid',
  availability:
    'availability instock lagerantal stockstatus isinstock available stockquantity inventory stock quantity qty',
  color: 'color colour',
  size: 'size fashionsize',
  gender: 'gender fashionsuitablefor',
  ageGroup: 'agegroup',
  category: 'googleproductcategory merchantcategory kategorinavn category categoryname',
  productType: 'producttype merchantproductcategorypath fashioncategory',
  tags: 'tags',
  gtin: 'gtin ean productgtin upc barcode',
  mpn: 'mpn',
};

/** One product or size to a record, with the operator's own column names in place of ours. */
export function flatLayout(mapping: Record<string, string> = {}): Layout {
  const namesOf = (field: Field): string[] =>
    mapping[field] ? [squeeze(mapping[field])] : NAMES[field].split(' ');
  const fields = FIELDS.map((field) => [field, namesOf(field)] as const);
  const mapped = FIELDS.filter((field) => mapping[field]).map((field) => [
    `${field} ("${mapping[field]}")`,
    namesOf(field),
  ]);
  const essential = (['title', 'price', 'link', 'picture'] as const)
    .filter((field) => !mapping[field])
    .map((field) => [
      field === 'picture' ? 'picture (image_link)' : field,
      field === 'price' ? [...namesOf(field), ...namesOf('salePrice')] : namesOf(field),
    ]);
  return {
    needs: Object.fromEntries([...essential, ...mapped]),
    rowsOf(cells) {
      const row: FeedRow = {};
      for (const [field, names] of fields) {
        const value = firstOf(cells, ...names);
        // As an availability, "N/A" could mean either, and is reported.
        if (value && (field === 'availability' || !isPlaceholder(value))) row[field] = value;
      }
      // A product without a parent often has the parent 0.
      if (row.groupId === '0') row.groupId = undefined;
      if (['isforsale', 'stockstatus'].some((name) => isAffirmative(cells.get(name) ?? '') === false))
        row.availability = 'unavailable';
      if (/^(archived|draft|staging|hidden)$/i.test(firstOf(cells, 'status', 'visibility') ?? ''))
        row.skip = { reason: SKIP.unpublished };
      return [row];
    },
  };
}

export const unknownLayout = (lacks: readonly string[], found: readonly string[]): ShopError =>
  new ShopError(
    `Unknown layout: the feed lacks ${lacks.join(', ')}. It has: ${plainText(found.join(', '), 600) || 'nothing'}. ` +
      'Name each missing column with --map FIELD=COLUMN.',
  );
