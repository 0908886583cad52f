import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readContentDirectory, writeContentDirectory } from '../../src/catalog/contentDirectory.js';
import {
  buildCard,
  buildCardsOfEachType,
  buildTheory,
  createTemporaryDirectory,
} from '../helpers/catalogData.js';

const manifest = { version: 1 };

async function createContentDirectory(zpdFileText: string) {
  const directory = await createTemporaryDirectory();
  await writeContentDirectory(directory, { manifest, theories: [buildTheory('piaget')] });
  await writeFile(path.join(directory, 'psychology/zpd.json'), zpdFileText);
  return directory;
}

test('reads a file that starts with a byte-order mark', async () => {
  const directory = await createContentDirectory(`\uFEFF${JSON.stringify(buildTheory('zpd'))}`);

  expect(await readContentDirectory(directory)).toEqual({
    manifest,
    theories: [buildTheory('piaget'), buildTheory('zpd')],
  });
});

test('names the file that is not JSON', async () => {
  const directory = await createContentDirectory('{');

  await expect(readContentDirectory(directory)).rejects.toThrow('psychology/zpd.json: SyntaxError');
});

const [, mcqCard] = buildCardsOfEachType('zpd', 'piaget');

test.each([
  ['priority: Too big', { priority: 4 }],
  ['translations: At least one of en and ko', { translations: {} }],
  ['subjectId and id require the path history/zpd.json', { subjectId: 'history' }],
  ['duplicate card id "piaget-flash-1"', { cards: [buildCard('piaget-flash-1')] }],
  ['cards.0.id: Invalid string', { cards: [buildCard('own-1')] }],
  [
    'cards.0.translations.en.prompt: Text must not contain',
    { cards: [buildCard('zpd-1', 'A\uFFFD')] },
  ],
  ['cards.0: answer must be the correct option', { cards: [{ ...mcqCard, correctIndex: 0 }] }],
  ['compareTheoryId "missing"', { cards: buildCardsOfEachType('zpd', 'missing') }],
  ['compareTheoryId "zpd"', { cards: buildCardsOfEachType('zpd', 'zpd') }],
])('reports the problem %s', async (expectedProblem, overrides) => {
  const directory = await createContentDirectory(JSON.stringify(buildTheory('zpd', overrides)));

  await expect(readContentDirectory(directory)).rejects.toThrow(
    `psychology/zpd.json: ${expectedProblem}`,
  );
});

test("writing removes the file of a theory's former subject", async () => {
  const directory = await createContentDirectory(JSON.stringify(buildTheory('zpd')));

  await writeContentDirectory(directory, {
    manifest,
    theories: [buildTheory('zpd', { subjectId: 'methods' })],
  });

  expect(await readdir(path.join(directory, 'psychology'))).toEqual(['piaget.json']);
  expect(await readdir(path.join(directory, 'methods'))).toEqual(['zpd.json']);
});
