import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
