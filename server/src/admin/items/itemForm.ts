import type { Request, Response } from 'express';
import { listTheories, type CatalogEntry } from '../../catalog/workingCatalog.js';
import type { Queryable } from '../../database/connection.js';
import { requireFound } from '../http/errorPage.js';
import { formatFieldError, getTheoryUrl } from '../http/formatting.js';
import { readFormValues } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { DEFAULT_FIELDS } from './candidates.js';
import { generateCardId } from './cardIds.js';
import { buildCardPreviews } from './cardPreviews.js';
import { FIELD_NAMES_BY_TYPE, flattenItem, type ItemFields, type ItemType } from './fields.js';
import {
  indexTheoryFields,
  saveItem,
  type ItemRejection,
  type ItemSubmission,
} from './saveItem.js';

/** What a form edits, as its URL says. */
export interface FormTarget {
  type: ItemType;
  /** Undefined for a new theory. */
  theoryId?: string;
  /** Undefined for a new theory or card. */
  entry?: CatalogEntry;
}

export function readItemFields(
  request: Request,
  { type, theoryId, entry }: FormTarget,
): ItemFields {
  const fields: ItemFields = {
    ...readFormValues(request, FIELD_NAMES_BY_TYPE[type]),
    type,
    theory_id: theoryId,
    retired: entry?.item.content.isRetired ? 'yes' : 'no',
  };
  const newId = type === 'theory' ? fields.id : generateCardId(fields);
  return { ...fields, id: entry?.item.content.id ?? newId };
}

async function renderItemForm(
  database: Queryable,
  response: Response,
  { type, theoryId, entry }: FormTarget,
  { fields, revision, errors, conflict }: ItemSubmission & ItemRejection,
): Promise<void> {
  const messages = getMessages(response.req);
  const form = {
    values: fields,
    errors: Object.fromEntries(
      errors.map(error => [error.fieldName, formatFieldError(error, messages)]),
    ),
    // An editor who has seen the conflict overwrites the other change by saving again.
    revision: conflict?.revision ?? revision ?? '',
    conflict: conflict?.differences,
    isRejected: errors.length > 0 || conflict !== undefined,
  };
  if (type === 'theory') {
    renderView(response, 'theoryForm', { entry, form });
    return;
  }
  const theories = await listTheories(database);
  renderView(response, 'cardForm', {
    entry,
    form,
    theory: requireFound(theories.find(theory => theory.theoryId === theoryId)),
    otherTheories: theories.filter(theory => theory.theoryId !== theoryId),
    previews: buildCardPreviews(fields, type, indexTheoryFields(theories)),
  });
}

export function showItemForm(
  database: Queryable,
  response: Response,
  target: FormTarget,
): Promise<void> {
  const { type, entry } = target;
  const fields = entry ? flattenItem(entry.item) : { ...DEFAULT_FIELDS, type };
  return renderItemForm(database, response, target, {
    fields,
    revision: entry?.revision,
    errors: [],
  });
}

export async function submitItemForm(
  database: Queryable,
  response: Response,
  target: FormTarget,
): Promise<void> {
  const request = response.req;
  const fields = readItemFields(request, target);
  const revision = target.entry && readFormValues(request, ['revision']).revision;
  const rejection = await saveItem(database, { fields, revision });
  if (rejection) {
    response.status(rejection.conflict ? 409 : 422);
    await renderItemForm(database, response, target, { fields, revision, ...rejection });
    return;
  }
  await redirectAfterPost(response, getTheoryUrl(target.theoryId ?? String(fields.id)), {
    tone: 'success',
    text: getMessages(request).item.notices.saved,
  });
}
