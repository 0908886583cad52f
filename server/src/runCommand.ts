import { randomBytes } from 'node:crypto';
import { DrizzleQueryError } from 'drizzle-orm';
import {
  InvalidContentError,
  readContentDirectory,
  writeContentDirectory,
} from './catalog/contentDirectory.js';
import { importBundle } from './catalog/importBundle.js';
import { republishCatalog } from './catalog/publications.js';
import { exportBundle } from './catalog/publishedCatalog.js';
import { manifestSchema, MAX_CATALOG_VERSION } from './catalog/schemas.js';
import { migrateDatabase } from './database/migrate.js';
import type { Dependencies } from './dependencies.js';
import { deleteEditor, saveEditor } from './admin/editors/editors.js';
import { CONTENT_DIRECTORY } from './paths.js';
import { raiseSyncEpoch } from './sync/epoch.js';

export type CommandDependencies = Pick<Dependencies, 'database' | 'clock'>;
/** Returns the text to print. */
type Command = (dependencies: CommandDependencies, argument?: string) => Promise<string>;

const applyMigrations: Command = async ({ database }) => {
  await migrateDatabase(database);
  return 'The database schema is up to date.';
};

const raiseEpoch: Command = async ({ database, clock }) => {
  const epoch = await raiseSyncEpoch(database, clock.getNow());
  return `The sync epoch is now ${epoch}. Each device uploads its data again on its next sync.`;
};

const importCatalog: Command = async ({ database, clock }, directory = CONTENT_DIRECTORY) => {
  const bundle = await readContentDirectory(directory);
  const result = await importBundle(database, bundle, clock.getNow());
  if (result.isOutdated) {
    return `Skipped: a manifest version above ${bundle.manifest.version} was imported earlier.`;
  }
  const lines = [
    `Catalog version ${result.version}. Theories changed: ${result.changedTheoryIds.length}.`,
  ];
  if (result.divergentTheoryIds.length > 0) {
    lines.push(
      `Edited on the admin site or retired, so different from the files: ${result.divergentTheoryIds.join(', ')}`,
    );
  }
  return lines.join('\n');
};

const exportCatalog: Command = async ({ database }, directory = CONTENT_DIRECTORY) => {
  const bundle = await exportBundle(database);
  await writeContentDirectory(directory, bundle);
  return `Wrote catalog version ${bundle.manifest.version} to ${directory}.`;
};

const republishAllTheories: Command = async ({ database, clock }, versionText) => {
  const { data: version } = manifestSchema.shape.version.safeParse(Number(versionText));
  if (!version) {
    throw new Error(`Expected a version from 1 to ${MAX_CATALOG_VERSION}, received ${versionText}`);
  }
  await republishCatalog(database, version, clock.getNow());
  return `Catalog version ${version}. Every phone downloads the whole catalog.`;
};

const createEditor: Command = async ({ database }, email = '') => {
  const password = randomBytes(15).toString('base64url');
  await saveEditor(database, { email, password });
  return `Password for ${email}, shown only once: ${password}`;
};

const removeEditor: Command = async ({ database }, email = '') => {
  await deleteEditor(database, email);
  return `Deleted the editor ${email}.`;
};

const COMMANDS = new Map([
  ['migrate', applyMigrations],
  ['raise-sync-epoch', raiseEpoch],
  ['catalog:import', importCatalog],
  ['catalog:export', exportCatalog],
  ['catalog:republish', republishAllTheories],
  ['editor:create', createEditor],
  ['editor:delete', removeEditor],
]);

export async function runCommand(
  dependencies: CommandDependencies,
  [commandName = '', argument]: string[],
): Promise<string> {
  const command = COMMANDS.get(commandName);
  if (!command) {
    throw new Error(
      `Unknown command "${commandName}": expected ${[...COMMANDS.keys()].join(', ')}`,
    );
  }
  return command(dependencies, argument);
}

export function describeCommandError(error: unknown): string {
  if (error instanceof InvalidContentError) {
    return error.problems.join('\n');
  }
  // Drizzle's own message contains the SQL parameters, which here can be the whole catalog.
  return String(error instanceof DrizzleQueryError ? error.cause : error);
}
