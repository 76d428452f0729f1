import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** Forwards data and the final close from `source` to `target` in order, as `network` allows. */
function createPipe(source, target, network) {
  const queue = [];
  let deliveryTimer = null;

  function flushQueue() {
    clearTimeout(deliveryTimer);

    while (!network.isStalled && queue.length > 0) {
      const remainingMs = queue[0].dueAtMs - performance.now();

      if (remainingMs > 0) {
        deliveryTimer = setTimeout(flushQueue, remainingMs);

        return;
      }

      queue.shift().deliver();
    }
  }

  function enqueueDelivery(deliver) {
    queue.push({ dueAtMs: performance.now() + network.getDelayMs(), deliver });
    flushQueue();
  }

  source.on('data', (chunk) => enqueueDelivery(() => target.write(chunk)));
  source.on('end', () => enqueueDelivery(() => target.end()));
  source.on('error', () => enqueueDelivery(() => target.destroy()));

  return { flushQueue, destroy: () => source.destroy() };
}

/** Starts a loopback TCP proxy that stands for one device's network path to the API at `targetUrl`. */
export async function startTcpProxy(targetUrl) {
  const network = { isStalled: false, isDisconnected: false, getDelayMs: () => 0 };
  const pipes = [];
  const socketOptions = { allowHalfOpen: true, noDelay: true };

  const server = createServer(socketOptions, (deviceSocket) => {
    if (network.isDisconnected) {
      deviceSocket.destroy();

      return;
    }

    const apiSocket = connect({ ...socketOptions, host: LOOPBACK_HOST, port: new URL(targetUrl).port });

    pipes.push(createPipe(deviceSocket, apiSocket, network), createPipe(apiSocket, deviceSocket, network));
  });

  function disconnect() {
    network.isDisconnected = true;
    pipes.splice(0).forEach((pipe) => pipe.destroy());
  }

  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,

    /** Stops forwarding without closing anything, so neither end is notified. `restore` delivers the backlog. */
    stall() {
      network.isStalled = true;
    },

    /** Closes both ends of every connection, discards the backlog, and refuses new connections until `restore`. */
    disconnect,

    restore() {
      network.isStalled = false;
      network.isDisconnected = false;
      pipes.forEach((pipe) => pipe.flushQueue());
    },

    /** Delays each chunk, in both directions, by `getDelayMs()`. A chunk never overtakes an earlier one. */
    setDelay(getDelayMs) {
      network.getDelayMs = getDelayMs;
    },

    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
