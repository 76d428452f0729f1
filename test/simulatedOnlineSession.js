import { io } from 'socket.io-client';

import { createTherapistSession } from '@/realtime/therapistSession';
import { createViewerSession } from '@/realtime/viewerSession';

import { createFakeAudioDevice } from './fakeAudioDevice';
import { createFakeRelay } from './fakeRelay';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const HANDSHAKE_MS = 100;

/** Connects a therapist session to a viewer session through the in-memory relay. Needs Jest's fake timers. */
export async function createSimulatedOnlineSession({ outputType } = {}) {
  const relay = createFakeRelay();
  const simulation = { relay, device: null, viewer: null, therapist: null, openViewer, openPanel };

  /** Opens a viewer in place of the current one, as a reload does. */
  async function openViewer() {
    simulation.viewer?.dispose();
    simulation.device = createFakeAudioDevice({ outputType });
    io.mockImplementation(() => relay.createSocket('client'));
    simulation.viewer = createViewerSession({ adapters: { ...simulation.device.adapters, config: {} } });
    simulation.viewer.connect({ sessionId: 'session-1', joinToken: 'join-token' });
    await simulation.device.adapters.audioRoute.getRoute();
    jest.advanceTimersByTime(HANDSHAKE_MS);

    return simulation;
  }

  /** Opens a panel that takes over from the current one. */
  function openPanel() {
    relay.sockets.therapist?.disconnect();
    io.mockImplementation(() => relay.createSocket('therapist'));
    simulation.therapist = createTherapistSession({ config: {}, sessionId: 'session-1', accessToken: 'access-token' });
    jest.advanceTimersByTime(HANDSHAKE_MS);

    return simulation.therapist;
  }

  openPanel();

  return openViewer();
}
