import { withLatinDigits } from '../../utils/digits';

const CM_PER_INCH = 2.54;

const numberOf = (typed: string): number => Number(withLatinDigits(typed).replace(/[,٫]/, '.'));

/** Null when nothing is typed, and NaN when it is no number. */
export function readCentimetres(typed: string): number | null {
  if (!typed.trim()) return null;
  const number = numberOf(typed);
  // Many give their height in metres.
  return Math.round(number < 3 && !Number.isInteger(number) ? number * 100 : number);
}

export const readFeetAndInches = (feet: string, inches: string): number | null =>
  (feet + inches).trim() ? Math.round((numberOf(feet) * 12 + numberOf(inches)) * CM_PER_INCH) : null;

export function feetAndInches(centimetres: number): [feet: string, inches: string] {
  const inches = Math.round(centimetres / CM_PER_INCH);
  return [String(Math.floor(inches / 12)), String(inches % 12)];
}
