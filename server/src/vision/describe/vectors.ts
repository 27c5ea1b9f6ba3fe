export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

export function unit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

export function softmax(scores: ArrayLike<number>): number[] {
  const values = Array.from(scores);
  const peak = Math.max(...values);
  const powers = values.map((score) => Math.exp(score - peak));
  const total = powers.reduce((sum, power) => sum + power, 0);
  return powers.map((power) => power / total);
}

/** The first of `options` with the highest score. */
export function best<Option>(
  options: readonly Option[],
  score: (option: Option, index: number) => number,
): Option {
  const scores = options.map(score);
  return options[scores.indexOf(Math.max(...scores))]!;
}
