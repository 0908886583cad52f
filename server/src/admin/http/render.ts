import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Request, Response } from 'express';
import type { CatalogItem } from '../../catalog/items.js';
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

// The compiler does not copy templates and static files, so dist/ reads them from src/ too.
const SOURCE_DIRECTORY_URL = new URL('../../../src/admin/', import.meta.url);
export const STATIC_DIRECTORY = fileURLToPath(new URL('static', SOURCE_DIRECTORY_URL));

const eta = new Eta({ views: fileURLToPath(new URL('views', SOURCE_DIRECTORY_URL)), cache: true });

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
