import type { NextFunction, Request, Response } from 'express';
import { LANGUAGES, type Language } from '../../catalog/schemas.js';
import { en, type Messages } from '../messages/en/index.js';
import { ko } from '../messages/ko/index.js';

/** `?language=ko` on any page changes the language for the session. */
export function storeLanguageChoice(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const language = LANGUAGES.find(code => code === request.query.language);
  if (language) {
    request.session.language = language;
  }
  next();
}

export function getLanguage(request: Request): Language {
  // There is no session while the database is unreachable.
  return request.session?.language ?? (request.acceptsLanguages(LANGUAGES) === 'ko' ? 'ko' : 'en');
}

export function getMessages(request: Request): Messages {
  return { en, ko }[getLanguage(request)];
}
