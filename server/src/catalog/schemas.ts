import { z } from 'zod';
import { languageSchema, type Language } from '../http/schemas.js';

export const SUBJECT_IDS = [
  'psychology',
  'curriculum',
  'evaluation',
  'administration',
  'sociology',
  'philosophy',
  'history',
  'methods',
  'research',
  'counseling',
] as const;
export const LANGUAGES = languageSchema.options;
export const CARD_TYPES = ['flash', 'mcq', 'blank', 'compare'] as const;
export const BLANK_MARKER = '____';
export const MAX_CATALOG_VERSION = 1_000_000_000;

export type SubjectId = (typeof SUBJECT_IDS)[number];
export type { Language };
export type CardType = (typeof CARD_TYPES)[number];

const RULE_MESSAGES = {
  invalidCharacter: 'Text must not contain control characters or U+FFFD',
  languageRequired: 'At least one of en and ko is required',
  oneBlankRequired: `prompt must contain ${BLANK_MARKER} exactly once`,
  duplicateOption: 'options must be distinct',
  answerNotAccepted: 'answer must be the correct option or one of blankAnswers',
};
export type CatalogRule = keyof typeof RULE_MESSAGES;

/** `params.rule` lets the admin site translate the issue. */
function describeRule(rule: CatalogRule): { message: string; params: { rule: CatalogRule } } {
  return { message: RULE_MESSAGES[rule], params: { rule } };
}

/** The form in which the app compares typed answers. */
export function normalizeAnswer(text: string): string {
  // NFKC would turn the middle dot U+318D into a Hangul vowel, so the dots go first.
  return text
    .replace(/[·․‧ㆍ]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
}

const INVALID_CHARACTER_PATTERN = /[^\P{Cc}\n\t]|[\p{Cs}\uFFFD]/u;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .min(1)
    .max(maxLength)
    .refine(text => !INVALID_CHARACTER_PATTERN.test(text), describeRule('invalidCharacter'));
}

type TranslationsSchema<Text extends z.ZodType> = z.ZodObject<
  Record<Language, z.ZodOptional<Text>>
>;

function createTranslationsSchema<Text extends z.ZodType>(text: Text): TranslationsSchema<Text> {
  return z
    .strictObject({ en: text.optional(), ko: text.optional() })
    .refine(value => Object.keys(value).length > 0, describeRule('languageRequired'));
}

// The prefix "own-" identifies the cards that learners write in the app.
const ID_PATTERN = /^(?!own(-|$))[a-z0-9]+(-[a-z0-9]+)*$/;
const theoryIdSchema = z.string().min(1).max(80).regex(ID_PATTERN);
const cardIdSchema = z.string().min(1).max(100).regex(ID_PATTERN);
const levelSchema = z.int().min(1).max(3);
const versionSchema = z.int().min(1).max(MAX_CATALOG_VERSION);
const isRetiredSchema = z.literal(true).optional();

const cardText = {
  prompt: createTextSchema(160),
  answer: createTextSchema(220),
  explanation: createTextSchema(1000),
};
const hints = z.array(createTextSchema(200)).min(2).max(3);

const optionsSchema = z
  .array(createTextSchema(70))
  .length(4)
  .superRefine((options, context) => {
    const lowerCaseOptions = options.map(option => option.toLowerCase());
    lowerCaseOptions.forEach((option, index) => {
      if (option !== '' && lowerCaseOptions.indexOf(option) < index) {
        context.addIssue({ code: 'custom', path: [index], ...describeRule('duplicateOption') });
      }
    });
  });

const flashCardSchema = z.strictObject({
  id: cardIdSchema,
  type: z.literal('flash'),
  difficulty: levelSchema,
  isRetired: isRetiredSchema,
  translations: createTranslationsSchema(
    z.strictObject({ ...cardText, prompt: createTextSchema(220), hints }),
  ),
});
const baseCardSchema = flashCardSchema.omit({ translations: true });

const mcqCardSchema = baseCardSchema
  .extend({
    type: z.literal('mcq'),
    correctIndex: z.int().min(0).max(3),
    translations: createTranslationsSchema(
      z.strictObject({ ...cardText, options: optionsSchema, hints }),
    ),
  })
  .refine(
    card =>
      Object.values(card.translations).every(
        text => text.options[card.correctIndex] === text.answer,
      ),
    describeRule('answerNotAccepted'),
  );

const blankCardSchema = baseCardSchema.extend({
  type: z.literal('blank'),
  translations: createTranslationsSchema(
    z
      .strictObject({
        ...cardText,
        prompt: cardText.prompt.refine(
          prompt => prompt.match(/_{2,}/g)?.join() === BLANK_MARKER,
          describeRule('oneBlankRequired'),
        ),
        blankAnswers: z.array(cardText.answer).min(1).max(30),
        hints,
      })
      .refine(
        text => text.blankAnswers.map(normalizeAnswer).includes(normalizeAnswer(text.answer)),
        describeRule('answerNotAccepted'),
      ),
  ),
});

const compareCardSchema = baseCardSchema.extend({
  type: z.literal('compare'),
  compareTheoryId: theoryIdSchema,
  correctIndex: z.int().min(0).max(1),
  translations: createTranslationsSchema(z.strictObject({ ...cardText, hints })),
});

export const cardSchema = z
  .discriminatedUnion('type', [flashCardSchema, mcqCardSchema, blankCardSchema, compareCardSchema])
  .meta({ id: 'CatalogCard' });

export const theorySchema = z
  .strictObject({
    id: theoryIdSchema,
    subjectId: z.enum(SUBJECT_IDS),
    sortIndex: z.int().min(0).max(1_000_000),
    priority: levelSchema,
    difficulty: levelSchema,
    version: versionSchema,
    isRetired: isRetiredSchema,
    translations: createTranslationsSchema(
      z.strictObject({
        title: createTextSchema(40),
        summary: createTextSchema(1000),
        keyPoints: z
          .array(z.strictObject({ term: createTextSchema(80), detail: createTextSchema(500) }))
          .min(3)
          .max(6),
        classroomApplication: createTextSchema(1000),
      }),
    ),
    cards: z.array(cardSchema),
  })
  .meta({ id: 'CatalogTheory' });

/** What an editor writes of a theory. Its cards are edited one by one. */
export const theoryContentSchema = theorySchema.omit({ version: true, cards: true });

export const manifestSchema = z.strictObject({
  version: versionSchema,
  /** Written by the export: the files include the editors' work up to this publication. */
  publicationId: z.uuid().optional(),
});

export type Card = z.infer<typeof cardSchema>;
export type Theory = z.infer<typeof theorySchema>;
export type TheoryContent = z.infer<typeof theoryContentSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
