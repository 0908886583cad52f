import type { AppDriver } from './appDriver';

export const ANKI_EXPORT = [
  '#separator:tab',
  '#html:true',
  '<b>Seowon</b>\tA private Confucian academy<br>of the Joseon period',
  '향교\t고려·조선의 지방 관학',
  'Seodang\t',
  '향교\t고려·조선의 지방 관학',
].join('\n');

export async function openLibraryItem(app: AppDriver, name: string | RegExp) {
  await app.openTab('Library');
  await app.press(name);
}

export async function fillField(app: AppDriver, name: string, text: string) {
  await app.page.getByRole('textbox', { name }).fill(text);
}

export async function selectChip(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name }).click();
}

export async function previewPaste(app: AppDriver, text: string) {
  await fillField(app, 'Cards, one on each line', text);
  await app.press('Preview');
}

export async function writeCard(app: AppDriver, front: string, back: string) {
  await fillField(app, 'Front', front);
  await fillField(app, 'Back', back);
}

export async function failStatements(app: AppDriver, sqlFragment: string | null) {
  await app.page.evaluate(
    fragment => window.preview.sqlConnection.failStatements(fragment),
    sqlFragment,
  );
}
