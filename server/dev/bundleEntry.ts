import { randomUUID } from 'node:crypto';
import { build } from 'esbuild';

/**
 * Returns the path of a new file that runs `entryPath` on plain Node, which loads the packages in
 * under half the time that it needs with the hooks of tsx. The caller deletes the file.
 */
export async function bundleEntry(entryPath: string): Promise<string> {
  // One level below the server's directory, as src/paths.ts requires.
  const bundlePath = `dist/bundle-${randomUUID()}.js`;
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  return bundlePath;
}
