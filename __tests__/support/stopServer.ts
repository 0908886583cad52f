export default function stopServer() {
  return globalThis.temporaryServer.stop();
}
