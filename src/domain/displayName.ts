export interface LengthRange {
  minLength: number;
  maxLength: number;
}

export const NICKNAME_LENGTH: LengthRange = { minLength: 2, maxLength: 12 };
export const GROUP_NAME_LENGTH: LengthRange = { minLength: 1, maxLength: 20 };

/**
 * Returns the name to store, or null when its length is out of range. Like the server, it counts
 * code points after NFC normalization, so a Hangul syllable is one character in either form.
 */
export function parseDisplayName(
  text: string,
  { minLength, maxLength }: LengthRange,
): string | null {
  const name = text.normalize().replace(/\s+/g, ' ').trim();
  const { length } = Array.from(name);
  return length >= minLength && length <= maxLength ? name : null;
}

export function getInitial(name: string): string {
  return (Array.from(name)[0] ?? '').toUpperCase();
}
