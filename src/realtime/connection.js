import { io } from 'socket.io-client';

const SOCKET_OPTIONS = {
  transports: ['websocket'],
  forceNew: true,
  autoConnect: false,
  timeout: 5000,
  reconnectionDelay: 250,
  reconnectionDelayMax: 3000,
};

/**
 * One device's socket, with its retry limit. The status is 'connecting', 'connected', 'reconnecting',
 * 'retriesExhausted' or 'closed'.
 *
 * @param {object} options
 * @param {() => object} options.getAuth Returns the handshake payload of each connection attempt.
 * @param {Record<string, Function>} options.listeners Socket event listeners by event name.
 */
export function createConnection({ apiUrl, retryLimitMs, getAuth, listeners, onStatusChange }) {
  const socket = io(apiUrl, { ...SOCKET_OPTIONS, auth: (sendAuth) => sendAuth(getAuth()) });
  let status = 'connecting';
  let closeCode = null;
  let retryLimitTimer = null;
  let retryTimer = null;

  function setStatus(nextStatus, nextCloseCode = null) {
    status = nextStatus;
    closeCode = nextCloseCode;
    clearTimeout(retryLimitTimer);
    clearTimeout(retryTimer);

    if (status === 'connecting' || status === 'reconnecting') {
      retryLimitTimer = setTimeout(() => setStatus('retriesExhausted'), retryLimitMs);
    } else if (status !== 'connected') {
      socket.disconnect();
    }

    onStatusChange(status);
  }

  // socket.io-client does not retry after the server has refused or disconnected the socket.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), SOCKET_OPTIONS.reconnectionDelayMax);
    }
  }

  socket.on('connect', () => setStatus('connected'));
  socket.on('closed', ({ errorCode }) => setStatus('closed', errorCode));

  socket.on('disconnect', () => {
    // After a ping timeout socket.io-client buffers an emit although `connected` is true, and sends it on reconnect.
    socket.sendBuffer = [];

    if (status === 'connected') {
      setStatus('reconnecting');
      scheduleRetry();
    }
  });

  socket.on('connect_error', (error) => {
    const errorCode = error.data?.errorCode ?? 'service_unavailable';

    if (errorCode === 'service_unavailable') {
      scheduleRetry();
    } else {
      setStatus('closed', errorCode);
    }
  });

  Object.entries(listeners).forEach(([eventName, listener]) => socket.on(eventName, listener));

  return {
    getStatus: () => status,
    getCloseCode: () => closeCode,
    close: (errorCode) => setStatus('closed', errorCode),

    open() {
      if (status !== 'connected') {
        setStatus('connecting');
        socket.connect();
      }
    },

    /** Sends now or not at all: nothing is queued while the socket is offline. */
    send(eventName, ...payload) {
      if (socket.connected) {
        socket.emit(eventName, ...payload);
      }
    },
  };
}
