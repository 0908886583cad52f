import { BLANK_MARKER, type CardType, type Language } from '../../catalog/schemas.js';
import { getFilledLanguages } from './candidates.js';
import { HINT_NUMBERS, type ItemFields } from './fields.js';
import { getCardAnswer, getCardOptions, type TheoryFieldsById } from './parseItem.js';

interface CardPreview {
  language: Language;
  subjectId?: string;
  /** A blank is drawn between two parts. */
  promptParts: string[];
  hints: string[];
  options: string[];
  answer: string;
  explanation: string;
}

/** Reads unvalidated fields, so that the preview follows the form while it is incomplete. */
export function buildCardPreviews(
  fields: ItemFields,
  type: CardType,
  theories: TheoryFieldsById,
): CardPreview[] {
  return getFilledLanguages(fields, type).map(language => {
    const getText = (name: string): string => fields[`${name}_${language}`] ?? '';
    return {
      language,
      subjectId: theories.get(fields.theory_id)?.subject,
      promptParts: type === 'blank' ? getText('prompt').split(BLANK_MARKER) : [getText('prompt')],
      hints: HINT_NUMBERS.map(number => getText(`hint_${number}`)).filter(Boolean),
      options: getCardOptions(fields, language, theories).filter(Boolean),
      answer: getCardAnswer(fields, language, theories),
      explanation: getText('explanation'),
    };
  });
}
