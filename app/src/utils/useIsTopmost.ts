import { useEffect, useId } from 'react';
import { useSignal, type Signal } from './signal';

/** True for the most recently mounted of the components that share `layers`. A modal hides all that is under it. */
export function useIsTopmost(layers: Signal<string[]>): boolean {
  const id = useId();
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter((other) => other !== id));
  }, [layers, id]);
  return useSignal(layers).at(-1) === id;
}
