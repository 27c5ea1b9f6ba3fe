import { Parser } from 'htmlparser2';
import { SKIP } from '../rules/skip';
import { ShopError } from '../shop-error';
import { webAddressOf } from './address';
import { chunksOf, type FeedText, LONGEST_RECORD } from './document';
import { jsonLdRows } from './layouts/json-ld';
import type { FeedRow } from './row';

function blockRows(block: string): FeedRow[] {
  try {
    // Templates often wrap it in a comment or CDATA, and leave raw line breaks inside strings.
    const start = block.search(/\{|\[\s*\{/);
    const closers = block.replace(/\]\]>[^}]{0,20}$/, '');
    const json = block.slice(start, closers.lastIndexOf(block[start] === '[' ? ']' : '}') + 1);
    return jsonLdRows(JSON.parse(json.replace(/\p{Cc}/gu, ' ')));
  } catch {
    return /"Product(Group)?"/.test(block)
      ? [{ skip: { reason: SKIP.malformed, value: "the page's JSON-LD is not valid" } }]
      : [];
  }
}

const gistOf = ({ title, price }: FeedRow): string => `${title} ${Number(price)}`;

/** The products that a web page describes in JSON-LD. */
export async function* pageRows(text: FeedText): AsyncGenerator<FeedRow> {
  const rows: FeedRow[] = [];
  const told = new Set<string>();
  let block: string | undefined;
  let canonical: string | undefined;
  let sharedPicture: string | undefined;
  const parser = new Parser({
    onopentag(tag, { type, rel, href, property, content }) {
      if (tag === 'script' && type?.toLowerCase().includes('ld+json')) block = '';
      if (tag === 'link' && rel === 'canonical') canonical = href;
      if (tag === 'meta' && property === 'og:image') sharedPicture ??= content;
    },
    ontext(data) {
      if (block !== undefined) block += data;
    },
    onclosetag() {
      const described = block ? blockRows(block) : [];
      // A theme and a plugin often both describe the product.
      for (const row of described) if (row.color ?? row.size ?? !told.has(gistOf(row))) rows.push(row);
      for (const row of described) told.add(gistOf(row));
      block = undefined;
    },
  });
  let length = 0;
  for await (const chunk of chunksOf(text)) {
    length += chunk.length;
    if (length > LONGEST_RECORD) throw new ShopError(`The page is longer than ${LONGEST_RECORD} characters.`);
    parser.write(chunk);
  }
  parser.end();

  const absolute = (link: string | undefined): string | undefined =>
    (link && URL.parse(link, text.url?.href ?? webAddressOf(canonical ?? '')?.href)?.href) || link;
  // A reviews widget describes the product once more, without a price.
  const priced = rows.filter((row) => row.price);
  for (const row of priced.length > 0 ? priced : rows) {
    yield {
      ...row,
      link: absolute(row.link ?? canonical ?? text.url?.href),
      picture: absolute(row.picture ?? sharedPicture),
    };
  }
}
