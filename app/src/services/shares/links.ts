const LINK = /https?:\/\/[^\s<>"“”。、，]+/i;
const SENTENCE_PUNCTUATION = /[.,;:!?'’»\]،]/;

/** The first link in a shared message, without the punctuation of the sentence around it. */
export function linkIn(text: string): string | undefined {
  const link = LINK.exec(text)?.[0];
  if (!link) return undefined;
  const isExtra = (character: string): boolean =>
    SENTENCE_PUNCTUATION.test(character) || (character === ')' && !link.includes('('));
  let end = link.length;
  while (isExtra(link.charAt(end - 1))) end -= 1;
  return link.slice(0, end);
}
