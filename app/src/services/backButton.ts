import { BackHandler } from 'react-native';

/** Offers the system's Back to `step`, newest first, until one answers true. Returns the way to stop. */
export function onBackButton(step: () => boolean): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', step);
  return () => listener.remove();
}

/** On a phone the navigator follows Back by itself. */
export const followBackButton = (): (() => void) | undefined => undefined;
