import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

const RUN_SQL_SCRIPT = `
  const client = new (require('pg').Client)(process.env.DATABASE_URL);
  client.connect().then(() => client.query(process.argv[1])).finally(() => client.end());`;

function createProcessOptions(databaseName) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  return { cwd: 'server', env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl.href } };
}

function runNode(databaseName, ...nodeArguments) {
  return promisify(execFile)(process.execPath, nodeArguments, createProcessOptions(databaseName));
}

async function readServerUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('Chalkdeck server:')) {
      return line.split(' ')[2];
    }
  }
  throw new Error('The server exited before it listened');
}

/** Starts a server on a database of its own, because the sync epoch affects every account. */
export async function startRestorableServer() {
  const databaseName = `chalkdeck_${randomUUID()}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...createProcessOptions(databaseName),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    url: await readServerUrl(child),
    /** Removes what the backup lacks with `deletionSql`, then runs the operator's command. */
    async restoreBackup(deletionSql) {
      await runNode(databaseName, '--input-type=commonjs', '--eval', RUN_SQL_SCRIPT, deletionSql);
      await runNode(databaseName, '--import', 'tsx', 'src/commands.ts', 'raise-sync-epoch');
    },
    async stop() {
      child.kill();
      await exit;
      const dropSql = `DROP DATABASE "${databaseName}" WITH (FORCE)`;
      await runNode('postgres', '--input-type=commonjs', '--eval', RUN_SQL_SCRIPT, dropSql);
    },
  };
}
