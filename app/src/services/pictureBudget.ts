/** For offers, scans and chats. The pictures of the user's own records come on top, and always stay. */
export const PICTURE_BUDGET_BYTES = 100_000_000;

/** The oldest pictures, whose removal leaves the rest within the budget. */
export function overBudget<T extends { size: number; lastModified: number | null }>(pictures: T[]): T[] {
  let bytes = 0;
  return [...pictures]
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0))
    .filter(({ size }) => (bytes += size) > PICTURE_BUDGET_BYTES);
}
