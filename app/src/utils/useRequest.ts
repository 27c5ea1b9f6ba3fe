import { useCallback, useEffect, useState } from 'react';

export interface RequestState<T> {
  data?: T;
  error?: unknown;
  loading: boolean;
  reload(): void;
}

/** Runs `load`, which must be memoised, whenever it changes, and ignores answers that come too late. */
export function useRequest<T>(load: (signal: AbortSignal) => Promise<T>): RequestState<T> {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ load: unknown; attempt: number; data?: T; error?: unknown }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (outcome: { data?: T; error?: unknown }): void => {
      if (!controller.signal.aborted) setAnswer({ load, attempt, ...outcome });
    };
    load(controller.signal).then(
      (data) => settle({ data }),
      (error: unknown) => settle({ error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const current = answer?.load === load ? answer : undefined;
  const loading = current?.attempt !== attempt;
  return { data: current?.data, error: loading ? undefined : current?.error, loading, reload };
}
