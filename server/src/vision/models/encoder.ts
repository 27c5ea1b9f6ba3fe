import type { Graph, Value } from './graph';
import { layerNorm, linear, readLinear, type Linear, type Precision } from './layers';
import type { FloatTensor, Weights } from './safetensors';

/** How a transformer encoder is arranged, and what its checkpoint calls the parts of one layer. */
export interface EncoderLayout {
  /** Followed by the layer's number. */
  prefix: string;
  heads: number;
  epsilon: number;
  /** `FastGelu` is the tanh approximation. */
  activation: 'Gelu' | 'FastGelu';
  /** Whether each block normalises its input, or (as BERT does) the sum of its input and output. */
  norm: 'before' | 'after';
  attention: { norm: string; query: string; key: string; value: string; output: string; scale?: string };
  mlp: { norm: string; expand: string; output: string; scale?: string };
}

function stack(parts: FloatTensor[]): FloatTensor {
  const [rows, ...rest] = parts[0]!.dims as [number, ...number[]];
  const data = new Float32Array(parts.length * parts[0]!.data.length);
  parts.forEach((part, index) => data.set(part.data, index * part.data.length));
  return { data, dims: [parts.length * rows, ...rest] };
}

function scaleOutputs({ weight, bias }: Linear, scales: Float32Array): Linear {
  const inputs = weight.dims[1]!;
  return {
    weight: {
      ...weight,
      data: weight.data.map((value, index) => value * scales[Math.floor(index / inputs)]!),
    },
    bias: { ...bias, data: bias.data.map((value, index) => value * scales[index]!) },
  };
}

/** Runs [1, tokens, width] through the first `count` layers and returns the output of each. */
export function encoderLayers(
  graph: Graph,
  tokens: Value,
  weights: Weights,
  layout: EncoderLayout,
  count: number,
): Value[] {
  const outputs: Value[] = [];
  for (let index = 0; index < count; index++) {
    outputs.push(encoderLayer(graph, outputs.at(-1) ?? tokens, weights, layout, index));
  }
  return outputs;
}

function encoderLayer(
  graph: Graph,
  tokens: Value,
  weights: Weights,
  layout: EncoderLayout,
  index: number,
): Value {
  const named = (part: string): string => `${layout.prefix}.${index}.${part}`;
  const read = (part: string): Linear => readLinear(weights, named(part));
  // Rounding errors made in the first layer grow through all the others.
  const precision = (wanted: Precision): Precision => (index === 0 ? 'float' : wanted);

  function readOutput(block: { output: string; scale?: string }): Linear {
    return block.scale
      ? scaleOutputs(read(block.output), weights.tensor(named(block.scale)).data)
      : read(block.output);
  }

  function attend(x: Value): Value {
    const parts = [layout.attention.query, layout.attention.key, layout.attention.value].map(read);
    const joined = {
      weight: stack(parts.map((part) => part.weight)),
      bias: stack(parts.map((part) => part.bias)),
    };
    const projected = graph.opWithOutputs(3, 'Split', [linear(graph, x, joined, precision('int8'))], {
      axis: -1,
      num_outputs: 3,
    });
    const mixed = graph.op('MultiHeadAttention', projected, { num_heads: layout.heads });
    return linear(graph, mixed, readOutput(layout.attention), precision('int8'));
  }

  function feedForward(x: Value): Value {
    const hidden = graph.op(layout.activation, [
      linear(graph, x, read(layout.mlp.expand), precision('int8')),
    ]);
    return linear(graph, hidden, readOutput(layout.mlp), precision('int8PerToken'));
  }

  function residual(x: Value, normName: string, block: (input: Value) => Value): Value {
    const normalize = (value: Value): Value =>
      layerNorm(graph, value, weights, named(normName), layout.epsilon);
    return layout.norm === 'before'
      ? graph.op('Add', [x, block(normalize(x))])
      : normalize(graph.op('Add', [x, block(x)]));
  }

  return residual(residual(tokens, layout.attention.norm, attend), layout.mlp.norm, feedForward);
}
