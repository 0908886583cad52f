import { Eta } from 'eta';
import type { Request, Response } from 'express';
import type { CatalogItem } from '../../catalog/items.js';
import { VIEWS_DIRECTORY } from '../../paths.js';
import type { FieldError } from '../items/fieldErrors.js';
import {
  formatFieldError,
  formatFieldValue,
  getFieldLabel,
  getItemLabel,
  getItemUrl,
} from './formatting.js';
import { getLanguage, getMessages } from './language.js';
import { getCsrfToken } from './session.js';

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

/** The current page's URL with some query parameters replaced. */
function getUrl(request: Request, parameters: Record<string, string>): string {
  const query = new URLSearchParams(request.originalUrl.split('?')[1]);
  for (const [name, value] of Object.entries(parameters)) {
    query.set(name, value);
  }
  return `?${query}`;
}

/** Templates escape each `<%= %>` value. `<%~ %>` is only for the output of another template. */
export function renderView(response: Response, viewName: string, data: object): void {
  const request = response.req;
  const language = getLanguage(request);
  const messages = getMessages(request);
  const html = eta.render(viewName, {
    ...response.locals,
    language,
    t: messages,
    csrfToken: request.session && getCsrfToken(request),
    getItemUrl,
    getUrl: (parameters: Record<string, string>) => getUrl(request, parameters),
    getItemLabel: (item: CatalogItem, itemLanguage = language) => getItemLabel(item, itemLanguage),
    getFieldLabel: (name: string) => getFieldLabel(name, messages),
    formatFieldValue: (name: string, value: string) => formatFieldValue(name, value, messages),
    formatFieldError: (error: FieldError) => formatFieldError(error, messages),
    ...data,
  });
  response.send(html);
}
