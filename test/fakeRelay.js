import { EventEmitter } from 'node:events';

const MAX_SEGMENT_COUNT = 24;

/** One device's socket. Like TCP it keeps the order of its messages, and delivers them after a stall. */
class FakeSocket {
  connected = false;
  active = true;
  delayMs = 10;
  peerMessageAtMs = -Infinity;
  #listeners = new EventEmitter();
  #queues = { upstream: [], downstream: [] };
  #isStalled = false;

  constructor({ onEmit, onConnectionChange }) {
    this.onEmit = onEmit;
    this.onConnectionChange = onConnectionChange;
  }

  on(eventName, listener) {
    this.#listeners.on(eventName, listener);
  }

  connect() {
    this.#setIsConnected(true);
  }

  disconnect() {
    this.#setIsConnected(false);
  }

  emit(eventName, payload) {
    this.#transmit('upstream', () => this.onEmit(eventName, payload));
  }

  receive(eventName, payload) {
    this.#transmit('downstream', () => {
      this.peerMessageAtMs = eventName === 'presence' ? this.peerMessageAtMs : performance.now();
      this.#listeners.emit(eventName, JSON.parse(JSON.stringify(payload)));
    });
  }

  setIsStalled(isStalled) {
    this.#isStalled = isStalled;
    this.#deliverMessages();
  }

  #setIsConnected(isConnected) {
    if (isConnected !== this.connected) {
      this.connected = isConnected;
      this.#queues = { upstream: [], downstream: [] };
      this.#listeners.emit(isConnected ? 'connect' : 'disconnect');
      this.onConnectionChange();
    }
  }

  #transmit(direction, deliver) {
    if (this.connected) {
      this.#queues[direction].push({ dueAtMs: performance.now() + this.delayMs, deliver });
      setTimeout(() => this.#deliverMessages(), this.delayMs);
    }
  }

  #deliverMessages() {
    for (const queue of Object.values(this.#queues)) {
      while (!this.#isStalled && queue.length > 0 && queue[0].dueAtMs <= performance.now()) {
        queue.shift().deliver();
      }
    }
  }
}

/** An in-memory relay. While `isDropping` is set it loses messages although both sockets stay connected. */
export function createFakeRelay() {
  const relay = { sockets: {}, clientLeaseId: 'lease-1', isDropping: false, createSocket };

  function broadcastPresence() {
    const presence = {
      therapistConnected: Boolean(relay.sockets.therapist?.connected),
      clientConnected: Boolean(relay.sockets.client?.connected),
      clientLeaseId: relay.clientLeaseId,
      lockoutRemainingMs: 0,
    };

    Object.values(relay.sockets).forEach((socket) => socket.receive('presence', presence));
  }

  /** @param {'therapist' | 'client'} role */
  function createSocket(role) {
    const peerRole = role === 'therapist' ? 'client' : 'therapist';

    relay.sockets[role] = new FakeSocket({
      onConnectionChange: broadcastPresence,
      onEmit(eventName, payload) {
        if (payload?.run?.segments.length > MAX_SEGMENT_COUNT) {
          throw new RangeError(
            `run has ${payload.run.segments.length} segments; the server accepts ${MAX_SEGMENT_COUNT}`,
          );
        }

        if (!relay.isDropping) {
          relay.sockets[peerRole]?.receive(eventName, payload);
        }
      },
    });

    return relay.sockets[role];
  }

  return relay;
}
