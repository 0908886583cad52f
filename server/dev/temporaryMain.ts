// Runs main.ts on a free port and a new database until standard input closes, then drops the
// database. Standard input also closes when the parent process crashes.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { bundleEntry } from './bundleEntry.js';
import { dropDatabase, getDatabaseUrl } from './databases.js';

const databaseName = `chalkdeck_${randomUUID()}`;
const bundlePath = await bundleEntry('dev/main.ts');
const server = spawn(process.execPath, [bundlePath], {
  env: { ...process.env, PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.stdin.on('end', () => server.kill()).resume();
process.on('SIGINT', () => server.kill());

const [exitCode] = (await once(server, 'exit')) as [number | null];
await rm(bundlePath);
await dropDatabase(databaseName);
process.exit(exitCode);
