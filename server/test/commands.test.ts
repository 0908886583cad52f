import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { findEditor, verifyCredentials } from '../src/admin/editors/editors.js';
import { runCommand } from '../src/runCommand.js';
import { writeContentDirectory } from '../src/catalog/contentDirectory.js';
import {
  buildCardsOfEachType,
  buildTheory,
  createTemporaryDirectory,
} from './helpers/catalogData.js';
import { useTestServer } from './helpers/testServer.js';

const server = useTestServer();

test('catalog:export writes the files that catalog:import read', async () => {
  const inputDirectory = await createTemporaryDirectory();
  const outputDirectory = await createTemporaryDirectory();
  const theories = [
    buildTheory('piaget'),
    buildTheory('zpd', { cards: buildCardsOfEachType('zpd', 'piaget') }),
  ];
  await writeContentDirectory(inputDirectory, { manifest: { version: 1 }, theories });

  const output = await runCommand(server.dependencies, ['catalog:import', inputDirectory]);
  await runCommand(server.dependencies, ['catalog:export', outputDirectory]);

  const readTheoryFile = directory => readFile(path.join(directory, 'psychology/zpd.json'), 'utf8');
  expect(output).toBe('Catalog version 1. Theories changed: 2.');
  expect(await readTheoryFile(outputDirectory)).toBe(await readTheoryFile(inputDirectory));
});

test('migrate is idempotent, also in concurrent runs', async () => {
  const outputs = await Promise.all([1, 2].map(() => runCommand(server.dependencies, ['migrate'])));

  expect(outputs).toEqual([
    'The database schema is up to date.',
    'The database schema is up to date.',
  ]);
});

test('editor:create prints a working password and stores its Argon2 hash', async () => {
  const output = await runCommand(server.dependencies, ['editor:create', 'New@Example.com']);

  const editor = await verifyCredentials(server.database, {
    email: 'new@example.com',
    password: output.split(' ').at(-1),
  });
  expect(editor.passwordHash).toMatch(/^\$argon2id\$/);
});

test('editor:delete removes the editor', async () => {
  await runCommand(server.dependencies, ['editor:create', 'former@example.com']);

  await runCommand(server.dependencies, ['editor:delete', 'former@example.com']);

  expect(await findEditor(server.database, 'former@example.com')).toBeUndefined();
});

test.each([
  [['editor:create', 'no-address'], 'editor.email: Invalid email address'],
  [['editor:delete', 'nobody@example.com'], 'No editor has the email nobody@example.com'],
  [['catalog:republish', 'next'], 'Expected a version from 1 to 1000000000, received next'],
  [['catalog:drop'], 'Unknown command "catalog:drop"'],
])('rejects %j', async (commandLine, expectedMessage) => {
  await expect(runCommand(server.dependencies, commandLine)).rejects.toThrow(expectedMessage);
});
