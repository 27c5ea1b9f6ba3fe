// The browser's history gets one entry for each step that the app can go back. An entry holds only its depth and
// the address never changes, so that no photo or record lands in a URL, and a reload starts at Home.
import { navigationRef } from '../navigation/navigationRef';
import { currentQuestion } from './prompts';

const steps: (() => boolean)[] = [];
let rewinding = false;
let timer: ReturnType<typeof setTimeout> | undefined;

const historyDepth = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;

function appDepth(): number {
  const stack = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  const besideFirstTab = stack?.routes[0]?.state?.index ? 1 : 0;
  return (stack?.index ?? 0) + besideFirstTab + steps.length;
}

function matchHistory(): void {
  if (rewinding) return;
  const wanted = appDepth();
  rewinding = historyDepth() > wanted;
  if (rewinding) history.go(wanted - historyDepth());
  for (let depth = historyDepth() + 1; depth <= wanted; depth++) history.pushState({ depth }, '');
}

/** Waits for the screen to settle: Chrome's Back skips entries that were added without a tap. */
function matchSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(matchHistory, 50);
}

function stepBack(): void {
  const question = currentQuestion.get();
  if (question) question.answer(false);
  else if (!steps.findLast((step) => step()) && navigationRef.canGoBack()) navigationRef.goBack();
}

function onHistoryMoved(): void {
  if (!rewinding && historyDepth() < appDepth()) stepBack();
  rewinding = false;
  matchSoon();
}

export function onBackButton(step: () => boolean): () => void {
  steps.push(step);
  matchSoon();
  return () => {
    steps.splice(steps.indexOf(step), 1);
    matchSoon();
  };
}

export function followBackButton(): () => void {
  const stop = navigationRef.addListener('state', matchSoon);
  // A late step through the history would cancel the reload or the visit elsewhere.
  const standStill = (): void => clearTimeout(timer);
  window.addEventListener('popstate', onHistoryMoved);
  window.addEventListener('beforeunload', standStill);
  matchSoon();
  return () => {
    stop();
    window.removeEventListener('popstate', onHistoryMoved);
    window.removeEventListener('beforeunload', standStill);
  };
}
