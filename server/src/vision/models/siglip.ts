import { Tensor } from 'onnxruntime-node';
import { encoderLayers, type EncoderLayout } from './encoder';
import type { Graph, Value } from './graph';
import { layerNorm, linear, lookUp, patchTokens, readLinear, standardize } from './layers';
import { SIGLIP } from './pins';
import type { Weights } from './safetensors';
import { openSession, type GraphRecipe } from './session';
import type { ModelStore } from './store';
import { loadTokenizer } from './tokenizer';

export const SIGLIP_PATCH = 16;
const WIDTH = 768;
const HEADS = 12;
const LAYERS = 12;
const EPSILON = 1e-6;
const TEXT_TOKENS = 64;
const PAD_TOKEN = 1;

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

/** The image tower's head: one learned query attends to all patches. */
function pool(graph: Graph, patches: Value, weights: Weights): Value {
  const head = 'vision_model.head';
  const project = (x: Value, part: number): Value =>
    linear(
      graph,
      x,
      {
        weight: weights.rows(`${head}.attention.in_proj_weight`, part * WIDTH, WIDTH),
        bias: weights.rows(`${head}.attention.in_proj_bias`, part * WIDTH, WIDTH),
      },
      'float',
    );
  const dense = (x: Value, name: string): Value =>
    linear(graph, x, readLinear(weights, `${head}.${name}`), 'float');

  const query = project(graph.floats(weights.tensor(`${head}.probe`)), 0);
  const attended = graph.op('MultiHeadAttention', [query, project(patches, 1), project(patches, 2)], {
    num_heads: HEADS,
  });
  const pooled = dense(attended, 'attention.out_proj');
  const hidden = graph.op('FastGelu', [
    dense(layerNorm(graph, pooled, weights, `${head}.layernorm`, EPSILON), 'mlp.fc1'),
  ]);
  return graph.op('Add', [pooled, dense(hidden, 'mlp.fc2')]);
}

const IMAGE_TOWER: GraphRecipe = {
  name: 'siglip-image-1',
  pin: SIGLIP,
  build(graph, weights) {
    const pixels = graph.input('pixels', 'uint8', [1, 'height', 'width', 3]);
    const tokens = patchTokens(
      graph,
      standardize(graph, pixels, [0.5, 0.5, 0.5], [0.5, 0.5, 0.5]),
      readLinear(weights, 'vision_model.embeddings.patch_embedding'),
      weights.tensor('vision_model.embeddings.position_embedding.weight'),
    );
    const patches = layerNorm(
      graph,
      encode(graph, tokens, weights, 'vision_model'),
      weights,
      'vision_model.post_layernorm',
      EPSILON,
    );
    graph.output('embedding', graph.op('LpNormalization', [pool(graph, patches, weights)]));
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

/** Takes RGB bytes whose sides are multiples of the patch size, and gives a unit vector. */
export type ImageEncoder = (image: {
  data: Uint8Array;
  width: number;
  height: number;
}) => Promise<Float32Array>;
export type TextEncoder = (text: string) => Promise<Float32Array>;

export async function loadImageEncoder(store: ModelStore, threads: number): Promise<ImageEncoder> {
  const session = await openSession(store, IMAGE_TOWER, threads);
  return async ({ data, width, height }) => {
    const { embedding } = await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 3]) });
    return embedding!.data as Float32Array;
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
