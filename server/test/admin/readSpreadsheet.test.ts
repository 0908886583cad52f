import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createWorkbook } from '../../dev/workbook.js';
import { readSpreadsheet } from '../../src/admin/spreadsheet/readSpreadsheet.js';
import { readWorkbook } from '../../src/admin/spreadsheet/readWorkbook.js';

function readContent(content: string | Buffer, fileName = 'notes.csv') {
  return readSpreadsheet({ fileName, bytes: Buffer.from(content), encoding: 'utf-8' });
}

function readFixture(fileName: string) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

test.each([
  ['a BOM and CRLF', '\uFEFFtype,prompt_en\r\nflash,"One, two; three"\r\n', '2'],
  ['mixed line endings', 'type,prompt_en\r\n\rflash,"One, two; three"\n', '3'],
  [
    'full-width letters and no-break spaces',
    'type,prompt_en\nｆｌａｓｈ,"One,\u00A0two; three"',
    '2',
  ],
  ['semicolons', 'type;prompt_en\nflash;"One, two; three"', '2'],
  ['tabs', 'type\tprompt_en\nflash\tOne, two; three', '2'],
  ['tabs and an empty first column', '\ttype\tprompt_en\n\tflash\tOne, two; three', '2'],
  ['other header case and order', '"Prompt (EN)", TYPE\n"One, two; three", Flash ', '2'],
  ['spaces around quoted cells', 'type, prompt_en\nflash, "One, two; three" \n', '2'],
  ['empty rows', '\ntype,prompt_en\n,\n\nflash,"One, two; three"\n , \n', '5'],
  [
    'a title above the header',
    'Notes, by type, 2027\n\ntype;prompt_en\nflash;"One, two; three"',
    '4',
  ],
])('reads a file with %s', async (_name, text, location) => {
  expect(await readContent(text)).toMatchObject({
    rows: [{ location, fields: { type: 'flash', prompt_en: 'One, two; three' } }],
    ignoredColumns: [],
    ignoredSheets: [],
  });
});

test('lists the columns that it ignores', async () => {
  const { ignoredColumns } = await readContent('type,id,promt_en,,\nflash,a,b,c,');

  expect(ignoredColumns).toEqual(['promt_en', '#4']);
});

test('reads each sheet of a workbook that has a header', async () => {
  expect(await readContent(readFixture('three-sheets.xlsx'), 'Notes.XLSX')).toMatchObject({
    rows: [
      {
        location: '2 (이론)',
        fields: { type: 'theory', id: 'zpd', priority: '2', retired: 'true' },
      },
      {
        location: '6 (Cards)',
        fields: { type: 'flash', id: 'zpd-1', prompt_ko: '첫 줄\n둘째 줄' },
      },
    ],
    ignoredColumns: [],
    ignoredSheets: ['Notes'],
  });
});

test('refuses a workbook that inflates to over 25 MB', async () => {
  const entries = {
    ...unzipSync(readFixture('three-sheets.xlsx')),
    'xl/padding.xml': new Uint8Array(25 * 1024 * 1024),
  };

  const reading = readContent(Buffer.from(zipSync(entries, { level: 1 })), 'notes.xlsx');

  await expect(reading).rejects.toMatchObject({ code: 'workbookTooLarge' });
});

test.each([
  ['XFD200', 199, 16_383],
  ['XFD1048576', 1_048_575, 16_383],
])('refuses a small workbook with a stray value in %s', async (_address, rowIndex, columnIndex) => {
  const records = [
    ['type', 'id'],
    ['flash', 'a'],
  ];
  records[rowIndex] = [...Array(columnIndex).fill(''), 'stray'];

  const reading = readContent(createWorkbook(records), 'notes.xlsx');

  await expect(reading).rejects.toMatchObject({ code: 'workbookTooLarge' });
});

test('refuses a formula error instead of reading it as an empty cell', async () => {
  const entries = unzipSync(createWorkbook([['type', 'retired'], ['flash']]));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = strToU8(
    strFromU8(entries[sheetPath]).replace(
      '</row></sheetData>',
      '<c r="B2" t="e"><v>#REF!</v></c>$&',
    ),
  );

  const reading = readContent(Buffer.from(zipSync(entries)), 'notes.xlsx');

  await expect(reading).rejects.toMatchObject({ code: 'errorCell', location: 'B2' });
});

test('stops parsing a malformed sheet at the timeout', async () => {
  const entries = unzipSync(createWorkbook([['type'], ['flash']]));
  entries['xl/worksheets/sheet1.xml'] = strToU8('<c r="A1" '.repeat(200_000));

  const reading = readWorkbook(Buffer.from(zipSync(entries)), 500);

  await expect(reading).rejects.toMatchObject({ code: 'invalidWorkbook' });
});

test('accepts exactly 20,000 rows', async () => {
  expect((await readContent(`type,id\n${'flash,a\n'.repeat(20_000)}`)).rows).toHaveLength(20_000);
});

test.each([
  ['tooManyRows', '', 'notes.csv', `type,id\n${'flash,a\n'.repeat(20_001)}`],
  ['tooManyRows', '', 'notes.csv', `type,id\nflash,a\n${',\n'.repeat(41_000)}flash,b`],
  ['headerMissing', '', 'notes.csv', ''],
  ['headerMissing', '', 'notes.csv', 'front,back\na,b'],
  ['noRows', '', 'notes.csv', 'type,id\n'],
  ['duplicateColumn', 'id', 'notes.csv', 'type,id,ID\nflash,a,b'],
  ['invalidQuotes', '3', 'notes.csv', 'type,id\nflash,a\nflash,"b\nflash,c'],
  ['cellWithoutHeader', '2', 'notes.csv', 'type,prompt_en\nflash,One, two'],
  ['unsupportedFormat', '', 'notes.xls', 'type,id\nflash,a'],
  ['invalidWorkbook', '', 'notes.xlsx', 'type,id\nflash,a'],
  ['invalidWorkbook', '', 'notes.xlsx', zipSync({ 'notes.txt': new Uint8Array(1) })],
  ['dateCell', '2 (Cards)', 'notes.xlsx', readFixture('date-cell.xlsx')],
])('rejects a file with %s %s', async (code, location, fileName, content) => {
  await expect(readContent(content, fileName)).rejects.toMatchObject({ code, location });
});
