export interface Versioned {
  updatedAt: string;
  deletedAt?: string | null;
}

/** Clocks that are merely a little off are believed. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** The same text whatever the order of keys, which a database does not keep. */
const canonical = (version: Versioned): string =>
  JSON.stringify(version, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );

/** The later edit wins; at the same instant a deletion does, and then the content decides. */
export function supersedes(challenger: Versioned, standing: Versioned | null | undefined): boolean {
  if (!standing) return true;
  const lead =
    Date.parse(challenger.updatedAt) - Date.parse(standing.updatedAt) ||
    Number(Boolean(challenger.deletedAt)) - Number(Boolean(standing.deletedAt));
  return lead === 0 ? canonical(challenger) > canonical(standing) : lead > 0;
}

/** An edit dated far in the future counts as made now, so that it cannot outrank every later one. */
export const withBelievableTime = <T extends Versioned>(version: T, now: number = Date.now()): T =>
  Date.parse(version.updatedAt) > now + CLOCK_TOLERANCE_MS
    ? { ...version, updatedAt: new Date(now).toISOString() }
    : version;

/** The `updatedAt` of an edit: later than the version it was made from, even on a slow clock. */
export const editTime = (edited?: Versioned | null, now: number = Date.now()): string =>
  new Date(Math.max(now, edited ? Date.parse(edited.updatedAt) + 1 : now)).toISOString();
