import { resolve } from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { RunTask, Terminal } from '../task';
import { webAddressOf } from './feeds/address';
import { FIELDS } from './feeds/row';
import { currencyOf } from './rules/price';
import { squeeze } from './rules/text';
import { addShopTask, listShopsTask, refreshShopsTask, removeShopTask } from './tasks';
import type { FeedSettings } from './types';

interface FeedOptions extends Omit<FeedSettings, 'mapping' | 'allowHosts'> {
  map?: FeedSettings['mapping'];
  allowHost?: string[];
}

function refuse(message: string): never {
  throw new InvalidArgumentError(message);
}

const parseCurrency = (text: string): string =>
  currencyOf(text) ?? refuse('Give an ISO 4217 code, such as EUR.');

function parseAddress(text: string): URL {
  return (
    webAddressOf(text.includes('://') ? text : `https://${text}`) ??
    refuse('Give an address such as https://shop.example.')
  );
}

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    return refuse('Give a name such as windows-1252.');
  }
}

function addMapping(text: string, mapping: Record<string, string> = {}): Record<string, string> {
  const [, name = '', column] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  const fields = [...FIELDS, 'record'];
  const field = fields.find((known) => squeeze(known) === squeeze(name.replace(/^image.*/i, 'picture')));
  return field && column
    ? { ...mapping, [field]: column }
    : refuse(`Give FIELD=COLUMN. The fields are ${fields.join(', ')}.`);
}

const withFeedOptions = (command: Command): Command =>
  command
    .argument(
      '<file-or-url>',
      'a product feed, a shop export, a product page or a sitemap',
      (source) => webAddressOf(source)?.href ?? resolve(source),
    )
    .option('--currency <code>', 'for prices that name none', parseCurrency)
    .option('--base-url <url>', "the shop's address, for feeds without full links", (text) =>
      parseAddress(text).href.replace(/\/?$/, '/'),
    )
    .option('--map <field=column>', 'the column or element that holds a field; repeat for each', addMapping)
    .addOption(
      new Option('--decimal <mark>', 'the decimal mark, for prices such as 1.600').choices(['.', ',']),
    )
    .option('--encoding <name>', 'for text that is not UTF-8 and does not say so', parseEncoding)
    .option(
      '--allow-host <host:port>',
      'a private host that the feed may link to; repeat for each',
      (text, hosts: string[] = []) => [...hosts, parseAddress(text).host],
    );

const settingsOf = ({ currency, baseUrl, decimal, encoding, map, allowHost }: FeedOptions): FeedSettings => ({
  currency,
  baseUrl,
  decimal,
  encoding,
  mapping: map,
  allowHosts: allowHost,
});

const ACCEPT_SMALLER = [
  '--accept-smaller',
  'import a feed that seems cut off because it has shrunk',
] as const;

export function addShopCommands(program: Command, run: RunTask, terminal: Terminal): void {
  const shop = program.command('shop').description('manage the shops whose products are offered');

  withFeedOptions(
    shop.command('add').description('import a shop and index its pictures; run it again to resume'),
  )
    .option('--name <name>', "the store name that users see (default: its links' host)")
    .option(...ACCEPT_SMALLER)
    .action((source: string, options: FeedOptions & { name?: string; acceptSmaller?: boolean }) =>
      run(addShopTask, {
        source,
        name: options.name,
        settings: settingsOf(options),
        acceptSmaller: options.acceptSmaller,
      }),
    );

  withFeedOptions(shop.command('check').description('show what a feed would give, and store nothing'))
    .option('--json', 'one line per product')
    .action(async (source: string, options: FeedOptions & { json?: boolean }) => {
      const { checkFeed } = await import('./check');
      await checkFeed(source, settingsOf(options), options.json ?? false, terminal);
    });

  shop
    .command('list')
    .description('list the shops')
    .option('--json', 'one line per shop')
    .action(({ json }: { json?: boolean }) => run(listShopsTask, { json }));

  shop
    .command('refresh')
    .description('read feeds again now')
    .argument('[shop]', 'a name, id or source (default: every shop)')
    .option(...ACCEPT_SMALLER)
    .action((name: string | undefined, { acceptSmaller }: { acceptSmaller?: boolean }) =>
      run(refreshShopsTask, { shop: name, acceptSmaller }),
    );

  shop
    .command('remove')
    .description('remove a shop with its products and pictures')
    .argument('<shop>', 'a name, id or source')
    .action((name: string) => run(removeShopTask, { shop: name }));
}
