import { useSyncExternalStore } from 'react';

export function useSessionSnapshot(session) {
  return useSyncExternalStore(session.subscribe, session.getSnapshot);
}
