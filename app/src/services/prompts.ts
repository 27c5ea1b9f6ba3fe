import { i18n } from '../i18n';
import { createSignal } from '../utils/signal';
import { errorKey } from './api';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const currentToast = createSignal<Toast | null>(null);
export const currentQuestion = createSignal<(Question & { answer(confirmed: boolean): void }) | null>(null);

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(toastTimer);
  currentToast.set({ message, action });
  toastTimer = setTimeout(() => currentToast.set(null), action ? 8000 : 4000);
}

export const showError = (error: unknown): void => showToast(i18n.t(errorKey(error)));

/** Asks before going on; `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  currentQuestion.get()?.answer(false);
  return new Promise((resolve) =>
    currentQuestion.set({
      ...question,
      answer(confirmed) {
        currentQuestion.set(null);
        resolve(confirmed);
      },
    }),
  );
}
