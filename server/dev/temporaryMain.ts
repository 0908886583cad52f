// Runs main.ts on a free port and a new database until standard input closes, then drops the
// database. Standard input also closes when the parent process crashes.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { dropDatabase, getDatabaseUrl } from './databases.js';

const databaseName = `chalkdeck_${randomUUID()}`;
const server = spawn(process.execPath, [...process.execArgv, 'dev/main.ts'], {
  env: { ...process.env, PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.stdin.on('end', () => server.kill()).resume();
process.on('SIGINT', () => server.kill());

const [exitCode] = (await once(server, 'exit')) as [number | null];
await dropDatabase(databaseName);
process.exit(exitCode);
