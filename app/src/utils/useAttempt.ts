import { useState } from 'react';

export interface Attempt {
  busy: boolean;
  error?: unknown;
  run(work: () => Promise<unknown>): Promise<void>;
  /** Runs the work that failed again. */
  retry(): void;
}

/** The progress and failure of something that the user set off. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<{ busy: boolean; error?: unknown; failed?(): Promise<unknown> }>({
    busy: false,
  });

  async function run(work: () => Promise<unknown>): Promise<void> {
    setState({ busy: true });
    await work().then(
      () => setState({ busy: false }),
      (error: unknown) => setState({ busy: false, error, failed: work }),
    );
  }

  return { busy: state.busy, error: state.error, run, retry: () => void (state.failed && run(state.failed)) };
}
