import { startTemporaryServer } from '../../dev/node/temporaryServer';

export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.temporaryServer.url;
}
