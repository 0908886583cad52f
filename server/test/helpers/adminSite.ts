import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import supertest from 'supertest';
import { editors } from '../../src/admin/tables.js';
import { buildCardsOfEachType, buildTheory, importTheories } from './catalogData.js';
import { createIsolatedServer } from './testServer.js';

export const EDITOR = { email: 'editor@example.com', password: 'correct-password' };

// A hash records its own cost, so the lowest one makes each test's sign-in fast.
const passwordHash = await argon2.hash(EDITOR.password, {
  memoryCost: 1024,
  timeCost: 1,
  parallelism: 1,
});

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

function decodeEntities(html: string) {
  return html.replace(/&#?\w+;/g, entity => ENTITIES[entity]);
}

/** The visible text of the page's main element. */
export function getPageText(page) {
  const html = page.text.split('<main class="stack">').at(-1);
  return decodeEntities(html.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');
}

/** The message beside each rejected input, by the input's name. */
export function getFieldErrors(page) {
  const matches = page.text.matchAll(/class="field-error" id="note-(\w+)".*?<span>(.*?)<\/span>/gs);
  return Object.fromEntries([...matches].map(([, name, text]) => [name, decodeEntities(text)]));
}

export function getFormValues(html: string) {
  const patterns = [
    /<input [^>]*?name="(\w+)"[^>]*? value="([^"]*)"/g,
    /<textarea [^>]*?name="(\w+)"[^>]*>([^<]*)/g,
    /<select [^>]*?name="(\w+)"[^>]*>\s*<option value="([^"]*)"/g,
    /<select [^>]*?name="(\w+)"(?:(?!<\/select>).)*?<option value="([^"]*)" selected/gs,
  ];
  const matches = patterns.flatMap(pattern => [...html.matchAll(pattern)]);
  return Object.fromEntries(matches.map(([, name, value]) => [name, decodeEntities(value)]));
}

/** Uses the admin site as a browser does: with cookies, following redirects, through its forms. */
export function createAdminClient(server) {
  const agent = supertest.agent(server.url).redirects(2);
  const openPage = (path: string) => agent.get(`/admin${path}`);
  return {
    agent,
    openPage,
    submitForm(page, buttonLabel: string, changedValues = {}) {
      const form = page.text.match(/<form .*?<\/form>/gs).find(html => html.includes(buttonLabel));
      const pageUrl = page.redirects.at(-1) ?? page.request.url;
      const url = new URL(form.match(/^<form [^>]*?action="(.*?)"/)?.[1] ?? '', pageUrl);
      return agent
        .post(url.pathname + url.search)
        .type('form')
        .send({ ...getFormValues(form), ...changedValues });
    },
    async uploadFile(
      content: string | Buffer,
      { fileName = 'notes.csv', encoding = 'utf-8' } = {},
    ) {
      const { csrf_token } = getFormValues((await openPage('/import')).text);
      return agent
        .post('/admin/import')
        .field({ csrf_token, encoding })
        .attach('file', Buffer.from(content), fileName);
    },
  };
}

export async function submitPage(client, path: string, buttonLabel: string, changedValues = {}) {
  return client.submitForm(await client.openPage(path), buttonLabel, changedValues);
}

export function publishChanges(client) {
  return submitPage(client, '/publish', 'Publish version');
}

/** A signed-in editor, and a catalog at version 1 whose theory `zpd` has a card of each type. */
export async function createAdminSite(overrides = {}) {
  const server = await createIsolatedServer(overrides);
  await importTheories(server, [
    buildTheory('piaget'),
    buildTheory('zpd', { cards: buildCardsOfEachType('zpd', 'piaget') }),
  ]);
  await server.database
    .insert(editors)
    .values({ email: EDITOR.email, passwordHash, credentialId: randomUUID() });
  const editor = createAdminClient(server);
  await submitPage(editor, '/sign-in', 'Sign in', EDITOR);
  return { server, editor };
}
