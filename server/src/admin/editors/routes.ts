import { promisify } from 'node:util';
import { Router, type Request, type RequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { getClientAddress } from '../../rateLimits/clientAddress.js';
import { limitFailures } from '../../rateLimits/rateLimiter.js';
import { readFormValues, readInput } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost, verifyCsrfToken } from '../http/session.js';
import { findEditor, verifyCredentials, type Credentials, type Editor } from './editors.js';

const SIGN_IN_URL = '/admin/sign-in';

export function requireEditor({ database }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const claim = request.session.editor;
    const editor = claim && (await findEditor(database, claim.email));
    if (editor && editor.credentialId === claim.credentialId) {
      next();
    } else if (request.method === 'GET') {
      response.redirect(`${SIGN_IN_URL}?next=${encodeURIComponent(request.originalUrl)}`);
    } else {
      response.redirect(303, SIGN_IN_URL);
    }
  };
}

/** Replaces the session id and the CSRF token, and keeps the language. */
async function resetSession(request: Request): Promise<void> {
  const { language } = request.session;
  await promisify(request.session.regenerate).call(request.session);
  request.session.language = language;
}

function authenticateEditor(
  dependencies: Dependencies,
  credentials: Credentials,
  clientAddress: string,
): Promise<Editor> {
  const keysByLimit = {
    editorSignInFailuresPerClient: clientAddress,
    editorSignInFailuresPerAccount: credentials.email.toLowerCase(),
  };
  return limitFailures(dependencies, keysByLimit, async () => {
    const editor = await verifyCredentials(dependencies.database, credentials);
    if (!editor) {
      throw new ApiError('unauthorized', 'email or password is incorrect');
    }
    return editor;
  });
}

export function createSignInRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/sign-in', (_request, response) => {
    renderView(response, 'signIn', { form: { values: {}, errors: {} } });
  });

  router.post('/sign-in', verifyCsrfToken, async (request, response) => {
    const credentials = readFormValues(request, ['email', 'password']);
    try {
      const { email, credentialId } = await authenticateEditor(
        dependencies,
        credentials,
        getClientAddress(request),
      );
      await resetSession(request);
      request.session.editor = { email, credentialId };
      const nextUrl = readInput(request.query.next);
      await redirectAfterPost(response, nextUrl.startsWith('/admin/') ? nextUrl : '/admin/catalog');
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const text = getMessages(request).signIn;
      renderView(response.status(error.status), 'signIn', {
        form: { values: { email: credentials.email }, errors: {} },
        failure: error.retryAfterSeconds
          ? text.rateLimited(Math.ceil(error.retryAfterSeconds / 60))
          : text.incorrect,
      });
    }
  });

  router.post('/sign-out', verifyCsrfToken, async (request, response) => {
    await resetSession(request);
    await redirectAfterPost(response, SIGN_IN_URL);
  });

  return router;
}
