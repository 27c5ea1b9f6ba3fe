import { Parser } from 'htmlparser2';
import { SKIP } from '../rules/skip';
import { ShopError } from '../shop-error';
import { chunksOf, type FeedText, LONGEST_RECORD } from './document';
import { jsonLdRows } from './layouts/json-ld';
import type { FeedRow } from './row';

function blockRows(block: string): FeedRow[] {
  try {
    // Templates often leave raw line breaks inside strings.
    return jsonLdRows(JSON.parse(block.replace(/[\n\r\t]/g, ' ')));
  } catch {
    return /"Product(Group)?"/.test(block)
      ? [{ skip: { reason: SKIP.malformed, value: "the page's JSON-LD is not valid" } }]
      : [];
  }
}

/** The products that a web page describes in JSON-LD. */
export async function* pageRows(text: FeedText): AsyncGenerator<FeedRow> {
  const rows: FeedRow[] = [];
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
      for (const row of block ? blockRows(block) : []) rows.push(row);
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
    (link && URL.parse(link, text.url?.href)?.href) || link;
  for (const row of rows) {
    yield {
      ...row,
      link: absolute(row.link ?? canonical ?? text.url?.href),
      picture: absolute(row.picture ?? sharedPicture),
    };
  }
}
