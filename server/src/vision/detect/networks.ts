import type { Box } from '@outfit/contract';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { assetPath } from '../../paths';
import { openSession, sessionOptions } from '../models/session';
import type { ModelStore } from '../models/store';
import { resample, WHOLE, type Pixels } from '../photo/pixels';
import { BACKBONE, gridFor, PATCH, type Grid } from './backbone';
import { between } from './boxes';
import { PARTS, type Part } from './parts';
import { showsOnePerson, type Vote } from './subjects';

const LOCATOR_PATCHES = { quick: 96, thorough: 256 };
const COLOURS_PER_PATCH = 8;
const CELLS_PER_PATCH = 4;

/** A close-up of one subject, labelled cell by cell. */
export interface Parsing extends Grid {
  frame: Box;
  /** For each cell, row by row, the probability of each of `PARTS`. */
  shares: Float32Array;
  presence: Record<Part, number>;
  /** For each cell, the probability that a bottom there is a skirt or shorts, and not long legwear. */
  hemmed: Float32Array;
}

export interface Networks {
  locate(photo: Pixels): Promise<Vote[]>;
  parse(photo: Pixels, frame: Box, patches: number): Promise<Parsing>;
}

const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

async function sample(
  photo: Pixels,
  frame: Box,
  { columns, rows }: Grid,
  pixelsPerPatch: number,
): Promise<Tensor> {
  const { data, width, height } = await resample(photo, frame, {
    width: columns * pixelsPerPatch,
    height: rows * pixelsPerPatch,
  });
  return new Tensor('uint8', data, [1, height, width, 3]);
}

export async function loadNetworks(store: ModelStore, threads: number): Promise<Networks> {
  const backbone = await openSession(store, BACKBONE, threads);
  const locator = await InferenceSession.create(assetPath('locator.onnx'), sessionOptions(threads));
  const parser = await InferenceSession.create(assetPath('parser.onnx'), sessionOptions(threads));

  async function vote(photo: Pixels, patches: number): Promise<Vote[]> {
    const grid = gridFor(photo.width / photo.height, patches);
    const count = grid.rows * grid.columns;
    const { tokens } = await backbone.run({ pixels: await sample(photo, WHOLE, grid, PATCH) });
    const { votes } = await locator.run({
      tokens: tokens!,
      grid: new Tensor(new Float32Array(count), [1, grid.rows, grid.columns]),
    });
    return Array.from({ length: count }, (_, patch) => {
      const at = (field: number): number => votes!.data[7 * patch + field] as number;
      return {
        size: 1 / count,
        cover: sigmoid(at(0)),
        worn: sigmoid(at(1)),
        quality: sigmoid(at(2)),
        box: between(at(3), at(4), at(5), at(6)),
      };
    });
  }

  return {
    async locate(photo) {
      const votes = await vote(photo, LOCATOR_PATCHES.quick);
      return showsOnePerson(votes) ? votes : vote(photo, LOCATOR_PATCHES.thorough);
    },

    async parse(photo, frame, patches) {
      const grid = gridFor((frame.w * photo.width) / (frame.h * photo.height), patches);
      const [pixels, colours] = await Promise.all([
        sample(photo, frame, grid, PATCH),
        sample(photo, frame, grid, COLOURS_PER_PATCH),
      ]);
      const { tokens } = await backbone.run({ pixels });
      const { parts, presence, hemmed } = await parser.run({ tokens: tokens!, colours });
      return {
        frame,
        columns: grid.columns * CELLS_PER_PATCH,
        rows: grid.rows * CELLS_PER_PATCH,
        hemmed: hemmed!.data as Float32Array,
        shares: parts!.data as Float32Array,
        presence: Object.fromEntries(PARTS.map((part, index) => [part, presence!.data[index]])) as Record<
          Part,
          number
        >,
      };
    },
  };
}
