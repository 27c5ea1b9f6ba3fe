import { Parser } from 'htmlparser2';
import { squeeze, STYLING_TAGS } from '../rules/text';
import { cutOff, ShopError } from '../shop-error';
import { chunksOf, DEEPEST_NESTING, type FeedText, LONGEST_RECORD } from './document';
import type { Cells } from './row';

const GOOGLE_NAMESPACE = /^https?:\/\/base\.google\.com\/ns\/1\.0\/?$/;
const ATOM_NAMESPACE = 'http://www.w3.org/2005/Atom';
const STYLING = new RegExp(`^(${STYLING_TAGS})$`);

/**
 * Each element named in `recordNames`, flattened. A nested value keeps its parents' names, so that
 * shipping's price is `shippingprice` and never the product's.
 */
export async function* xmlRecords(text: FeedText, recordNames: readonly string[]): AsyncGenerator<Cells> {
  const googlePrefixes = new Set(['g']);
  const atomPrefixes = new Set<string>();
  const finished: Cells[] = [];
  const open: { name: string; isGoogle: boolean; text: string }[] = [];
  let record: { depth: number; plain: Map<string, string>; google: Map<string, string> } | undefined;
  let sinceLastRecord = 0;

  function keep(suffix: string, value: string): void {
    if (!record) return;
    const name =
      open
        .slice(record.depth)
        .map((element) => element.name)
        .join('') + suffix;
    const cells = open.at(-1)?.isGoogle ? record.google : record.plain;
    const earlier = cells.get(name);
    if (!earlier) cells.set(name, value.trim());
    else if (name === 'size') cells.set(name, `${earlier}, ${value.trim()}`);
  }

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        for (const [name, value] of Object.entries(attributes)) {
          if (!name.startsWith('xmlns:')) continue;
          if (GOOGLE_NAMESPACE.test(value)) googlePrefixes.add(name.slice('xmlns:'.length));
          if (value === ATOM_NAMESPACE) atomPrefixes.add(name.slice('xmlns:'.length));
        }
        const [prefix = '', local] = tag.split(':');
        const isGoogle = local !== undefined && googlePrefixes.has(prefix);
        const name = squeeze(local && (isGoogle || atomPrefixes.has(prefix)) ? local : tag);
        if (open.push({ name, isGoogle, text: '' }) > DEEPEST_NESTING)
          throw new ShopError(`The XML is nested more than ${DEEPEST_NESTING} deep.`);
        if (!record && recordNames.includes(name))
          record = { depth: open.length, plain: new Map(), google: new Map() };
        for (const [attribute, value] of Object.entries(attributes)) {
          const isAtomLink = attribute === 'href' && (attributes.rel ?? 'alternate') === 'alternate';
          keep(isAtomLink ? '' : squeeze(attribute), value);
        }
      },
      ontext(data) {
        if (record && open.length > record.depth) open.at(-1)!.text += data;
      },
      onclosetag() {
        if (open.length === record?.depth) {
          finished.push(new Map([...record.plain, ...[...record.google].filter(([, value]) => value)]));
          record = undefined;
          sinceLastRecord = 0;
        }
        keep('', open.at(-1)?.text ?? '');
        const { name = '', text = '' } = open.pop() ?? {};
        if (record && STYLING.test(name)) open.at(-1)!.text += text || ' ';
      },
    },
    { xmlMode: true },
  );

  for await (const chunk of chunksOf(text)) {
    sinceLastRecord += chunk.length;
    if (sinceLastRecord > LONGEST_RECORD)
      throw new ShopError(`No <${recordNames[0]}> ends within ${LONGEST_RECORD} characters.`);
    parser.write(chunk);
    yield* finished.splice(0);
  }
  if (open[0]) throw cutOff(`<${open[0].name}> is never closed`);
}
