export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    // The listeners stay, because npm forwards a signal that the process group has already received.
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
