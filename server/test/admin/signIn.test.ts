import { expect, test } from 'vitest';
import { deleteEditor, saveEditor } from '../../src/admin/editors/editors.js';
import { editorSessions } from '../../src/admin/tables.js';
import { DEFAULT_RATE_LIMITS } from '../../src/rateLimits/limits.js';
import {
  createAdminClient,
  createAdminSite,
  EDITOR,
  getFormValues,
  getPageText,
  submitPage,
} from '../helpers/adminSite.js';

const SIGN_IN_TEXT = 'For the editors of the Chalkdeck catalog.';

test.each(['/catalog', '/cards/zpd-mcq-1', '/export.csv', '/import', '/reports', '/codes'])(
  '%s requires sign-in',
  async path => {
    const { server } = await createAdminSite();

    const page = await createAdminClient(server).openPage(path);

    expect(getPageText(page)).toContain(SIGN_IN_TEXT);
  },
);

test('returns to the requested page, ignoring case and spaces in the email', async () => {
  const { server } = await createAdminSite();

  const page = await submitPage(createAdminClient(server), '/reports', 'Sign in', {
    ...EDITOR,
    email: ' Editor@Example.com ',
  });

  expect(getPageText(page)).toContain('No open reports');
});

test('never returns to an address outside the admin site', async () => {
  const { server } = await createAdminSite();

  const page = await submitPage(
    createAdminClient(server),
    '/sign-in?next=/health',
    'Sign in',
    EDITOR,
  );

  expect(page.redirects).toEqual([`${server.url}/admin/catalog`]);
});

test.each([
  { email: 'editor@example.com', password: 'wrong-password' },
  { email: 'nobody@example.com', password: 'correct-password' },
])('refuses $email with $password, and keeps only the email', async credentials => {
  const { server } = await createAdminSite();

  const page = await submitPage(createAdminClient(server), '/sign-in', 'Sign in', credentials);

  expect(page.status).toBe(401);
  expect(getPageText(page)).toContain('The email or password is incorrect.');
  expect(getFormValues(page.text)).toMatchObject({ email: credentials.email, password: '' });
});

test('refuses even the correct password after too many failures', async () => {
  const editorSignInFailuresPerAccount = { maxCount: 1, windowSeconds: 900 };
  const { server } = await createAdminSite({
    rateLimits: { ...DEFAULT_RATE_LIMITS, editorSignInFailuresPerAccount },
  });
  const client = createAdminClient(server);
  await submitPage(client, '/sign-in', 'Sign in', { ...EDITOR, password: 'wrong-password' });

  const page = await submitPage(client, '/sign-in', 'Sign in', EDITOR);

  expect(page.status).toBe(429);
  expect(getPageText(page)).toContain('Too many attempts.');
});

test('replaces the session cookie on sign-in', async () => {
  const { server } = await createAdminSite();
  const client = createAdminClient(server);
  const signInPage = await client.openPage('/sign-in');

  const catalogPage = await client.submitForm(signInPage, 'Sign in', EDITOR);

  const [cookie] = catalogPage.headers['set-cookie'];
  expect(cookie).toMatch(/; Path=\/admin; .*; HttpOnly; SameSite=Lax$/);
  expect(cookie).not.toContain(signInPage.headers['set-cookie'][0].split(';')[0]);
});

test.each([
  ['signing out', ({ editor }) => submitPage(editor, '/catalog', 'Sign out')],
  ['a new password', ({ server }) => saveEditor(server.database, EDITOR)],
  ['deleting the editor', ({ server }) => deleteEditor(server.database, EDITOR.email)],
  ['deleting its row in PostgreSQL', ({ server }) => server.database.delete(editorSessions)],
])('%s ends the session', async (_name, endSession) => {
  const site = await createAdminSite();

  await endSession(site);

  expect(getPageText(await site.editor.openPage('/catalog'))).toContain(SIGN_IN_TEXT);
});

test.each(['/sign-in', '/sign-out', '/import', '/publish', '/cards/zpd-mcq-1', '/codes'])(
  'POST %s requires the CSRF token',
  async path => {
    const { editor } = await createAdminSite();

    const page = await editor.agent
      .post(`/admin${path}`)
      .type('form')
      .send({ csrf_token: 'wrong' });

    expect(page.status).toBe(403);
    expect(getPageText(page)).toContain('This form has expired');
  },
);

test("follows the browser's language until the editor chooses one", async () => {
  const { editor } = await createAdminSite();
  editor.agent.set('Accept-Language', 'ko-KR,ko;q=0.9,en;q=0.8');
  expect(getPageText(await editor.openPage('/reports'))).toContain('처리할 신고가 없습니다');

  await editor.openPage('/catalog?language=en');

  expect(getPageText(await editor.openPage('/reports'))).toContain('No open reports');
});
