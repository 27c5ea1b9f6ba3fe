import { dinov2Layers } from '../models/dinov2';
import { DINOV2 } from '../models/pins';
import type { GraphRecipe } from '../models/session';

export const PATCH = 14;
const WIDTH = 384;
const TAPPED_LAYERS = [5, 8, 10, 12];

export interface Grid {
  columns: number;
  rows: number;
}

/** About `patches` patches, in the nearest of the shapes that the heads were trained on. */
export function gridFor(aspect: number, patches: number): Grid {
  const step = Math.min(3, Math.max(-3, Math.round(2.5 * Math.log2(aspect))));
  const columns = Math.round(Math.sqrt(patches * 2 ** (step / 2.5)));
  return { columns, rows: Math.round(patches / columns) };
}

/** Gives the features that training/detector/backbone.py does. */
export const BACKBONE: GraphRecipe = {
  name: 'dinov2-taps-2',
  pin: DINOV2,
  build(graph, weights) {
    const layers = dinov2Layers(
      graph,
      graph.input('pixels', 'uint8', [1, 'height', 'width', 3]),
      weights,
      Math.max(...TAPPED_LAYERS),
    );
    const unitScale = graph.floats({ data: new Float32Array(WIDTH).fill(1), dims: [WIDTH] });
    const taps = TAPPED_LAYERS.map((depth) =>
      graph.op('LayerNormalization', [layers[depth - 1]!, unitScale], { epsilon: { float: 1e-6 } }),
    );
    graph.output('tokens', graph.op('Concat', taps, { axis: -1 }));
  },
};
