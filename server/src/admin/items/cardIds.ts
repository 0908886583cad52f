import { createHash } from 'node:crypto';
import { LANGUAGES } from '../../catalog/schemas.js';
import type { ItemFields } from './fields.js';

/** One key for each language. Two cards that share a key ask the same question. */
export function getPromptKeys(fields: ItemFields): string[] {
  return LANGUAGES.map(language => fields[`prompt_${language}`])
    .filter(Boolean)
    .map(prompt => [fields.theory_id, fields.type, prompt].join());
}

/**
 * A hash of the prompt, not a counter: submitting a card twice gives one id, and it cannot collide
 * with the numbered id of a card that a later content directory adds.
 */
export function generateCardId(fields: ItemFields): string {
  const hash = createHash('sha256').update(getPromptKeys(fields).join()).digest('hex');
  return [fields.theory_id, fields.type, hash.slice(0, 10)].join('-');
}
