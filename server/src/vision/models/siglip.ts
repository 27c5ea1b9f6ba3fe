import { Tensor } from 'onnxruntime-node';
import { assetPath } from '../../paths';
import type { Pixels } from '../photo/pixels';
import { encoderLayers, type EncoderLayout } from './encoder';
import type { Graph, Value } from './graph';
import { layerNorm, linear, lookUp, embedPatches, readLinear, standardize, type Linear } from './layers';
import { SIGLIP } from './pins';
import { openWeights, type FloatTensor, type Weights } from './safetensors';
import { openSession, type GraphRecipe } from './session';
import { sha256Of, type ModelStore } from './store';
import { loadTokenizer } from './tokenizer';

export const SIGLIP_PATCH = 16;
const WIDTH = 768;
const FULL_GRID = 14;
const HEADS = 12;
const LAYERS = 12;
const EPSILON = 1e-6;
const TEXT_TOKENS = 64;
const PAD_TOKEN = 1;
/** Registers sum up the whole picture, so they count for less when one part of it is wanted. */
const REGISTER_FOCUS = 0.25;

function encode(graph: Graph, tokens: Value, weights: Weights, tower: string): Value {
  const layout: EncoderLayout = {
    prefix: `${tower}.encoder.layers`,
    heads: HEADS,
    epsilon: EPSILON,
    activation: 'FastGelu',
    norm: 'before',
    attention: {
      norm: 'layer_norm1',
      query: 'self_attn.q_proj',
      key: 'self_attn.k_proj',
      value: 'self_attn.v_proj',
      output: 'self_attn.out_proj',
    },
    mlp: { norm: 'layer_norm2', expand: 'mlp.fc1', output: 'mlp.fc2' },
  };
  return encoderLayers(graph, tokens, weights, layout, LAYERS).at(-1)!;
}

/** The image tower for grids smaller than its own, with the few weights that training/matcher/distil.py tunes for them. */
async function imageTower(): Promise<GraphRecipe> {
  const tuningPath = assetPath('siglip-tuning.safetensors');
  return {
    name: `siglip-image-${(await sha256Of(tuningPath)).slice(0, 12)}`,
    pin: SIGLIP,
    build(graph, original) {
      const tuning = openWeights(tuningPath);
      const weights: Weights = {
        ...original,
        tensor: (name) => (tuning.has(name) ? tuning : original).tensor(name),
      };
      const image = standardize(
        graph,
        graph.input('pixels', 'uint8', [1, 'side', 'side', 3]),
        [0.5, 0.5, 0.5],
        [0.5, 0.5, 0.5],
      );
      const planes = embedPatches(
        graph,
        image,
        readLinear(weights, 'vision_model.embeddings.patch_embedding'),
      );

      const grid = graph.op('Shape', [planes], { start: 2 });
      const first = graph.op('Div', [graph.op('Sub', [graph.ints(FULL_GRID), grid]), graph.ints(2)]);
      const positions = graph.op('Slice', [
        graph.floats(tuning.tensor('positions')),
        first,
        graph.op('Add', [first, grid]),
      ]);
      const placed = graph.op('Add', [graph.op('Transpose', [planes], { perm: [0, 2, 3, 1] }), positions]);
      const patches = graph.op('Reshape', [placed, graph.ints(1, -1, WIDTH)]);
      const tokens = graph.op('Concat', [patches, graph.floats(tuning.tensor('registers'))], { axis: 1 });

      const encoded = encode(graph, tokens, weights, 'vision_model');
      graph.output('tokens', layerNorm(graph, encoded, weights, 'vision_model.post_layernorm', EPSILON));
    },
  };
}

/** The image tower's head, where one learned query attends to all patches; here each patch's share can be weighted. */
const POOLING_HEAD: GraphRecipe = {
  name: 'siglip-pool-1',
  pin: SIGLIP,
  build(graph, weights) {
    const head = 'vision_model.head';
    const dense = (x: Value, name: string): Value =>
      linear(graph, x, readLinear(weights, `${head}.${name}`), 'float');
    const projection = (part: number): Linear => ({
      weight: weights.rows(`${head}.attention.in_proj_weight`, part * WIDTH, WIDTH),
      bias: weights.rows(`${head}.attention.in_proj_bias`, part * WIDTH, WIDTH),
    });
    const perHead = ({ data }: FloatTensor, ...dims: number[]): Value =>
      graph.floats({ data, dims: [HEADS, ...dims] });
    const [key, value, headWidth] = [projection(1), projection(2), WIDTH / HEADS];

    // With a single query, keys and values need not be computed for every patch: fold the query into the key
    // weights, and project only the weighted mean of the patches.
    const patches = graph.input('patches', 'float32', [1, 'count', WIDTH]);
    const probe = linear(graph, graph.floats(weights.tensor(`${head}.probe`)), projection(0), 'float');
    const query = graph.op('Div', [
      graph.op('Reshape', [probe, graph.ints(HEADS, 1, headWidth)]),
      graph.scalar(Math.sqrt(headWidth)),
    ]);
    const folded = graph.op('Reshape', [
      graph.op('MatMul', [query, perHead(key.weight, headWidth, WIDTH)]),
      graph.ints(HEADS, WIDTH),
    ]);
    const scores = graph.op('MatMul', [folded, graph.op('Transpose', [patches], { perm: [0, 2, 1] })]);
    const attention = graph.op('Softmax', [
      graph.op('Add', [scores, graph.op('Log', [graph.input('focus', 'float32', ['count'])])]),
    ]);
    const means = graph.op('Reshape', [
      graph.op('MatMul', [attention, patches]),
      graph.ints(HEADS, WIDTH, 1),
    ]);
    const values = graph.op('Add', [
      graph.op('MatMul', [perHead(value.weight, headWidth, WIDTH), means]),
      perHead(value.bias, headWidth, 1),
    ]);

    const pooled = dense(graph.op('Reshape', [values, graph.ints(1, WIDTH)]), 'attention.out_proj');
    const hidden = graph.op('FastGelu', [
      dense(layerNorm(graph, pooled, weights, `${head}.layernorm`, EPSILON), 'mlp.fc1'),
    ]);
    graph.output(
      'embedding',
      graph.op('LpNormalization', [graph.op('Add', [pooled, dense(hidden, 'mlp.fc2')])]),
    );
  },
};

const TEXT_TOWER: GraphRecipe = {
  name: 'siglip-text-1',
  pin: SIGLIP,
  build(graph, weights) {
    const words = lookUp(
      graph,
      graph.input('ids', 'int32', [1, TEXT_TOKENS]),
      weights,
      'text_model.embeddings.token_embedding.weight',
    );
    const tokens = graph.op('Add', [
      words,
      graph.floats(weights.tensor('text_model.embeddings.position_embedding.weight')),
    ]);
    const last = graph.op(
      'Gather',
      [encode(graph, tokens, weights, 'text_model'), graph.ints(TEXT_TOKENS - 1)],
      { axis: 1 },
    );
    const normalized = layerNorm(graph, last, weights, 'text_model.final_layer_norm', EPSILON);
    graph.output(
      'embedding',
      graph.op('LpNormalization', [
        linear(graph, normalized, readLinear(weights, 'text_model.head'), 'float'),
      ]),
    );
  },
};

export interface ImageEncoder {
  /** Takes a square of RGB bytes, up to 14 patches a side. Gives a vector for each patch, row by row, then for a few registers. */
  tokens(image: Pixels): Promise<Float32Array>;
  /** One unit vector for the tokens. `focus` gives each patch a weight above 0 and up to 1. */
  pool(tokens: Float32Array, focus?: Float32Array): Promise<Float32Array>;
}

export type TextEncoder = (text: string) => Promise<Float32Array>;

export async function loadImageEncoder(store: ModelStore, threads: number): Promise<ImageEncoder> {
  const tower = await openSession(store, await imageTower(), threads);
  const head = await openSession(store, POOLING_HEAD, 1);
  return {
    async tokens({ data, width, height }) {
      const { tokens } = await tower.run({ pixels: new Tensor('uint8', data, [1, height, width, 3]) });
      return tokens!.data as Float32Array;
    },
    async pool(tokens, focus) {
      const shares = new Float32Array(tokens.length / WIDTH).fill(focus ? REGISTER_FOCUS : 1);
      shares.set(focus ?? []);
      const { embedding } = await head.run({
        patches: new Tensor(tokens, [1, shares.length, WIDTH]),
        focus: new Tensor(shares),
      });
      return embedding!.data as Float32Array;
    },
  };
}

export async function loadTextEncoder(store: ModelStore, threads: number): Promise<TextEncoder> {
  const session = await openSession(store, TEXT_TOWER, threads);
  const tokenizer = await loadTokenizer(store, SIGLIP);
  return async (text) => {
    const ids = new Int32Array(TEXT_TOKENS).fill(PAD_TOKEN);
    // The last place must stay an end token (the padding is one), since the tower reads its result there.
    ids.set(tokenizer.encode(text.toLowerCase()).ids.slice(0, TEXT_TOKENS - 1));
    const { embedding } = await session.run({ ids: new Tensor(ids, [1, TEXT_TOKENS]) });
    return embedding!.data as Float32Array;
  };
}
