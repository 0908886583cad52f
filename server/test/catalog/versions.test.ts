import { describe, expect, test } from 'vitest';
import { getDraftsRevision, saveDrafts } from '../../src/catalog/drafts.js';
import { republishCatalog } from '../../src/catalog/publications.js';
import { publishDrafts } from '../../src/catalog/publishDrafts.js';
import { exportBundle } from '../../src/catalog/publishedCatalog.js';
import { activeCards } from '../../src/catalog/tables.js';
import { findEntry } from '../../src/catalog/workingCatalog.js';
import { buildCard, buildTheory, downloadCatalog, importTheories } from '../helpers/catalogData.js';
import { buildLog, downloadLogs, uploadLogs } from '../helpers/syncData.js';
import { createIsolatedServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const piaget = buildTheory('piaget');
const zpd = buildTheory('zpd', {
  cards: [buildCard('zpd-1', 'First'), buildCard('zpd-2', 'Second')],
});
const correctedPiaget = buildTheory('piaget', {
  cards: [buildCard('piaget-flash-1', 'Corrected')],
});

async function createCatalogServer() {
  const server = await createIsolatedServer();
  await importTheories(server, [piaget, zpd]);
  return server;
}

function saveCardDraft(server, cardId, prompt) {
  return saveDrafts(server.database, [
    { kind: 'card', theoryId: 'zpd', content: buildCard(cardId, prompt) },
  ]);
}

async function publishCard(server, cardId, prompt) {
  await saveCardDraft(server, cardId, prompt);
  const draftsRevision = await getDraftsRevision(server.database);
  await publishDrafts(
    server.database,
    { draftsRevision, editorEmail: 'a@example.com' },
    server.clock.getNow(),
  );
}

async function downloadPrompts(server, sinceVersion) {
  const { version, theories } = await downloadCatalog(server, sinceVersion);
  return {
    version,
    prompts: theories.flatMap(theory => theory.cards.map(card => card.translations.en.prompt)),
  };
}

describe('GET /catalog', () => {
  test('returns every theory whole from version 0', async () => {
    const server = await createCatalogServer();

    expect(await downloadCatalog(server, 0)).toEqual({ version: 1, theories: [piaget, zpd] });
  });

  test.each([1, 7])('returns nothing to a phone at version %i', async version => {
    const server = await createCatalogServer();

    expect(await downloadCatalog(server, version)).toEqual({ version, theories: [] });
  });

  test('compresses the response', async () => {
    const server = await createCatalogServer();

    const response = await server.api.get('/catalog').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test.each(['-1', '1.5', 'latest', '99999999999'])(
    'rejects sinceVersion %s',
    async sinceVersion => {
      const server = await createIsolatedServer();

      const response = await server.api.get('/catalog').query({ sinceVersion }).expect(400);

      expect(response.body.message).toContain('query.sinceVersion');
    },
  );

  test('omits drafts', async () => {
    const server = await createCatalogServer();

    await saveCardDraft(server, 'zpd-1', 'Draft');

    expect(await downloadCatalog(server, 0)).toEqual({ version: 1, theories: [piaget, zpd] });
  });
});

describe('importing a bundle', () => {
  test('changes nothing the second time', async () => {
    const server = await createCatalogServer();

    const result = await importTheories(server, [piaget, zpd]);

    expect(result).toEqual({
      isOutdated: false,
      version: 1,
      changedTheoryIds: [],
      divergentTheoryIds: [],
    });
  });

  test.each([1, 2])('sends only the corrected theory of manifest version %i', async version => {
    const server = await createCatalogServer();

    await importTheories(server, [correctedPiaget, zpd], { version });

    expect(await downloadPrompts(server, 1)).toEqual({ version: 2, prompts: ['Corrected'] });
  });

  test('edge case: catalog update: corrects, reorders and retires cards, and their logs still sync', async () => {
    const server = await createIsolatedServer();
    const [first, second, third] = ['zpd-1', 'zpd-2', 'zpd-3'].map(id => buildCard(id));
    const corrected = buildCard('zpd-1', 'Corrected');
    await importTheories(server, [buildTheory('zpd', { cards: [first, second, third] })]);
    const user = await createGuest(server);
    const log = buildLog({ cardId: 'zpd-3' });

    await importTheories(server, [buildTheory('zpd', { cards: [second, corrected] })], {
      version: 2,
    });
    await uploadLogs(user, [log]);

    const { theories } = await downloadCatalog(server, 1);
    expect(theories[0].cards).toEqual([second, corrected, { ...third, isRetired: true }]);
    expect(await downloadLogs(user)).toEqual([log]);
  });

  test('retires a theory whose file was removed', async () => {
    const server = await createCatalogServer();

    await importTheories(server, [piaget], { version: 2 });

    expect((await downloadCatalog(server, 2)).theories).toMatchObject([
      { id: 'zpd', isRetired: true },
    ]);
    expect(await server.database.select().from(activeCards)).toEqual([
      { id: 'piaget-flash-1', theoryId: 'piaget', subjectId: 'psychology', priority: 1 },
    ]);
  });

  test('skips an older manifest version', async () => {
    const server = await createCatalogServer();
    await importTheories(server, [correctedPiaget, zpd], { version: 2 });

    const result = await importTheories(server, [piaget, zpd]);

    expect(result.isOutdated).toBe(true);
    expect(await downloadPrompts(server, 1)).toEqual({ version: 2, prompts: ['Corrected'] });
  });

  test("keeps editors' published changes and new cards", async () => {
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Edited');
    await publishCard(server, 'zpd-0', 'Added');

    await importTheories(server, [piaget, zpd]);

    expect(await downloadPrompts(server, 1)).toEqual({
      version: 3,
      prompts: ['Edited', 'Second', 'Added'],
    });
  });

  test('keeps a draft of a card that the bundle changes', async () => {
    const server = await createCatalogServer();
    await saveCardDraft(server, 'zpd-1', 'Draft');

    await importTheories(server, [{ ...zpd, cards: [buildCard('zpd-1', 'Bundled')] }], {
      version: 2,
    });

    const entry = await findEntry(server.database, 'card', 'zpd-1');
    expect(entry.item.content.translations.en.prompt).toBe('Draft');
  });

  test("merges card by card, and the editor's text wins a conflict", async () => {
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Edited');
    const cards = [buildCard('zpd-1', 'Bundled 1'), buildCard('zpd-2', 'Bundled 2')];

    const result = await importTheories(server, [piaget, { ...zpd, version: 2, cards }], {
      version: 2,
    });

    expect(result.divergentTheoryIds).toEqual(['zpd']);
    expect(await downloadPrompts(server, 2)).toEqual({
      version: 3,
      prompts: ['Edited', 'Bundled 2'],
    });
  });

  test("reaches a phone whose version is already above the manifest's", async () => {
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Edited once');
    await publishCard(server, 'zpd-1', 'Edited twice');

    await importTheories(server, [correctedPiaget, zpd], { version: 2 });

    expect(await downloadPrompts(server, 3)).toEqual({ version: 4, prompts: ['Corrected'] });
  });

  test("resends an editor's change once to phones whose newer bundle lacks it", async () => {
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Edited');

    await importTheories(server, [piaget, zpd], { version: 5 });
    await importTheories(server, [piaget, zpd], { version: 5 });

    expect(await downloadPrompts(server, 5)).toEqual({ version: 6, prompts: ['Edited', 'Second'] });
  });
});

describe('importing an export', () => {
  async function exportEditedCatalog() {
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Edited');
    return { server, ...(await exportBundle(server.database)) };
  }

  test('changes nothing', async () => {
    const { server, theories, manifest } = await exportEditedCatalog();

    await importTheories(server, theories, manifest);

    expect(await downloadCatalog(server, manifest.version)).toEqual({ version: 2, theories: [] });
  });

  test("applies a later correction of the editor's exported text", async () => {
    const { server, theories, manifest } = await exportEditedCatalog();
    theories[1].cards[0] = buildCard('zpd-1', 'Corrected');

    await importTheories(server, theories, { ...manifest, version: 3 });

    expect(await downloadPrompts(server, 2)).toEqual({
      version: 3,
      prompts: ['Corrected', 'Second'],
    });
  });

  test('keeps an edit made after the export', async () => {
    const { server, theories, manifest } = await exportEditedCatalog();
    await publishCard(server, 'zpd-1', 'Later');

    await importTheories(server, theories, manifest);

    expect(await downloadPrompts(server, 2)).toEqual({ version: 3, prompts: ['Later', 'Second'] });
  });

  test('keeps edits when the export is from another database', async () => {
    const { theories, manifest } = await exportEditedCatalog();
    const server = await createCatalogServer();
    await publishCard(server, 'zpd-1', 'Production');

    await importTheories(server, theories, manifest);

    expect(await downloadPrompts(server, 2)).toEqual({
      version: 3,
      prompts: ['Production', 'Second'],
    });
  });
});

test('republishing sends the whole catalog to a phone that is ahead of a restored backup', async () => {
  const server = await createCatalogServer();

  await republishCatalog(server.database, 100, server.clock.getNow());

  expect(await downloadCatalog(server, 9)).toMatchObject({
    version: 100,
    theories: [{ id: 'piaget' }, { id: 'zpd' }],
  });
});
