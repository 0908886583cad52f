import type { OwnCard } from './syncRecord';

export const CARD_SIDES = ['front', 'back'] as const;
export type CardSide = (typeof CARD_SIDES)[number];
export type CardSides = Pick<OwnCard, CardSide>;

/** A cleaned UTF-16 code unit is at most 3 bytes of JSON, so a card stays under a record's 16 KB. */
export const MAX_SIDE_LENGTH = 2000;

type SideProblem = 'empty' | 'tooLong' | 'unreadable';

const CONTROL_CHARACTERS = /(?!\n)\p{Cc}/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
// U+FFFD comes from decoding with the wrong encoding, and the server refuses a lone surrogate.
const UNREADABLE_CHARACTER = /[\uFFFD\p{Cs}]/u;

export function cleanCardText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, ' ').trim();
}

export function findSideProblem(text: string): SideProblem | null {
  const cleanText = cleanCardText(text);
  if (!VISIBLE_CHARACTER.test(cleanText)) {
    return 'empty';
  }
  if (cleanText.length > MAX_SIDE_LENGTH) {
    return 'tooLong';
  }
  return UNREADABLE_CHARACTER.test(cleanText) ? 'unreadable' : null;
}

export type CardProblem = `${CardSide}.${SideProblem}`;

export function findCardProblem(card: CardSides): CardProblem | null {
  for (const side of CARD_SIDES) {
    const problem = findSideProblem(card[side]);
    if (problem) {
      return `${side}.${problem}`;
    }
  }
  return null;
}

/** Two cards are duplicates when both sides match, ignoring case and spacing. */
export function getDuplicateKey(card: CardSides): string {
  return CARD_SIDES.map(side => card[side].toLowerCase().replace(/\s/g, '')).join('\t');
}
