import { isRightToLeft, type Language } from '@outfit/contract';

export async function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
}
