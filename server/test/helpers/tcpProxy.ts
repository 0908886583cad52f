import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy to the test's own PostgreSQL or SMTP server, which can simulate an outage. */
export async function startTcpProxy(targetUrl, defaultPort?) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isAvailable = true;
  let failureTrigger;
  const proxy = createServer(client => {
    if (!isAvailable) {
      client.destroy();
      return;
    }
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    const closeConnection = () => [client, upstream].forEach(socket => socket.destroy());
    for (const socket of [client, upstream]) {
      socket.on('error', closeConnection).on('close', closeConnection);
    }
    client.on(
      'data',
      chunk => failureTrigger && chunk.includes(failureTrigger) && closeConnection(),
    );
    client.pipe(upstream).pipe(client);
    sockets.add(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    startOutage();
    proxy.close();
  });
  return {
    url: url.href,
    startOutage,
    /** Drops each connection at the moment that its client sends `text`. */
    dropConnectionsOn(text) {
      failureTrigger = text;
    },
    endOutage() {
      isAvailable = true;
      failureTrigger = undefined;
    },
  };
}
