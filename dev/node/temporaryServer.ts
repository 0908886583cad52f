import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

interface TemporaryServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the server's dev entry on a free port and a temporary database. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryMain.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const match = /^Chalkdeck server: (\S+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    exit.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode} before it listened`)),
    );
  });
  return {
    url,
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
