import { build, preview } from 'vite';
import { startTemporaryServer } from '../../dev/node/temporaryServer';

/** Starts the real server and a production build of the preview, each on a free port. */
export default async function startServers() {
  const apiServer = await startTemporaryServer();
  process.env.VITE_API_URL = apiServer.url;
  await build({ root: 'dev', logLevel: 'error' });
  // A cached script keeps its compiled code between launches, as a phone's bundle is precompiled.
  const headers = { 'Cache-Control': 'max-age=3600' };
  const previewServer = await preview({
    root: 'dev',
    preview: { host: '127.0.0.1', port: 0, headers },
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return () => Promise.all([previewServer.close(), apiServer.stop()]);
}
