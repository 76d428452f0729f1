import { act } from '@testing-library/react-native';

import { createTherapistSession } from '@/realtime/therapistSession';
import { OnlineSessionScreen } from '@/screens/OnlineSessionScreen';
import { getRunState } from '@/stimulation/runState';
import { DEFAULT_SETTINGS, mergeSettings } from '@/stimulation/settings';
import { createSnapshotStore } from '@/utils/snapshotStore';

import { ONLINE_SESSION } from './fakeApi';
import { advanceTime } from './interactions';
import { renderWithProviders } from './renderWithProviders';

jest.mock('@/realtime/therapistSession');

const WAITING_SNAPSHOT = {
  run: null,
  settings: DEFAULT_SETTINGS,
  phase: 'idle',
  isRunInProgress: false,
  canStart: false,
  canResume: false,
  pauseReason: null,
  connectionStatus: 'connected',
  clientStatus: 'waiting',
  lockoutEndsAtMs: null,
};

export const CONNECTED = { clientStatus: 'connected', canStart: true, viewerAudioStatus: 'ok' };
export const PLAYING = {
  ...CONNECTED,
  canStart: false,
  isRunInProgress: true,
  isViewerPlaying: true,
  phase: 'playing',
};
export const CREATED_RESPONSE = { status: 201, data: { ...ONLINE_SESSION, password: '7KDMX3FA' } };

/**
 * Renders the online screen on a fake therapist session, whose state the returned `setSnapshot(changes)` sets. Takes
 * the options of `renderWithProviders`, and needs Jest's fake timers.
 */
export async function renderOnlineSession({ responses, snapshot, ...options } = {}) {
  const store = createSnapshotStore({ ...WAITING_SNAPSHOT, ...snapshot });
  const updateSnapshot = (changes) => store.setSnapshot({ ...store.getSnapshot(), ...changes });
  const commandNames = ['start', 'stop', 'resume', 'reconnect', 'setIsInBackground', 'end', 'dispose'];
  const session = {
    ...store,
    ...Object.fromEntries(commandNames.map((name) => [name, jest.fn()])),
    getCounters: () => ({ ...getRunState(null, 0), sessionElapsedMs: 0 }),
    getStimulusTimeMs: () => 0,
    updateSettings: (changes) => updateSnapshot({ settings: mergeSettings(store.getSnapshot().settings, changes) }),
  };

  createTherapistSession.mockReturnValue(session);

  const rendering = await renderWithProviders(OnlineSessionScreen, {
    responses: { 'POST /sessions': CREATED_RESPONSE, 'GET /sessions/current': { data: ONLINE_SESSION }, ...responses },
    ...options,
  });

  await advanceTime(0);

  return { ...rendering, session, setSnapshot: (changes) => act(async () => updateSnapshot(changes)) };
}
