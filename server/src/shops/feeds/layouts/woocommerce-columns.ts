/** WooCommerce translates an export's headings but keeps their order, so a column is known by its distance from the weight. */
const FROM_WEIGHT: Record<string, number> = {
  datesalepricestarts: -9,
  datesalepriceends: -8,
  instock: -5,
  saleprice: 6,
  regularprice: 7,
  categories: 8,
  tags: 9,
  images: 11,
  parent: 14,
  externalurl: 18,
};
const POSITION_FROM_WEIGHT = 20;
const NAME_TO_WEIGHT = 15;
const BRANDS = /^(brands|marken|marques|marcas|marchi|merken|marki|бренды)$/i;

const hasUnit = (title = ''): boolean => /[(（].+[)）]/.test(title);
const numberIn = (title = ''): string | undefined => /\d+/.exec(title)?.[0];

/** The English names of a whole export's columns, in any language; undefined for any other header. */
export function wooCommerceColumns(titles: readonly string[]): string[] | undefined {
  const first = ['id', 'type', 'sku', ...(titles[3]?.includes('GTIN') ? ['gtinupceanorisbn'] : [])];
  const weight = first.length + NAME_TO_WEIGHT;
  const withUnit = [-1, 0, 1, 2, 3, 4].filter((distance) => hasUnit(titles[weight + distance]));
  if (String(withUnit) !== '0,1,2,3' || titles.length <= weight + POSITION_FROM_WEIGHT) return undefined;

  const names = titles.map((title, at) => first[at] ?? (BRANDS.test(title) ? 'brands' : `column${at}`));
  names.splice(first.length, 2, 'name', 'published');
  for (const [name, distance] of Object.entries(FROM_WEIGHT)) names[weight + distance] = name;
  // An attribute is a run of columns that share a number, and starts with its name and its values.
  for (let at = weight + POSITION_FROM_WEIGHT + 1, count = 0; at < titles.length; at++) {
    const number = numberIn(titles[at]);
    if (number && number === numberIn(titles[at + 1]) && number !== numberIn(titles[at - 1]))
      names.splice(at, 2, `attribute${++count}name`, `attribute${count}values`);
  }
  return names;
}
