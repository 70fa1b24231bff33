import type { Problem } from './problems';

/** What some typed text means so far. */
export type Reading =
  | { kind: 'empty' }
  /** On its way to a number, like "-" or "6,". */
  | { kind: 'partial'; problem: Problem }
  | { kind: 'invalid'; problem: Problem }
  | { kind: 'number'; value: number };

/** Far above any daily figure, and low enough that every digit is kept. */
const LARGEST_NUMBER = 1e12;

// Arabic, Persian, Devanagari and full-width keypads type their own digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0xff10];

function inAsciiDigits(text: string): string {
  return Array.from(text.replace(/\s/g, ''), (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  })
    .join('')
    .replace(/[−–]/, '-')
    .replace('٫', '.');
}

/** Takes a comma or a point as the decimal mark, whatever `decimalMark` the locale uses. */
export function readNumber(typed: string, decimalMark: string): Reading {
  const text = inAsciiDigits(typed);
  if (text === '') return { kind: 'empty' };
  if (/^[-+]?[.,]?$/.test(text)) return { kind: 'partial', problem: { code: 'notANumber' } };
  if (!/^[-+]?\d*[.,]?\d*$/.test(text)) return { kind: 'invalid', problem: { code: 'notANumber' } };
  // "12,500" is twelve thousand to someone whose locale groups with that mark.
  if (/^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(text) && !text.includes(decimalMark)) {
    const whole = text.replace(/[.,]/, '');
    const decimal = text.replace(/[.,]/, decimalMark);
    return { kind: 'invalid', problem: { code: 'ambiguousNumber', whole, decimal } };
  }
  // Adding 0 turns "-0" into 0.
  const value = Number(text.replace(',', '.')) + 0;
  if (Math.abs(value) > LARGEST_NUMBER) {
    return { kind: 'invalid', problem: { code: 'numberTooLarge' } };
  }
  return { kind: 'number', value };
}

/** Drops the noise that binary fractions add, as in 0.1 + 0.2. */
export function withoutFloatNoise(value: number): number {
  return Number(value.toFixed(10)) + 0;
}
