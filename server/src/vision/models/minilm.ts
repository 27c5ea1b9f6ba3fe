import { Tensor } from 'onnxruntime-node';
import { encoderLayers, type EncoderLayout } from './encoder';
import { layerNorm, lookUp } from './layers';
import { MINILM } from './pins';
import { openSession, type GraphRecipe } from './session';
import type { ModelStore } from './store';
import { loadTokenizer } from './tokenizer';

const MAX_TOKENS = 128;

const LAYOUT: EncoderLayout = {
  prefix: 'encoder.layer',
  heads: 12,
  epsilon: 1e-12,
  activation: 'Gelu',
  norm: 'after',
  attention: {
    query: 'attention.self.query',
    key: 'attention.self.key',
    value: 'attention.self.value',
    output: 'attention.output.dense',
    norm: 'attention.output.LayerNorm',
  },
  mlp: { expand: 'intermediate.dense', output: 'output.dense', norm: 'output.LayerNorm' },
};

const RECIPE: GraphRecipe = {
  name: 'minilm-1',
  pin: MINILM,
  build(graph, weights) {
    const ids = graph.input('ids', 'int32', [1, 'tokens']);
    const words = lookUp(graph, ids, weights, 'embeddings.word_embeddings.weight');
    const allPositions = graph.floats(weights.rows('embeddings.position_embeddings.weight', 0, MAX_TOKENS));
    const positions = graph.op('Slice', [
      allPositions,
      graph.ints(0),
      graph.op('Shape', [ids], { start: 1 }),
    ]);
    const segment = graph.floats(weights.rows('embeddings.token_type_embeddings.weight', 0, 1));
    const tokens = layerNorm(
      graph,
      graph.op('Sum', [words, positions, segment]),
      weights,
      'embeddings.LayerNorm',
      LAYOUT.epsilon,
    );
    const encoded = encoderLayers(graph, tokens, weights, LAYOUT, 12).at(-1)!;
    graph.output(
      'embedding',
      graph.op('LpNormalization', [graph.op('ReduceMean', [encoded, graph.ints(1)])]),
    );
  },
};

/** Gives a unit vector of 384 numbers for a sentence in any of some fifty languages. */
export type SentenceEncoder = (sentence: string) => Promise<Float32Array>;

export async function loadSentenceEncoder(store: ModelStore, threads: number): Promise<SentenceEncoder> {
  const session = await openSession(store, RECIPE, threads);
  const tokenizer = await loadTokenizer(store, MINILM);
  return async (sentence) => {
    const ids = Int32Array.from(tokenizer.encode(sentence).ids.slice(0, MAX_TOKENS));
    const { embedding } = await session.run({ ids: new Tensor(ids, [1, ids.length]) });
    return embedding!.data as Float32Array;
  };
}
