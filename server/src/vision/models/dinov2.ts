import { encoderLayers, type EncoderLayout } from './encoder';
import type { Graph, Value } from './graph';
import { patchTokens, readLinear, standardize } from './layers';
import type { Weights } from './safetensors';

const WIDTH = 384;

const LAYOUT: EncoderLayout = {
  prefix: 'encoder.layer',
  heads: 6,
  epsilon: 1e-6,
  activation: 'Gelu',
  norm: 'before',
  attention: {
    norm: 'norm1',
    query: 'attention.attention.query',
    key: 'attention.attention.key',
    value: 'attention.attention.value',
    output: 'attention.output.dense',
    scale: 'layer_scale1.lambda1',
  },
  mlp: { norm: 'norm2', expand: 'mlp.fc1', output: 'mlp.fc2', scale: 'layer_scale2.lambda1' },
};

/**
 * Takes RGB bytes [1, height, width, 3], with sides in multiples of 14, and returns the output of each of the
 * first `count` layers as [1, 1 + patches, 384], class token first.
 */
export function dinov2Layers(graph: Graph, pixels: Value, weights: Weights, count: number): Value[] {
  const positions = weights.tensor('embeddings.position_embeddings').data;
  const image = standardize(graph, pixels, [0.485, 0.456, 0.406], [0.229, 0.224, 0.225]);
  const patches = patchTokens(graph, image, readLinear(weights, 'embeddings.patch_embeddings.projection'), {
    data: positions.subarray(WIDTH),
    dims: [positions.length / WIDTH - 1, WIDTH],
  });
  const classToken = weights
    .tensor('embeddings.cls_token')
    .data.map((value, index) => value + positions[index]!);
  const tokens = graph.op('Concat', [graph.floats({ data: classToken, dims: [1, 1, WIDTH] }), patches], {
    axis: 1,
  });
  return encoderLayers(graph, tokens, weights, LAYOUT, count);
}
