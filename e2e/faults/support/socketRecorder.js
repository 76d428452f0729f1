import { expect } from '@playwright/test';

// An Engine.IO message (4) that contains a Socket.IO event (2).
const EVENT_PACKET_PREFIX = '42';

const messagesByPage = new WeakMap();

/** Records the Socket.IO events of every socket that `page` opens from now on. */
export function recordSocketMessages(page) {
  const messages = [];

  function recordFrame(direction, { payload }) {
    if (payload.startsWith(EVENT_PACKET_PREFIX)) {
      const [eventName, data] = JSON.parse(payload.slice(EVENT_PACKET_PREFIX.length));

      messages.push({ direction, eventName, data });
    }
  }

  messagesByPage.set(page, messages);
  page.on('websocket', (socket) => {
    socket.on('framesent', (frame) => recordFrame('sent', frame));
    socket.on('framereceived', (frame) => recordFrame('received', frame));
  });
}

/** @param {'sent' | 'received'} direction */
export function getSocketMessages(page, direction, eventName) {
  return messagesByPage
    .get(page)
    .filter((message) => message.direction === direction && message.eventName === eventName)
    .map(({ data }) => data);
}

/** Waits until the viewer has acknowledged a heartbeat that the therapist's device sends after this call. */
export async function waitForRoundTrip(therapist) {
  const heartbeatIndex = getSocketMessages(therapist, 'sent', 'heartbeat').length;

  function isAcknowledged() {
    const heartbeat = getSocketMessages(therapist, 'sent', 'heartbeat')[heartbeatIndex];
    const reports = getSocketMessages(therapist, 'received', 'heartbeat');

    return heartbeat !== undefined && reports.some(({ appliedSentAt }) => appliedSentAt === heartbeat.sentAt);
  }

  await expect.poll(isAcknowledged, { intervals: [50] }).toBe(true);
}

/** Sends an event on the page's own socket, directly after the next frame that the page sends. */
export function sendSocketMessage(page, eventName, data) {
  return page.evaluate(
    (packet) =>
      new Promise((resolve) => {
        const { send } = WebSocket.prototype;

        WebSocket.prototype.send = function sendWithPacket(frame) {
          WebSocket.prototype.send = send;
          this.send(frame);
          this.send(packet);
          resolve();
        };
      }),
    EVENT_PACKET_PREFIX + JSON.stringify([eventName, data]),
  );
}
