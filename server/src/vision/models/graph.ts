import { appendFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';
import type { FloatTensor } from './safetensors';

/** The name of a tensor in a graph. The empty name skips an optional input. */
export type Value = string;

/** Plain numbers are integers; write `{ float: 1 }` for a float attribute. */
export type Attributes = Record<string, number | number[] | string | { float: number }>;

const ELEMENT_TYPES = {
  float32: DataType.FLOAT,
  uint8: DataType.UINT8,
  int32: DataType.INT32,
  int64: DataType.INT64,
};
export type ElementType = keyof typeof ELEMENT_TYPES;

const RUNTIME_DOMAIN = 'com.microsoft';
const RUNTIME_OPERATORS = new Set(['DynamicQuantizeMatMul', 'MultiHeadAttention', 'Gelu', 'FastGelu']);
const INLINE_BYTES = 1024;
const ALIGNMENT = 64;

function attribute([name, value]: [string, Attributes[string]]): MessageInitShape<
  typeof AttributeProtoSchema
> {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
  if (typeof value === 'string')
    return { name, type: AttributeType.STRING, s: new TextEncoder().encode(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

/**
 * Builds an ONNX model (opset 18). Weights go straight to `PATH.data`, which the runtime maps into memory,
 * so neither building nor loading holds a second copy of them.
 */
export class Graph {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = [];
  private readonly inputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = [];
  private readonly outputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = [];
  private readonly dataPath: string;
  private dataBytes = 0;

  constructor(private readonly path: string) {
    this.dataPath = `${path}.data`;
    writeFileSync(this.dataPath, '');
  }

  /** A named axis may have any length. */
  input(name: string, type: ElementType, shape: (number | string)[]): Value {
    const dim = shape.map((length) => ({
      value:
        typeof length === 'string'
          ? { case: 'dimParam' as const, value: length }
          : { case: 'dimValue' as const, value: BigInt(length) },
    }));
    this.inputs.push({
      name,
      type: { value: { case: 'tensorType', value: { elemType: ELEMENT_TYPES[type], shape: { dim } } } },
    });
    return name;
  }

  output(name: string, value: Value, type: ElementType = 'float32'): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({
      name,
      type: { value: { case: 'tensorType', value: { elemType: ELEMENT_TYPES[type] } } },
    });
  }

  floats({ data, dims }: FloatTensor): Value {
    return this.constant(DataType.FLOAT, data, dims);
  }

  scalar(value: number): Value {
    return this.floats({ data: Float32Array.of(value), dims: [] });
  }

  int8s(data: Int8Array, dims: number[]): Value {
    return this.constant(DataType.INT8, data, dims);
  }

  /** A list of 64-bit integers, as shapes, axes and indices take. */
  ints(...values: number[]): Value {
    return this.constant(DataType.INT64, BigInt64Array.from(values, BigInt), [values.length]);
  }

  op(type: string, inputs: Value[], attributes: Attributes = {}): Value {
    return this.opWithOutputs(1, type, inputs, attributes)[0]!;
  }

  opWithOutputs(count: number, type: string, inputs: Value[], attributes: Attributes = {}): Value[] {
    const output = Array.from({ length: count }, (_, index) => `${type}_${this.nodes.length}_${index}`);
    const domain = RUNTIME_OPERATORS.has(type) ? RUNTIME_DOMAIN : '';
    this.nodes.push({
      opType: type,
      domain,
      input: inputs,
      output,
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  }

  toFloat(value: Value): Value {
    return this.op('Cast', [value], { to: DataType.FLOAT });
  }

  save(): void {
    const model = create(ModelProtoSchema, {
      irVersion: 9n,
      opsetImport: [
        { domain: '', version: 18n },
        { domain: RUNTIME_DOMAIN, version: 1n },
      ],
      graph: {
        name: basename(this.path),
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: this.outputs,
      },
    });
    writeFileSync(this.path, toBinary(ModelProtoSchema, model));
  }

  private constant(dataType: DataType, values: ArrayBufferView, dims: number[]): Value {
    const name = `constant_${this.constants.length}`;
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    const content = bytes.length <= INLINE_BYTES ? { rawData: bytes.slice() } : this.writeData(bytes);
    this.constants.push({ name, dataType, dims: dims.map(BigInt), ...content });
    return name;
  }

  private writeData(bytes: Uint8Array): {
    dataLocation: DataLocation;
    externalData: { key: string; value: string }[];
  } {
    const place = { location: basename(this.dataPath), offset: this.dataBytes, length: bytes.length };
    const padding = new Uint8Array(-bytes.length & (ALIGNMENT - 1));
    appendFileSync(this.dataPath, bytes);
    appendFileSync(this.dataPath, padding);
    this.dataBytes += bytes.length + padding.length;
    return {
      dataLocation: DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    };
  }
}
