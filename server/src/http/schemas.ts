import { z } from 'zod';

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** A phone whose clock was reset reports 1969 or 1970. */
function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1969' && isoText < '3000';
}

const YEAR_MESSAGE = 'Expected a year from 1969 to 2999';

/** The base of every free-text input that reaches the database. */
export const textSchema = z
  .string()
  .refine(isStorableText, 'Contains a NUL character or an unpaired surrogate');

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

export const instantSchema = z.iso.datetime().max(30).refine(hasSupportedYear, YEAR_MESSAGE);

export const countSchema = z.int().min(0);

export const cardIdSchema = textSchema.min(1).max(200);

/** zod validates every item before the length, so the surplus is cut to refuse it quickly. */
export function createBoundedArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.preprocess(
    input => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
    z.array(itemSchema).max(maxLength),
  );
}

export const languageSchema = z.enum(['en', 'ko']).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
