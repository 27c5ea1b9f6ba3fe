import { pipeline, Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { SKIP } from '../rules/skip';
import { squeeze } from '../rules/text';
import { cutOff, ShopError } from '../shop-error';
import type { FeedText } from './document';
import { unknownLayout } from './layouts/flat';
import { shopifyCsv } from './layouts/shopify';
import { wooCommerceCsv } from './layouts/woocommerce';
import { wooCommerceColumns } from './layouts/woocommerce-columns';
import { type FeedRow, lacking, type Layout } from './row';

const DELIMITERS = ['\t', ',', ';', '|'];
const LINES_ABOVE_HEADER = 30;
const MOST_COLUMNS = 2000;
const LONGEST_ROW = 4_000_000;

interface Header {
  line: number;
  delimiter: string;
  titles: string[];
  layout: Layout;
  lacks: string[];
}

const nameOf = (title: string): string => squeeze(title.replace(/^\W*g:/i, ''));

const namesOf = (titles: string[], layout: Layout): string[] =>
  (layout === wooCommerceCsv && wooCommerceColumns(titles)) || titles.map(nameOf);

/** The line and separator under which some layout finds the most of what it needs. */
function findHeader(head: string, flat: Layout): Header {
  const candidates = head.split(/\r\n|\n|\r/, LINES_ABOVE_HEADER).flatMap((text, line) =>
    DELIMITERS.flatMap((delimiter) => {
      const titles = text.match(new RegExp(`(?:"[^"]*"|[^${delimiter}])+`, 'g')) ?? [];
      return [flat, shopifyCsv, wooCommerceCsv].flatMap((layout) => {
        const lacks = lacking(layout, new Set(namesOf(titles, layout)));
        // A feed that merely shares a heading with a shop's export is told what --map can mend.
        const isUnlike = layout !== flat && (lacks.length > 1 || lacks.includes('Handle'));
        return isUnlike ? [] : { line, delimiter, titles, layout, lacks };
      });
    }),
  );
  const width = ({ titles }: Header): number =>
    titles.filter((title) => /^\D*\p{L}[^/]*$/u.test(title.slice(0, 80))).length;
  const best =
    candidates.find(({ lacks }) => lacks.length === 0) ??
    candidates.sort((a, b) => a.lacks.length - b.lacks.length || width(b) - width(a))[0]!;
  if (best.lacks.length > 0) throw unknownLayout(best.lacks, best.titles);
  return best;
}

function checkHeader(names: readonly string[]): void {
  if (names.length > MOST_COLUMNS) throw new ShopError(`The feed has more than ${MOST_COLUMNS} columns.`);
  const doubled = names.find(
    (name, at) => /^(sale|variant|regular|search)?price$/.test(name) && names.indexOf(name) !== at,
  );
  if (doubled) throw new ShopError(`The feed has two columns named "${doubled}". Rename or remove one.`);
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** False for a row of totals or units. */
const isAboutProduct = ({ title, link, picture, groupId }: FeedRow): boolean =>
  Boolean(title ?? link ?? picture ?? groupId);

export async function* tableRows(text: FeedText, flat: Layout): AsyncGenerator<FeedRow> {
  const { line, delimiter, layout } = findHeader(text.head, flat);
  const above = new RegExp(`^(?:[^\\r\\n]*(?:\\r\\n|\\n|\\r)){${line}}`);
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: LONGEST_ROW,
  });
  async function* fromHeader(): AsyncGenerator<string> {
    yield text.head.replace(above, '');
    yield* text.rest;
  }
  // A failure destroys the parser with its error, which the loop below then meets.
  pipeline(Readable.from(fromHeader(), { objectMode: false }), parser, () => {});

  let headings: string[] = [];
  let names: string[] | undefined;
  let fewestCells = Infinity;
  let shortestLine = Infinity;
  let lastIsShortest = false;
  let number = line;
  try {
    for await (const values of parser as AsyncIterable<string[]>) {
      number++;
      if (!names) {
        headings = values.map(nameOf);
        names = namesOf(values, layout);
        checkHeader(names);
        continue;
      }
      const header = names;
      const isBlank = !values.some(isFilled);
      lastIsShortest = !isBlank && values.length < Math.min(shortestLine, header.findLastIndex(Boolean) + 1);
      if (!isBlank) shortestLine = Math.min(shortestLine, values.length);
      if (values.filter(isFilled).length < 2 || values.every((value, at) => nameOf(value) === headings[at]))
        continue;
      if (
        delimiter === '\t' &&
        values.some((value) => value.includes('\n') && value.split('\t').length >= header.length)
      ) {
        throw new ShopError(
          `A quote opened in row ${number} runs on into the next rows. Close it or remove it.`,
        );
      }
      const isShifted =
        values.length > header.length &&
        (values.length > fewestCells || values.slice(header.length).some(isFilled));
      fewestCells = Math.min(fewestCells, values.length);

      const cells = new Map<string, string>();
      header.forEach((name, at) => cells.get(name) || cells.set(name, values[at]?.trim() ?? ''));
      for (const row of layout.rowsOf(cells).filter(isAboutProduct)) {
        yield isShifted
          ? {
              ...row,
              skip: { reason: SKIP.malformed, value: `row ${number} has more cells than the header` },
            }
          : row;
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED')
      throw cutOff(`a quote opened after row ${number} is never closed`);
    throw new ShopError(`The table cannot be read: ${error.message.slice(0, 200)}`);
  }
  if (lastIsShortest && !text.endsWithLineBreak()) throw cutOff(`row ${number} stops before its last column`);
}
