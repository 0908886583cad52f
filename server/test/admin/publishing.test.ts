import { expect, onTestFinished, test } from 'vitest';
import { createAdminSite, getPageText, publishChanges, submitPage } from '../helpers/adminSite.js';
import { downloadCatalog } from '../helpers/catalogData.js';

async function createSiteWithDraft() {
  const site = await createAdminSite();
  await submitPage(site.editor, '/cards/piaget-flash-1', 'Save draft', { answer_en: 'Schema' });
  return site;
}

test('shows the old and new text of each changed field', async () => {
  const { editor } = await createSiteWithDraft();

  expect(getPageText(await editor.openPage('/publish'))).toContain(
    'Changed Flashcard piaget-flash-1 Prompt of piaget-flash-1 Answer · English Scaffolding Schema',
  );
});

test('sends only the changed theory, with the same card id', async () => {
  const { server, editor } = await createSiteWithDraft();

  await publishChanges(editor);

  expect(await downloadCatalog(server, 1)).toMatchObject({
    version: 2,
    theories: [
      {
        id: 'piaget',
        cards: [{ id: 'piaget-flash-1', translations: { en: { answer: 'Schema' } } }],
      },
    ],
  });
});

test('records who published', async () => {
  const { editor } = await createSiteWithDraft();

  await publishChanges(editor);

  expect(getPageText(await editor.openPage('/publish/history'))).toContain(
    '2 2027-03-01 00:00 UTC editor@example.com 1 1',
  );
});

test.each(['Publish version', 'Discard all'])(
  '"%s" refuses drafts that the editor has not seen',
  async buttonLabel => {
    const { editor } = await createSiteWithDraft();
    const reviewPage = await editor.openPage('/publish');
    await submitPage(editor, '/cards/zpd-mcq-1', 'Retire');

    const page = await editor.submitForm(reviewPage, buttonLabel);

    expect(getPageText(page)).toContain('The drafts changed after you opened this page.');
    expect(getPageText(page)).toContain('Drafts 2 Live version 1');
  },
);

test('two simultaneous submissions publish one version', async () => {
  const { server, editor } = await createSiteWithDraft();
  const reviewPage = await editor.openPage('/publish');

  await Promise.all([1, 2].map(() => editor.submitForm(reviewPage, 'Publish version')));

  expect((await downloadCatalog(server, 1)).version).toBe(2);
});

test('a failure after the cards are written publishes nothing and keeps the drafts', async () => {
  const { server, editor } = await createSiteWithDraft();
  await server.database.execute(
    'ALTER TABLE catalog_publications ADD CONSTRAINT version_limit CHECK (version < 2)',
  );
  onTestFinished(() =>
    server.database.execute('ALTER TABLE catalog_publications DROP CONSTRAINT version_limit'),
  );

  const page = await publishChanges(editor);

  expect(getPageText(page)).toContain('Something went wrong');
  expect(getPageText(await editor.openPage('/publish'))).toContain('Scaffolding Schema');
});

test.each([
  ['/publish', 'Discard all'],
  ['/cards/piaget-flash-1', 'Discard draft'],
])('%s discards with "%s"', async (path, buttonLabel) => {
  const { editor } = await createSiteWithDraft();

  await submitPage(editor, path, buttonLabel);

  expect(getPageText(await editor.openPage('/publish'))).toContain('Nothing to publish');
});

test('retiring a theory retires its cards', async () => {
  const { server, editor } = await createAdminSite();

  await submitPage(editor, '/theories/piaget', 'Retire');
  await publishChanges(editor);

  expect((await downloadCatalog(server, 1)).theories).toMatchObject([
    { id: 'piaget', isRetired: true, cards: [{ isRetired: true }] },
  ]);
});

test('restoring a theory leaves a separately retired card retired', async () => {
  const { server, editor } = await createAdminSite();
  await submitPage(editor, '/cards/zpd-mcq-1', 'Retire');
  await submitPage(editor, '/theories/zpd', 'Retire');
  await publishChanges(editor);

  await submitPage(editor, '/theories/zpd', 'Restore');
  await publishChanges(editor);

  const [theory] = (await downloadCatalog(server, 2)).theories;
  expect([theory, ...theory.cards].filter(item => item.isRetired)).toMatchObject([
    { id: 'zpd-mcq-1' },
  ]);
});

test('renaming a theory updates the compare cards that it answers', async () => {
  const { server, editor } = await createAdminSite();

  await submitPage(editor, '/theories/piaget/edit', 'Save draft', { title_en: 'Stage theory' });
  await publishChanges(editor);

  const { theories } = await downloadCatalog(server, 1);
  expect(theories[1].cards[3].translations.en.answer).toBe('Stage theory');
});
