import { randomInt } from 'node:crypto';

/** Omits 0, O, 1, I and L, which are easily misread. */
export const UNAMBIGUOUS_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Removes the differences that typing and pasting add: case, width, spaces and dashes. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .replaceAll(/[\s\p{Dash}\p{Format}]/gu, '')
    .toUpperCase();
}
