import { closeSync, openSync, readSync } from 'node:fs';
import { ModelError } from './store';

export interface FloatTensor {
  data: Float32Array;
  dims: number[];
}

interface Entry {
  dtype: string;
  shape: number[];
  data_offsets: [start: number, end: number];
}

/** A safetensors file of 32-bit floats, read one tensor at a time. */
export interface Weights {
  has(name: string): boolean;
  dims(name: string): number[];
  tensor(name: string): FloatTensor;
  /** `count` slices along the first axis, for tables too large to read at once. */
  rows(name: string, first: number, count: number): FloatTensor;
}

function readInto<View extends NodeJS.ArrayBufferView>(path: string, view: View, position: number): View {
  const file = openSync(path, 'r');
  try {
    if (readSync(file, view, 0, view.byteLength, position) < view.byteLength)
      throw new ModelError(`${path} is cut short.`);
    return view;
  } finally {
    closeSync(file);
  }
}

export function openWeights(path: string): Weights {
  const headerBytes = Number(readInto(path, Buffer.alloc(8), 0).readBigUInt64LE());
  const entries = JSON.parse(readInto(path, Buffer.alloc(headerBytes), 8).toString()) as Record<
    string,
    Entry | undefined
  >;

  function entry(name: string): Entry {
    const found = entries[name];
    if (found?.dtype !== 'F32') throw new ModelError(`${path} has no F32 tensor named ${name}.`);
    return found;
  }

  function read(name: string, dims: number[], skippedValues: number): FloatTensor {
    const position = 8 + headerBytes + entry(name).data_offsets[0] + 4 * skippedValues;
    return { dims, data: readInto(path, new Float32Array(sizeOf(dims)), position) };
  }

  return {
    has: (name) => name in entries,
    dims: (name) => entry(name).shape,
    tensor: (name) => read(name, entry(name).shape, 0),
    rows(name, first, count) {
      const rowDims = entry(name).shape.slice(1);
      return read(name, [count, ...rowDims], first * sizeOf(rowDims));
    },
  };
}

const sizeOf = (dims: number[]): number => dims.reduce((size, length) => size * length, 1);
