import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import { createSnapshotStore } from '@/utils/snapshotStore';

/** A connected, idle viewer session whose commands are Jest mocks. `updateSnapshot(changes)` sets its state. */
export function createFakeViewerSession(snapshotOverrides) {
  const store = createSnapshotStore({
    run: null,
    settings: DEFAULT_SETTINGS,
    phase: 'idle',
    status: 'connected',
    closeCode: null,
    pauseReason: null,
    audioStatus: 'ok',
    outputType: 'wired',
    ...snapshotOverrides,
  });

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    updateSnapshot: (changes) => store.setSnapshot({ ...store.getSnapshot(), ...changes }),
    getStimulusTimeMs: () => performance.now(),
    connect: jest.fn(),
    dispose: jest.fn(),
    leave: jest.fn(),
    pause: jest.fn(),
    playSoundCheck: jest.fn(),
    setIsInBackground: jest.fn(),
    unlockAudio: jest.fn(),
  };
}
