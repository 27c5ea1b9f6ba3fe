import { squeeze } from './text';

/** GS1 leaves these prefixes to each shop's own use. */
const IN_STORE = /^0(02|04|2)/;
/** A filler, or a number that a spreadsheet rounded. */
const FILLER = /^0*(\d)\1*$|0{6}$/;

export function gtinKeys(text: string | undefined): string[] {
  return (
    (text ?? '')
      .split(/[;,|]/)
      .map((code) => code.replace(/^\s*(\w+:|')|[\s-]/g, ''))
      // Eleven digits are a UPC whose leading zero a spreadsheet dropped.
      .filter((code) => /^(\d{8}|\d{11,14})$/.test(code))
      .map((code) => code.padStart(14, '0'))
      .filter((code) => !IN_STORE.test(code) && !FILLER.test(code))
      .map((code) => `gtin:${code}`)
  );
}

/** Pass `color` when the part number covers several colours of a design. */
export function partNumberKeys(brand: string, partNumber: string | undefined, color?: string): string[] {
  const [maker, part] = [squeeze(brand), squeeze(partNumber ?? '').slice(0, 70)];
  if (!maker || part.length < 3 || !/[1-9]/.test(part)) return [];
  return [['mpn', maker, part, ...(color ? [squeeze(color)] : [])].join(':')];
}
