import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const SAMPLE_ENVIRONMENT = {
  HASH_SECRET: 'sample-hash-secret-0123456789abcdef',
  ADMIN_SESSION_SECRET: 'sample-session-secret-0123456789abcdef',
  MAIL_FROM: 'no-reply@chalkdeck.test',
  APPLE_CLIENT_ID: 'app.chalkdeck',
  TRUSTED_PROXY_COUNT: '0',
};

// As in the start script of package.json.
const HEAP_GROWTH_FLAG = '--heap-growing-percent=30';

export interface ServerProcess {
  url: string;
  pid: number;
  logEntries: Record<string, unknown>[];
  /** Returns the exit code, or null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a build of src/main.ts on a free loopback port, for fault tests and benchmarks. */
export function startServerProcess(
  entryPath: string,
  databaseUrl: string,
  smtpUrl: string,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [HEAP_GROWTH_FLAG, entryPath], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      ...SAMPLE_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logEntries: ServerProcess['logEntries'] = [];
  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  return new Promise((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') {
        resolve({ url: `http://127.0.0.1:${entry.port}`, pid: entry.pid, logEntries, stop });
      }
    });
  });
}
