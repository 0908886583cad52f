import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { TEMPLATE_ROWS } from '../../src/admin/spreadsheet/template.js';
import { formatItemsCsv } from '../../src/admin/spreadsheet/writeCsv.js';
import { catalogDrafts } from '../../src/catalog/tables.js';
import {
  createAdminSite,
  getFieldErrors,
  getPageText,
  publishChanges,
  submitPage,
} from '../helpers/adminSite.js';
import { buildTheory, downloadCatalog, importTheories } from '../helpers/catalogData.js';

const KOREAN_CSV = 'type,id,prompt_ko\r\nflash,zpd-flash-1,똠방각하의 비계는?\r\n';
const [THEORY_ROW, , FLASH_ROW, , , COMPARE_ROW] = TEMPLATE_ROWS;

describe('edge case: import', () => {
  test.each([
    ['utf-8', Buffer.from(`\uFEFF${KOREAN_CSV}`)],
    ['cp949', iconv.encode(KOREAN_CSV, 'cp949')],
  ])('imports a Korean CSV that Excel saved as %s', async (encoding, bytes) => {
    const { editor } = await createAdminSite();

    await editor.submitForm(await editor.uploadFile(bytes, { encoding }), 'Import 1 row');

    expect(getPageText(await editor.openPage('/cards/zpd-flash-1'))).toContain(
      '똠방각하의 비계는?',
    );
  });

  test.each([
    ['utf-8', 'choose CP949 below', iconv.encode(KOREAN_CSV, 'cp949')],
    ['utf-8', 'not valid UTF-8', KOREAN_CSV.replace('똠', '\uFFFD')],
    ['cp949', 'Choose UTF-8 below', KOREAN_CSV],
    ['cp949', 'not valid CP949', 'type,id,answer_en\nflash,zpd-flash-1,café'],
  ])('with the wrong encoding %s, says "%s"', async (encoding, expectedMessage, content) => {
    const { editor } = await createAdminSite();

    const page = await editor.uploadFile(content, { encoding });

    expect(getFieldErrors(page).file).toContain(expectedMessage);
  });
});

test('the preview shows the change and writes nothing', async () => {
  const { editor } = await createAdminSite();

  const page = await editor.uploadFile(KOREAN_CSV, { fileName: '교육심리.csv' });

  expect(getPageText(page)).toContain('교육심리.csv New 0 Changed 1 Unchanged 0 Errors 0');
  expect(getPageText(page)).toContain('Question · Korean 일시적인 도움은? 똠방각하의 비계는?');
  expect(getPageText(await editor.openPage('/publish'))).toContain('Nothing to publish');
});

test('lists errors by row and column, and offers no import', async () => {
  const { editor } = await createAdminSite();

  const page = await editor.uploadFile(
    'type,id,difficulty\nmcq,zpd-mcq-1,3\n\nflash,zpd-flash-1,hard',
  );

  expect(getPageText(page)).toContain('4 difficulty hard Use 1, 2 or 3.');
  expect(getPageText(page)).not.toContain('Import 1 row');
});

async function uploadTemplate(editor) {
  return editor.uploadFile((await editor.openPage('/import/template.csv')).text);
}

async function publishTemplate(editor) {
  await editor.submitForm(await uploadTemplate(editor), 'Import 6 rows');
  await publishChanges(editor);
}

test('the template imports a card of each type', async () => {
  const { server, editor } = await createAdminSite();

  await publishTemplate(editor);

  const { theories } = await downloadCatalog(server, 1);
  expect(theories[1].cards.map(card => card.type)).toEqual(['flash', 'mcq', 'blank', 'compare']);
});

test('the template changes nothing the second time', async () => {
  const { editor } = await createAdminSite();
  await publishTemplate(editor);

  const page = await uploadTemplate(editor);

  expect(getPageText(page)).toContain('New 0 Changed 0 Unchanged 6 Errors 0');
});

test('a stale preview does not overwrite a later edit', async () => {
  const { editor } = await createAdminSite();
  const preview = await editor.uploadFile(KOREAN_CSV);
  await submitPage(editor, '/cards/zpd-flash-1', 'Save draft', { answer_en: 'Later edit' });

  const page = await editor.submitForm(preview, 'Import 1 row');

  expect(getPageText(page)).toContain('That preview is out of date.');
  expect(getPageText(await editor.openPage('/cards/zpd-flash-1'))).toContain('Later edit');
});

test('a stale preview does not overwrite an item that was added since', async () => {
  const { server, editor } = await createAdminSite();
  const preview = await editor.uploadFile(formatItemsCsv([THEORY_ROW]));
  await importTheories(server, [buildTheory(THEORY_ROW.id)], { version: 2 });

  const page = await editor.submitForm(preview, 'Import 1 row');

  expect(getPageText(page)).toContain('That preview is out of date.');
});

test.each([
  ['its theory', FLASH_ROW],
  ['its compared theory', { ...COMPARE_ROW, theory_id: 'zpd', compare_theory_id: THEORY_ROW.id }],
])('a previewed card is refused after %s was discarded', async (_name, row) => {
  const { server, editor } = await createAdminSite();
  await editor.submitForm(await editor.uploadFile(formatItemsCsv([THEORY_ROW])), 'Import 1 row');
  const preview = await editor.uploadFile(formatItemsCsv([row]));
  await server.database.delete(catalogDrafts);

  const page = await editor.submitForm(preview, 'Import 1 row');

  expect(getPageText(page)).toContain('That preview is out of date.');
});

test("a long file's cards keep their order", async () => {
  const { server, editor } = await createAdminSite();
  const cardIds = Array.from({ length: 250 }, (_, index) => `card-${250 - index}`);
  const csv = formatItemsCsv([THEORY_ROW, ...cardIds.map(id => ({ ...FLASH_ROW, id }))]);

  await editor.submitForm(await editor.uploadFile(csv), 'Import 251 rows');
  await publishChanges(editor);

  const { theories } = await downloadCatalog(server, 1);
  expect(theories[0].cards.map(card => card.id)).toEqual(cardIds);
});

test('counts every error, and lists the first 1,000', async () => {
  const { editor } = await createAdminSite();

  const page = await editor.uploadFile(`type,id\n${'essay,a\n'.repeat(1001)}`);

  expect(getPageText(page)).toContain('Errors 1,001');
  expect(getPageText(page)).toContain('Only the first 1,000 errors are listed.');
});

test.each([
  ['=1+1', ",'=1+1,"],
  ['-ism', ",'-ism,"],
  ["'@home", ",''@home,"],
  ['a;=1', ',"a;=1",'],
  ['"One",\ntwo', ',"""One"",\ntwo",'],
])('the export writes %j as text and round-trips', async (answer, expectedCell) => {
  const { editor } = await createAdminSite();
  await submitPage(editor, '/cards/zpd-flash-1', 'Save draft', { answer_en: answer });
  await submitPage(editor, '/cards/zpd-mcq-1', 'Retire');

  const csv = (await editor.openPage('/export.csv')).text;

  expect(csv).toContain(expectedCell);
  expect(getPageText(await editor.uploadFile(csv))).toContain(
    'New 0 Changed 0 Unchanged 7 Errors 0',
  );
});

test('refuses a file over 10 MB', async () => {
  const { editor } = await createAdminSite();

  const page = await editor.uploadFile(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));

  expect(getFieldErrors(page)).toEqual({
    file: 'The file is larger than 10 MB. Split it into smaller files.',
  });
});
