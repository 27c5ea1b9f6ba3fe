import {
  CATEGORIES,
  CATEGORY_OF_TYPE,
  GARMENT_TYPES,
  type Category,
  type GarmentType,
} from '@outfit/contract';
import { assetPath } from '../../paths';
import { readLinear } from '../models/layers';
import { openWeights } from '../models/safetensors';
import { nameColor } from './color';
import type { Sighting } from './item';
import { namePattern } from './pattern';
import type { Appearance } from './types';
import { best, dot, softmax, unit } from './vectors';

const LEAST_TYPE_ODDS = 0.02;

export interface Classification {
  /** How likely the picture is to show something to wear, from 0 to 1. */
  clothing: number;
  categories: Record<Category, number>;
}

type Head = (input: Float32Array) => Float32Array;

/** The linear layers that training/matcher/fit.py makes, which read SigLIP's vectors. */
export class Heads {
  private readonly weights = openWeights(assetPath('describer.safetensors'));
  private readonly types = this.head('types');
  private readonly patterns = this.head('patterns');
  private readonly colors = this.head('colors');
  private readonly seasons = this.head('seasons');
  private readonly clothing = this.head('clothing');
  private readonly notClothing = this.head('notClothing');
  private readonly patchCategories = this.head('patchCategories');
  private readonly imageProjection = this.head('imageProjection');
  private readonly textProjection = this.head('textProjection');
  private readonly width = this.weights.dims('types.weight')[1]!;

  classify(pooled: Float32Array): Classification {
    const categories = Object.fromEntries(CATEGORIES.map((category) => [category, 0])) as Record<
      Category,
      number
    >;
    softmax(this.types(pooled)).forEach(
      (odds, index) => (categories[CATEGORY_OF_TYPE[GARMENT_TYPES[index]!]] += odds),
    );
    const [clothing] = softmax([Math.max(...this.clothing(pooled)), Math.max(...this.notClothing(pooled))]);
    return { clothing: clothing!, categories };
  }

  /** An unknown type is read from the vector `shape`. */
  appearance(
    { pooled, lab, palettes }: Sighting,
    category: Category,
    knownType?: GarmentType,
    shape = pooled,
  ): Appearance {
    const kind = knownType ? { type: knownType } : this.guessType(shape, category);
    const [summer, winter] = softmax(this.seasons(pooled));
    return {
      embedding: unit(this.imageProjection(pooled)),
      ...kind,
      // Pixels alone would call a white shirt in shadow grey.
      color: nameColor(lab, this.colors(pooled)),
      lab,
      pattern: namePattern(kind.type, this.patterns(pooled)),
      palettes,
      summery: Number((summer! - winter!).toFixed(2)),
    };
  }

  /** For each of the first `count` tokens, how much of its patch shows the category. */
  locate(tokens: Float32Array, count: number, category: Category): Float32Array {
    return Float32Array.from({ length: count }, (_, patch) => {
      const odds = softmax(
        this.patchCategories(tokens.subarray(patch * this.width, (patch + 1) * this.width)),
      );
      return odds[CATEGORIES.indexOf(category)]!;
    });
  }

  embedText(encoded: Float32Array): Float32Array {
    return unit(this.textProjection(encoded));
  }

  private guessType(pooled: Float32Array, category: Category): Pick<Appearance, 'type' | 'typeOdds'> {
    const odds = softmax(
      this.types(pooled).map((score, index) =>
        CATEGORY_OF_TYPE[GARMENT_TYPES[index]!] === category ? score : -Infinity,
      ),
    );
    const likely = GARMENT_TYPES.map(
      (type, index) => [type, Number(odds[index]!.toFixed(2))] as const,
    ).filter(([, share]) => share >= LEAST_TYPE_ODDS);
    return { type: best(GARMENT_TYPES, (_, index) => odds[index]!), typeOdds: Object.fromEntries(likely) };
  }

  private head(name: string): Head {
    const { weight, bias } = readLinear(this.weights, name);
    return (input) =>
      bias.data.map((offset, row) => offset + dot(input, weight.data.subarray(row * input.length)));
  }
}
