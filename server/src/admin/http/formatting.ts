import { getTranslation, type CatalogItem } from '../../catalog/items.js';
import type { Language } from '../../catalog/schemas.js';
import type { FieldError } from '../items/fieldErrors.js';
import type { Messages } from '../messages/en/index.js';

export function getTheoryUrl(theoryId: string): string {
  return `/admin/theories/${theoryId}`;
}

export function getItemUrl(item: CatalogItem): string {
  return item.kind === 'theory' ? getTheoryUrl(item.theoryId) : `/admin/cards/${item.content.id}`;
}

export function getItemLabel(item: CatalogItem, language: Language): string {
  return item.kind === 'theory'
    ? getTranslation(item.content.translations, language).title
    : getTranslation(item.content.translations, language).prompt;
}

/** Turns `hint_2_ko` into "Hint 2 · Korean". */
export function getFieldLabel(fieldName: string, messages: Messages): string {
  const [, name = '', number, language] = /^(.+?)(?:_(\d))?(?:_(en|ko))?$/.exec(fieldName) ?? [];
  const labels: Partial<Record<string, string>> = { ...messages.fields, ...messages.languages };
  return [labels[name], number, language && `· ${labels[language]}`].filter(Boolean).join(' ');
}

export function formatFieldValue(fieldName: string, value: string, messages: Messages): string {
  const labelsByField: Partial<Record<string, Record<string, string>>> = {
    subject: messages.subjects,
    priority: messages.priorities,
    difficulty: messages.difficulties,
  };
  return labelsByField[fieldName]?.[value] ?? value;
}

export function formatFieldError({ code, parameter = '' }: FieldError, messages: Messages): string {
  const message = messages.fieldErrors[code];
  return typeof message === 'string' ? message : message(String(parameter));
}
