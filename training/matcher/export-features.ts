import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CATEGORIES, CATEGORY_OF_TYPE, GARMENT_TYPES, type Box } from '@outfit/contract';
import { CONTEXT_MARGIN, focusOn, LARGEST_GRID } from '../../server/src/vision/describe/item';
import {
  coverageOf,
  fadeAround,
  patchCoverage,
  viewOf,
  widen,
  type View,
} from '../../server/src/vision/describe/view';
import { loadImageEncoder, loadTextEncoder, type ImageEncoder } from '../../server/src/vision/models/siglip';
import { modelStore } from '../../server/src/vision/models/store';
import { WHOLE } from '../../server/src/vision/photo/pixels';
import { PROMPTS } from './prompts';
import { labelledPhotos, type LabelledItem, type LabelledPhoto } from './samples';

const ITEM_GRIDS = [8, 7, 9, 8];
const SMALL_ITEM_GRIDS = [6, 7];

/** One encoded view. Its tokens follow one another in tokens.f32, and its pooled vector in pooled.f32. */
interface Sample {
  set: 'street' | 'studio' | 'flatlay';
  grid: number;
  category: number;
  types: number[];
  /** For each category, the share of each patch that it covers. */
  shares: number[][];
}

class Recorder {
  readonly samples: Sample[] = [];
  readonly tokens: Float32Array[] = [];
  readonly pooled: Float32Array[] = [];

  constructor(private readonly encoder: ImageEncoder) {}

  async record(set: Sample['set'], view: View, item: LabelledItem, visible: LabelledItem[]): Promise<void> {
    const tokens = await this.encoder.tokens(view);
    const types = item.types.filter((type) => CATEGORY_OF_TYPE[type] === item.category);
    this.tokens.push(tokens);
    this.pooled.push(
      item.mask
        ? (await focusOn(this.encoder, view, tokens, covered(view, [item]))).pooled
        : await this.encoder.pool(tokens),
    );
    this.samples.push({
      set,
      grid: view.grid,
      category: CATEGORIES.indexOf(item.category),
      types: types.map((type) => GARMENT_TYPES.indexOf(type)),
      shares: CATEGORIES.map((category) => [
        ...patchCoverage(
          view,
          covered(
            view,
            visible.filter((other) => other.category === category),
          ),
        ),
      ]),
    });
  }
}

function covered(view: View, items: LabelledItem[]): Float32Array {
  return items
    .flatMap(({ mask }) => (mask ? [coverageOf(view, WHOLE, mask)] : []))
    .reduce(
      (all, one) => all.map((share, pixel) => Math.max(share, one[pixel]!)),
      new Float32Array(view.width * view.height),
    );
}

/** As shops show clothes: a person on white, whole or in part, or the piece alone. */
async function recordStudioView(
  recorder: Recorder,
  { photo, items, person }: LabelledPhoto,
  turn: number,
): Promise<void> {
  const item = items[turn % items.length]!;
  const alone = turn % 3 === 0;
  const box: Box = turn % 3 === 1 ? WHOLE : widen(item.box, alone ? CONTEXT_MARGIN : 0.4);
  const view = await viewOf(photo, box, LARGEST_GRID);
  const kept = coverageOf(view, WHOLE, alone ? item.mask! : person!);
  await recorder.record('studio', fadeAround(view, kept, 1), { ...item, types: [] }, alone ? [item] : items);
}

export async function exportFeatures(dataDir: string, workDir: string, threads: number): Promise<void> {
  const recorder = new Recorder(await loadImageEncoder(modelStore(), threads));
  let turn = 0;
  for await (const labelled of labelledPhotos(dataDir, 'ccp')) {
    turn++;
    if (turn % 4 === 0) await recordStudioView(recorder, labelled, turn / 4);
    for (const item of labelled.items) {
      const small = ['shoes', 'bag', 'accessory'].includes(item.category);
      // Most small items have no finer label, or an easy one.
      if (small && turn % 5 !== 0 && !(item.category === 'shoes' && item.types.length > 0)) continue;
      const grids = small ? SMALL_ITEM_GRIDS : ITEM_GRIDS;
      const view = await viewOf(labelled.photo, widen(item.box, CONTEXT_MARGIN), grids[turn % grids.length]!);
      await recorder.record('street', view, item, labelled.items);
    }
  }
  turn = 0;
  for await (const { photo, items } of labelledPhotos(dataDir, 'flatlay')) {
    turn++;
    await recorder.record(
      'flatlay',
      await viewOf(photo, WHOLE, ITEM_GRIDS[turn % ITEM_GRIDS.length]!),
      items[0]!,
      [],
    );
  }
  const write = (name: string, parts: Float32Array[]): void =>
    writeFileSync(join(workDir, name), Buffer.concat(parts.map((part) => Buffer.from(part.buffer))));
  write('tokens.f32', recorder.tokens);
  write('pooled.f32', recorder.pooled);
  writeFileSync(join(workDir, 'samples.json'), JSON.stringify(recorder.samples));
}

export async function exportPrompts(workDir: string, threads: number): Promise<void> {
  const encode = await loadTextEncoder(modelStore(), threads);
  const encodeAll = (phrases: string[]): Promise<number[][]> =>
    Promise.all(phrases.map(async (phrase) => [...(await encode(phrase))]));
  const vectors: Record<string, number[][][]> = {};
  for (const [name, rows] of Object.entries(PROMPTS)) vectors[name] = await Promise.all(rows.map(encodeAll));
  const categoryOfType = GARMENT_TYPES.map((type) => CATEGORIES.indexOf(CATEGORY_OF_TYPE[type]));
  writeFileSync(join(workDir, 'prompts.json'), JSON.stringify({ vectors, categoryOfType }));
}
