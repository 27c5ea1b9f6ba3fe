/** The code point of zero in each script whose keypad may type its own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10];

export const withLatinDigits = (typed: string): string =>
  typed.replace(/\D/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find((start) => point >= start && point < start + 10);
    return zero === undefined ? character : String(point - zero);
  });
