import type { FeedRow } from '../row';

type Node = Record<string, unknown>;

export const isNode = (value: unknown): value is Node =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const nodesOf = (value: unknown): Node[] => [value].flat(2).filter(isNode);

/** Any value may be a list, or a thing that carries it under one of `keys`. */
function textOf(value: unknown, ...keys: string[]): string | undefined {
  const first: unknown = [value].flat()[0];
  const plain = isNode(first) ? [...keys, '@value'].map((key) => first[key]).find(Boolean) : first;
  return typeof plain === 'string' || typeof plain === 'number'
    ? String(plain).trim() || undefined
    : undefined;
}

const isA = (node: Node, type: RegExp): boolean =>
  [node['@type']].flat().some((name) => typeof name === 'string' && type.test(name.trim()));

const gtinOf = (node: Node): string | undefined =>
  textOf(node.gtin ?? node.gtin13 ?? node.gtin14 ?? node.gtin12 ?? node.gtin8);

/** An AggregateOffer speaks for its offers only where they give no price. */
const offersOf = (product: Node): Node[] =>
  nodesOf(product.offers).flatMap((offer) => {
    const { priceCurrency, availability, url } = offer;
    const priced = nodesOf(offer.offers).filter((inner) => textOf(inner.price) ?? inner.priceSpecification);
    return priced.length > 0
      ? priced.map((inner) => ({ priceCurrency, availability, url, ...inner }))
      : [offer];
  });

/** WooCommerce plugins turn the list into an object with the keys 0 and 1. */
const specificationsOf = (offer: Node): Node[] =>
  nodesOf(offer.priceSpecification).flatMap((given) => nodesOf('0' in given ? Object.values(given) : given));

const isBeforeTax = (price: Node): boolean => String(price.valueAddedTaxIncluded) === 'false';

const isFormer = (price: Node): boolean =>
  /(ListPrice|StrikethroughPrice|SRP)$/.test(textOf(price.priceType) ?? '');

function rowOf(product: Node, offer: Node): FeedRow {
  const specifications = specificationsOf(offer)
    .filter((price) => !price.validForMemberTier && !isA(price, /Delivery|Payment/))
    .sort((a, b) => Number(isBeforeTax(a)) - Number(isBeforeTax(b)));
  const former = specifications.find(isFormer);
  const current = specifications.find((price) => !isFormer(price));
  const [item = {}] = nodesOf(offer.itemOffered);
  const [audience = {}] = nodesOf(product.audience);
  const id = textOf(product.sku ?? product.productID);
  const price = [offer.price, current?.price, offer.lowPrice, former?.price]
    .map((each) => textOf(each))
    .find(Boolean);
  return {
    id: textOf(offer.sku) ?? id,
    groupId:
      textOf(
        product.productGroupID ?? product.inProductGroupWithID ?? product.isVariantOf,
        'productGroupID',
        '@id',
      ) ??
      id ??
      textOf(product.url ?? product.name),
    title: textOf(product.name),
    brand: textOf(product.brand, 'name'),
    link: textOf(offer.url ?? product.url),
    picture: textOf(product.image, 'contentUrl', 'url'),
    price,
    wasPrice: textOf(former?.price),
    decimal: '.',
    currency: textOf(offer.priceCurrency ?? (current ?? former)?.priceCurrency),
    availability: textOf(offer.availability, '@id'),
    color: textOf(item.color ?? product.color),
    size: textOf(item.size ?? product.size, 'name'),
    gender: textOf(audience.suggestedGender),
    ageGroup: Number(audience.suggestedMaxAge ?? Infinity) <= 13 ? 'kids' : undefined,
    productType: textOf(product.category, 'name'),
    gtin: gtinOf(offer) ?? gtinOf(product),
    mpn: textOf(offer.mpn ?? product.mpn),
  };
}

const asVariant = (variant: Node, group: Node): Node => ({
  ...group,
  ...variant,
  name: group.name ?? variant.name,
  productGroupID: group.productGroupID ?? group['@id'] ?? group.name,
  hasVariant: [],
});

function productRows(product: Node): FeedRow[] {
  const variants = nodesOf(product.hasVariant).filter((variant) => variant.offers);
  if (variants.length > 0) return variants.flatMap((variant) => productRows(asVariant(variant, product)));
  const offers = offersOf(product);
  if (offers.length === 0) return isA(product, /ProductGroup$/) ? [] : [rowOf(product, {})];
  return offers.map((offer) => rowOf(product, offer));
}

const DEEPEST_WRAPPING = 6;

/** In a graph, a product may name its group, offers, picture and brand by `@id` alone. */
function withReferences(given: Node, graph: readonly Node[]): Node {
  const resolved = (value: unknown): unknown =>
    (isNode(value) &&
      Object.keys(value).join() === '@id' &&
      graph.find((node) => node['@id'] === value['@id'])) ||
    value;
  const [group] = nodesOf(resolved(given.isVariantOf));
  const product = group ? asVariant(given, group) : given;
  const linked = ['offers', 'image', 'brand'].filter((key) => product[key]);
  return {
    ...product,
    ...Object.fromEntries(linked.map((key) => [key, [product[key]].flat().map(resolved)])),
  };
}

/** A page's own products, and not those that they merely recommend. */
export function jsonLdRows(value: unknown, depth = 0): FeedRow[] {
  if (depth > DEEPEST_WRAPPING) return [];
  const nodes = nodesOf(value);
  return nodes.flatMap((node) =>
    isA(node, /(^|[/:])(Individual)?Product(Group)?$/i)
      ? productRows(withReferences(node, nodes))
      : jsonLdRows(node['@graph'] ?? node.mainEntity ?? node.itemListElement ?? node.item, depth + 1),
  );
}
