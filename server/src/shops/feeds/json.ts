import { JSONParser, TokenType } from '@streamparser/json';
import type { z } from 'zod';
import { SKIP } from '../rules/skip';
import { squeeze } from '../rules/text';
import { cutOff, ShopError } from '../shop-error';
import { chunksOf, DEEPEST_NESTING, type FeedText, LONGEST_RECORD } from './document';
import { isNode, jsonLdRows } from './layouts/json-ld';
import { ShopifyProduct, shopifyRows } from './layouts/shopify';
import { WooCommerceProduct, wooCommerceRows } from './layouts/woocommerce';
import type { Cells, FeedRow } from './row';

/** Where the products lie: in a list, in a list under a key, or one after another. */
function productsPath(head: string, listName: string | undefined): string {
  if (head.trimStart().startsWith('[')) return '$.*';
  const list = listName ?? /^[^[]*?"(products|items|data)"\s*:\s*\[/.exec(head)?.[1];
  return list ? `$.${list}.*` : '$';
}

export async function* jsonValues(text: FeedText, listName?: string): AsyncGenerator<unknown> {
  const parser = new JSONParser({
    paths: [productsPath(text.head, listName)],
    keepStack: false,
    separator: '',
  });
  const values: unknown[] = [];
  let sinceLastValue = 0;
  parser.onValue = ({ value }) => {
    values.push(value);
    sinceLastValue = 0;
  };
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > DEEPEST_NESTING) throw new Error(`it is nested more than ${DEEPEST_NESTING} deep`);
  };
  for await (const chunk of chunksOf(text)) {
    sinceLastValue += chunk.length;
    if (sinceLastValue > LONGEST_RECORD)
      throw new ShopError(`No product ends within ${LONGEST_RECORD} characters of the JSON.`);
    try {
      parser.write(chunk);
    } catch (error) {
      throw new ShopError(`The JSON is not valid: ${(error as Error).message}`);
    }
    yield* values.splice(0);
  }
  try {
    if (!parser.isEnded) parser.end();
  } catch {
    throw cutOff('its JSON is never closed');
  }
}

function checkedRows<T>(
  schema: z.ZodType<T>,
  rowsOf: (product: T) => FeedRow[],
  value: Record<string, unknown>,
): FeedRow[] {
  const { data, error } = schema.safeParse(value);
  if (!error) return rowsOf(data);
  const id = typeof value.id === 'object' ? undefined : String(value.id);
  return [
    {
      id,
      skip: {
        reason: SKIP.malformed,
        value: `${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}`,
      },
    },
  ];
}

/** Groups of Google's fields in Awin's enhanced feeds. */
const SECTION = /^(product_|price_and_availability$)/;

function flatten(record: Record<string, unknown>): Cells {
  const cells = new Map<string, string>();
  const keep = (name: string, value: unknown): void => {
    const first: unknown = [value].flat()[0];
    if (typeof first !== 'object' && first !== undefined) cells.set(squeeze(name), String(first).trim());
  };
  for (const [name, value] of Object.entries(record)) {
    if (!isNode(value)) keep(name, value);
    else
      for (const [inner, nested] of Object.entries(value))
        keep(SECTION.test(name) ? inner : name + inner, nested);
  }
  return cells;
}

/** A product of a shop system that we know gives its rows; any other gives its cells. */
export function jsonRecord(value: unknown): FeedRow[] | Cells {
  if (!isNode(value)) return [];
  if (isNode(value.product) && 'variants' in value.product)
    return checkedRows(ShopifyProduct, shopifyRows, value.product);
  if ('variants' in value && 'handle' in value) return checkedRows(ShopifyProduct, shopifyRows, value);
  if (isNode(value.prices)) return checkedRows(WooCommerceProduct, wooCommerceRows, value);
  return '@type' in value || '@graph' in value ? jsonLdRows(value) : flatten(value);
}
