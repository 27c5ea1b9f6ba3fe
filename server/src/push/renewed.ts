/** Shares one credential among all sends, and makes another when it is `maxAgeMs` old or could not be made. */
export function renewed(maxAgeMs: number, make: () => Promise<string>): () => Promise<string> {
  let current: { value: Promise<string>; madeAt: number } | undefined;
  return () => {
    if (!current || Date.now() - current.madeAt > maxAgeMs) {
      current = { value: make(), madeAt: Date.now() };
      current.value.catch(() => (current = undefined));
    }
    return current.value;
  };
}
