import type { Graph, Value } from './graph';
import type { FloatTensor, Weights } from './safetensors';

/** As PyTorch stores it: one row of `weight` per output. */
export interface Linear {
  weight: FloatTensor;
  bias: FloatTensor;
}

/** `int8PerToken` evens out the tokens first, for inputs where a few tokens dwarf the rest. */
export type Precision = 'float' | 'int8' | 'int8PerToken';

// Seven bits: on processors without VNNI, pairs of full 8-bit products overflow their 16-bit sum.
const WEIGHT_LIMIT = 63;
const TABLE_ROWS_AT_ONCE = 8192;

export function readLinear(weights: Weights, name: string): Linear {
  return { weight: weights.tensor(`${name}.weight`), bias: weights.tensor(`${name}.bias`) };
}

/** Scales each row, in place, to whole numbers within ±limit, and returns the factors that undo it. */
function quantizeRows({ data, dims }: FloatTensor, limit: number): Float32Array {
  const width = data.length / dims[0]!;
  return Float32Array.from({ length: dims[0]! }, (_, row) => {
    const values = data.subarray(row * width, (row + 1) * width);
    let peak = 1e-12;
    for (let i = 0; i < width; i++) peak = Math.max(peak, Math.abs(values[i]!));
    for (let i = 0; i < width; i++) values[i] = Math.round((values[i]! * limit) / peak);
    return peak / limit;
  });
}

function transposeInto<Target extends Float32Array | Int8Array>(
  target: Target,
  { data, dims }: FloatTensor,
): Target {
  const rows = dims[0]!;
  const columns = data.length / rows;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++)
      target[column * rows + row] = data[row * columns + column]!;
  }
  return target;
}

/** Applies a linear layer along the last axis. An int8 result depends on the rest of its batch, so run batches of one. */
export function linear(graph: Graph, x: Value, { weight, bias }: Linear, precision: Precision): Value {
  const outputs = weight.dims[0]!;
  const dims = [weight.data.length / outputs, outputs];
  if (precision === 'float') {
    const matrix = graph.floats({ data: transposeInto(new Float32Array(weight.data.length), weight), dims });
    return graph.op('Add', [graph.op('MatMul', [x, matrix]), graph.floats(bias)]);
  }

  const rounded = { data: weight.data.slice(), dims: weight.dims };
  const scales = graph.floats({ data: quantizeRows(rounded, WEIGHT_LIMIT), dims: [outputs] });
  const matrix = graph.int8s(transposeInto(new Int8Array(weight.data.length), rounded), dims);
  if (precision === 'int8')
    return graph.op('DynamicQuantizeMatMul', [x, matrix, scales, '', graph.floats(bias)]);

  // These inputs come from GELU, which is never below -0.17, so the plain maximum bounds their size.
  const peak = graph.op('Max', [graph.op('ReduceMax', [x, graph.ints(-1)]), graph.scalar(0.17)]);
  const product = graph.op('DynamicQuantizeMatMul', [graph.op('Div', [x, peak]), matrix, scales]);
  return graph.op('Add', [graph.op('Mul', [product, peak]), graph.floats(bias)]);
}

export function layerNorm(graph: Graph, x: Value, weights: Weights, name: string, epsilon: number): Value {
  const { weight, bias } = readLinear(weights, name);
  return graph.op('LayerNormalization', [x, graph.floats(weight), graph.floats(bias)], {
    epsilon: { float: epsilon },
  });
}

/** Looks `ids` up in a table kept as int8, of which only the rows that are used ever reach memory. */
export function lookUp(graph: Graph, ids: Value, weights: Weights, name: string): Value {
  const [rows, width] = weights.dims(name) as [number, number];
  const table = new Int8Array(rows * width);
  const scales = new Float32Array(rows);
  for (let first = 0; first < rows; first += TABLE_ROWS_AT_ONCE) {
    const part = weights.rows(name, first, Math.min(TABLE_ROWS_AT_ONCE, rows - first));
    scales.set(quantizeRows(part, 127), first);
    table.set(part.data, first * width);
  }
  return graph.op('Mul', [
    graph.toFloat(graph.op('Gather', [graph.int8s(table, [rows, width]), ids])),
    graph.op('Gather', [graph.floats({ data: scales, dims: [rows, 1] }), ids]),
  ]);
}

/** Turns RGB bytes [1, height, width, 3] into standardised floats [1, 3, height, width]. Mean and deviation are on a scale of 0 to 1. */
export function standardize(graph: Graph, pixels: Value, mean: number[], deviation: number[]): Value {
  const perChannel = (values: number[]): Value =>
    graph.floats({ data: Float32Array.from(values, (value) => 255 * value), dims: [3, 1, 1] });
  const planes = graph.toFloat(graph.op('Transpose', [pixels], { perm: [0, 3, 1, 2] }));
  return graph.op('Div', [graph.op('Sub', [planes, perChannel(mean)]), perChannel(deviation)]);
}

/** Turns [1, 3, height, width] into [1, outputs, rows, columns]. */
export function embedPatches(graph: Graph, image: Value, { weight, bias }: Linear): Value {
  return graph.op('Conv', [image, graph.floats(weight), graph.floats(bias)], {
    strides: weight.dims.slice(2),
  });
}

/** Cuts [1, 3, height, width] into tokens [1, patches, width], stretching a square grid of learned `positions` to fit. */
export function patchTokens(graph: Graph, image: Value, projection: Linear, positions: FloatTensor): Value {
  const width = projection.weight.dims[0]!;
  const side = Math.sqrt(positions.data.length / width);
  const patches = embedPatches(graph, image, projection);

  // The runtime's cubic Resize is slow on many channels, so it only makes the matrix that does the same to one axis.
  const identity = graph.floats({
    data: Float32Array.from({ length: side * side }, (_, cell) => Number(cell % (side + 1) === 0)),
    dims: [side, side],
  });
  const stretch = (axis: number, values: Value): Value => {
    const length = graph.op('Shape', [patches], { start: axis, end: axis + 1 });
    const size = graph.op('Concat', [length, graph.ints(side)], { axis: 0 });
    return graph.op('MatMul', [graph.op('Resize', [identity, '', '', size], { mode: 'cubic' }), values]);
  };
  const rows = stretch(2, graph.floats({ data: positions.data, dims: [side, side * width] }));
  const stretched = stretch(3, graph.op('Reshape', [rows, graph.ints(-1, side, width)]));
  const placed = graph.op('Add', [graph.op('Transpose', [patches], { perm: [0, 2, 3, 1] }), stretched]);
  return graph.op('Reshape', [placed, graph.ints(1, -1, width)]);
}
