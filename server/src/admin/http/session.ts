import { promisify } from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import type { Request, RequestHandler, Response } from 'express';
import session from 'express-session';
import type { Language } from '../../catalog/schemas.js';
import { MS_PER_DAY } from '../../clock.js';
import type { Dependencies } from '../../dependencies.js';

const IDLE_TIMEOUT_MS = 7 * MS_PER_DAY;

/** A message that the next page shows once. */
interface Notice {
  tone: 'success' | 'danger';
  text: string;
}

declare module 'express-session' {
  interface SessionData {
    editor: { email: string; credentialId: string };
    language: Language;
    notice: Notice;
  }
}

const PostgresStore = connectPgSimple(session);

export function createSessionMiddleware({
  config,
  database,
  logger,
}: Dependencies): RequestHandler {
  return session({
    name: 'chalkdeck_admin',
    secret: config.adminSessionSecret,
    store: new PostgresStore({
      pool: database.$client,
      tableName: 'editor_sessions',
      errorLog: (message: string, error: unknown) => logger.warn({ err: error }, message),
    }),
    resave: false,
    saveUninitialized: false,
    rolling: true,
    cookie: { path: '/admin', sameSite: 'lax', secure: 'auto', maxAge: IDLE_TIMEOUT_MS },
  });
}

export const { csrfSynchronisedProtection: verifyCsrfToken, generateToken: getCsrfToken } =
  csrfSync({
    getTokenFromRequest: request => request.body?.csrf_token,
    size: 32,
  });

export function getEditorEmail(request: Request): string {
  if (!request.session.editor) {
    throw new Error(`${request.path} is not mounted behind requireEditor`);
  }
  return request.session.editor.email;
}

export async function redirectAfterPost(
  response: Response,
  url: string,
  notice?: Notice,
): Promise<void> {
  const { session } = response.req;
  session.notice = notice;
  // express-session saves after sending the headers, by when the browser has followed them.
  await promisify(session.save).call(session);
  response.redirect(303, url);
}
